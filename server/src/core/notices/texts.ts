import { addMs, DAY_MS, MINUTE_MS, SECOND_MS } from '@faaji/contract/time';
import { callForEachDue } from '../../platform/due-calls.ts';
import { countCall } from '../../platform/rates.ts';
import { clearing, type Sweep } from '../../platform/sweeps.ts';
import type { Context, Transaction } from '../context.ts';

const MAX_LENGTH = 159;
const RETRY_MS = 5 * MINUTE_MS;
/** A mail server allows each client only a few connections, and sign-in codes need some. */
const SENDS_AT_ONCE = 4;

/** One SMS holds 160 plain characters, but only 70 once any of them is not ASCII. */
const inAscii = (text: string) =>
  text
    .replaceAll('₦', 'N')
    .replaceAll('’', "'")
    .normalize('NFKD')
    .replace(/[^\s -~]/g, '')
    .replace(/\s+/g, ' ')
    .trim();

/** Texts a number with no account about something that `senderId` left waiting for it, and where to get it. */
export async function invite(tx: Transaction, senderId: string, phone: string, text: string): Promise<void> {
  await countCall(tx, 'invitations', senderId);
  const link = ` ${tx.settings.publicUrl}`;
  const body = inAscii(text).slice(0, MAX_LENGTH - link.length) + link;
  const now = tx.clock.now();
  await tx.db
    .insertInto('texts')
    .values({ phone, body, nextAttemptAt: now, expiresAt: addMs(now, DAY_MS) })
    .execute();
}

const claim = (tx: Transaction, { id }: { id: string }) =>
  tx.db
    .updateTable('texts')
    .set({ nextAttemptAt: addMs(tx.clock.now(), RETRY_MS) })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();

async function send(ctx: Context, text: { id: string; phone: string; body: string }): Promise<void> {
  await ctx.sms.send(text.phone, text.body);
  await ctx.db.deleteFrom('texts').where('id', '=', text.id).execute();
}

export const sendTexts: Sweep<Context> = {
  name: 'send texts',
  everyMs: SECOND_MS,
  run: callForEachDue(
    (db, now) => db.selectFrom('texts').select('id').where('nextAttemptAt', '<=', now),
    claim,
    send,
    SENDS_AT_ONCE,
  ),
};

export const clearTexts = clearing('texts', 'expiresAt');
