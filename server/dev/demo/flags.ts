import { naira } from '@faaji/contract/money';
import { addMs, DAY_MS, MINUTE_MS } from '@faaji/contract/time';
import { confirm, startPayment } from '../../src/core/checkout/confirm.ts';
import { record } from '../../src/core/checkout/payments.ts';
import { quote } from '../../src/core/checkout/quote.ts';
import * as steps from '../../src/core/checkout/steps.ts';
import type { Context } from '../../src/core/context.ts';
import { findRecipient } from '../../src/core/identity/users.ts';
import { flagStuck } from '../../src/features/support/stuck.ts';
import { transact } from '../../src/platform/scope.ts';
import { createUser } from '../users.ts';

const WAITING = { phone: '+2348070000011', displayName: 'Efe Oghale', balanceKobo: naira(22_400) };
const HURRIED = { phone: '+2348070000012', displayName: 'Seyi Akinlade' };
const TENANT = { phone: '+2348070000013', displayName: 'Halima Danjo', balanceKobo: naira(210_000) };
const LANDLORD = { phone: '+2348070000014', displayName: 'Bola Fashina' };

const minutesAgo = (ctx: Context, minutes: number): Context => ({
  ...ctx,
  clock: { now: () => addMs(ctx.clock.now(), -minutes * MINUTE_MS) },
});

/** Real payments that raise real flags, so that the books agree with the queue. */
export async function loadFlags(ctx: Context): Promise<void> {
  if (await findRecipient(ctx, WAITING.phone)) return;
  await leaveTokenPending(minutesAgo(ctx, 55));
  await flagStuck.run(minutesAgo(ctx, 24));
  await sendRent(minutesAgo(ctx, 17));
  await fundAndSendOn(minutesAgo(ctx, 4));
}

async function leaveTokenPending(ctx: Context): Promise<void> {
  const { id } = await createUser(ctx, WAITING);
  const request = {
    kind: 'bill',
    billerCode: 'imole-prepaid',
    accountNumber: '45071238816',
    amountKobo: naira(15_000),
  } as const;
  await ctx.kinds.bill.prepare?.(ctx, id, request);
  await transact(ctx, async (tx) => {
    const started = await startPayment(tx, await quote(tx, id, request), { type: 'wallet' });
    // The fake provider would answer the sweep at once, so asking it is left to the admin.
    const rest = { attempts: 3, nextAttemptAt: addMs(tx.clock.now(), 7 * DAY_MS) };
    if (started) await record(tx, started, rest, steps.waiting(started), steps.askedAgain);
  });
}

async function send(
  ctx: Context,
  { id, pin }: { id: string; pin: string },
  amountKobo: number,
  note?: string,
) {
  const sending = await quote(ctx, id, { kind: 'send', phone: LANDLORD.phone, amountKobo, note });
  await confirm(ctx, id, sending.id, { pin, source: { type: 'wallet' } });
}

async function sendRent(ctx: Context): Promise<void> {
  await createUser(ctx, LANDLORD);
  await send(ctx, await createUser(ctx, TENANT), naira(180_000), 'Shop rent');
}

async function fundAndSendOn(ctx: Context): Promise<void> {
  const user = await createUser(ctx, HURRIED);
  const funding = await quote(ctx, user.id, { kind: 'fund', amountKobo: naira(95_000) });
  await confirm(ctx, user.id, funding.id, { pin: user.pin, source: { type: 'card', cardId: user.cardId } });
  await send(ctx, user, naira(90_000));
}
