import { addMs, DAY_MS, MINUTE_MS, SECOND_MS } from '@faaji/contract/time';
import { countCall } from '../../platform/rates.ts';
import { clearing, eachDue, type Sweep } from '../../platform/sweeps.ts';
import type { Context, Transaction } from '../context.ts';

const MAX_LENGTH = 159;
const RETRY_MS = 5 * MINUTE_MS;

/** One SMS holds 160 plain characters, but only 70 once any of them is not ASCII. */
const asOneSms = (text: string) =>
  text
    .replaceAll('₦', 'N')
    .replaceAll('’', "'")
    .normalize('NFKD')
    .replace(/[^\s -~]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .slice(0, MAX_LENGTH);

/** Texts a number with no account about something that `senderId` left waiting for it. */
export async function invite(tx: Transaction, senderId: string, phone: string, text: string): Promise<void> {
  await countCall(tx, 'invitations', senderId);
  const now = tx.clock.now();
  await tx.db
    .insertInto('texts')
    .values({ phone, body: asOneSms(text), nextAttemptAt: now, expiresAt: addMs(now, DAY_MS) })
    .execute();
}

export const sendTexts: Sweep<Context> = {
  name: 'send texts',
  everyMs: SECOND_MS,
  run: (ctx) =>
    eachDue(
      ctx,
      (db) => db.selectFrom('texts').selectAll().where('nextAttemptAt', '<=', ctx.clock.now()),
      async (tx, { id, phone, body }) => {
        await tx.db
          .updateTable('texts')
          .set({ nextAttemptAt: addMs(tx.clock.now(), RETRY_MS) })
          .where('id', '=', id)
          .execute();
        tx.afterCommit(async () => {
          await ctx.sms.send(phone, body);
          await ctx.db.deleteFrom('texts').where('id', '=', id).execute();
        });
      },
    ),
};

export const clearTexts = clearing('texts', 'expiresAt');
