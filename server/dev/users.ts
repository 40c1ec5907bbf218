import { randomInt, randomUUID } from 'node:crypto';
import { id, kobo, phone, text } from '@faaji/contract/api/fields';
import { LIMITS } from '@faaji/contract/limits';
import { z } from 'zod';
import { addEntry } from '../src/core/checkout/entries.ts';
import type { Context } from '../src/core/context.ts';
import { hashPin } from '../src/core/identity/pin-hash.ts';
import { openSession } from '../src/core/identity/sessions.ts';
import { ensureUser, findRecipient } from '../src/core/identity/users.ts';
import { walletAccount } from '../src/core/ledger/accounts.ts';
import { moveMoney } from '../src/core/ledger/ledger.ts';
import { setMember } from '../src/core/stores/members.ts';
import { findStore } from '../src/core/stores/stores.ts';
import { saveCard } from '../src/features/wallet/cards.ts';
import { transact } from '../src/platform/scope.ts';
import { TEST_CARDS, tokenise } from './gateway/test-cards.ts';

export const DEV_PIN = '2580';

export const userOptions = z.object({
  phone: phone.optional(),
  displayName: text(LIMITS.nameLength).optional(),
  balanceKobo: kobo.min(0).optional(),
  staffOf: id.optional(),
  ownerOf: id.optional(),
  admin: z.boolean().optional(),
});

const hashesByPepper: Record<string, Promise<string>> = {};
const devPinHash = (pepper: string) => (hashesByPepper[pepper] ??= hashPin(DEV_PIN, pepper));

/** From 0811 to 0818, so that its prefix names a network. */
async function unusedNumber(ctx: Context): Promise<string> {
  const number = `+23481${randomInt(1e7, 9e7)}`;
  return (await findRecipient(ctx, number)) ? unusedNumber(ctx) : number;
}

/** A signed-in user with a PIN, a card that pays, and a balance that came through the ledger. */
export async function createUser(ctx: Context, options: z.output<typeof userOptions> = {}) {
  const { phone: number = await unusedNumber(ctx), displayName, balanceKobo: amountKobo } = options;
  const profile = {
    displayName,
    isAdmin: options.admin,
    pinHash: await devPinHash(ctx.settings.pinPepper),
  };

  const userId = await transact(ctx, async (tx) => {
    const user = await ensureUser(tx, number);
    await tx.db.updateTable('users').set(profile).where('id', '=', user).execute();
    if (options.staffOf) await setMember(tx, user, (await findStore(tx, options.staffOf)).id, 'staff');
    if (options.ownerOf) await setMember(tx, user, (await findStore(tx, options.ownerOf)).id, 'owner');
    if (amountKobo) {
      const paymentId = await addEntry(tx, {
        userId: user,
        kind: 'fund',
        title: 'Wallet funding',
        subtitle: 'Opening balance',
        amountKobo,
      });
      await moveMoney(tx, { paymentId, step: 'opening', from: 'cards', to: walletAccount(user), amountKobo });
    }
    return user;
  });
  const card = await saveCard(ctx, userId, {
    ...tokenise(TEST_CARDS[1], '12/35'),
    fingerprint: randomUUID(),
  });
  return {
    id: userId,
    phone: number,
    pin: DEV_PIN,
    cardId: card.id,
    ...(await openSession(ctx, userId, 'Dev panel')),
  };
}
