import { publicName } from '@faaji/contract/phone';
import { formatDateTime } from '@faaji/contract/time';
import { APP_NAME } from '@faaji/contract/words';
import { sql } from 'kysely';
import { Refusal } from '../../platform/errors.ts';
import { transact } from '../../platform/scope.ts';
import { lockPayment } from '../checkout/payments.ts';
import type { Caller, Context, Transaction } from '../context.ts';
import { checkPin } from '../identity/pins.ts';
import { requireMayTransfer } from '../identity/restrictions.ts';
import { lockCustomer, lockRecipient } from '../identity/users.ts';
import { walletAccount } from '../ledger/accounts.ts';
import { notify } from '../notices/notices.ts';
import { invite } from '../notices/texts.ts';
import { newSecrets } from './secrets.ts';
import { findTicket, type HeldTicket } from './tickets.ts';

const whatAndWhen = (show: { title: string; startsAt: Date }) =>
  `${show.title}, ${formatDateTime(show.startsAt)}`;

const sentBy = (sender: Pick<Caller, 'displayName' | 'phone'>) => `${publicName(sender)} sent you a ticket`;

const tellReceived = (
  tx: Transaction,
  userId: string,
  title: string,
  ticket: { id: string; title: string; startsAt: Date },
) =>
  notify(tx, userId, {
    type: 'ticket_received',
    title,
    body: whatAndWhen(ticket),
    link: `/tickets/${ticket.id}`,
  });

/** Passes a ticket on once, however often it is asked to. */
export async function transfer(
  ctx: Context,
  sender: Caller,
  id: string,
  { phone, pin }: { phone: string; pin: string },
): Promise<HeldTicket> {
  const ticket = await findTicket(ctx, sender.id, id);
  if (phone === sender.phone) throw new Refusal('invalid_request', 'That is your own number.');
  await checkPin(ctx, sender.id, pin);

  return transact(ctx, async (tx) => {
    await passOn(tx, sender, ticket, phone);
    const after = await findTicket(tx, sender.id, id);
    if (after.transferredTo?.phone !== phone) throw new Refusal('not_transferable', whyNot(after));
    return after;
  });
}

async function passOn(tx: Transaction, sender: Caller, ticket: HeldTicket, phone: string): Promise<void> {
  const customer = await lockCustomer(tx, sender.id);
  // Repeating a transfer that has already happened changes nothing.
  if (ticket.status === 'active') requireMayTransfer(tx, customer);
  const recipient = await lockRecipient(tx, phone);
  // A refund holds this lock too. Without it, the refund could miss the new ticket.
  await lockPayment(tx, ticket.paymentId);

  const { qrCode, shortCode } = newSecrets();
  const values = [ticket.id, sender.id, recipient?.id ?? null, phone, qrCode, shortCode, tx.clock.now()];
  const { id } = await tx.db
    .selectNoFrom(sql<string | null>`transfer_ticket(${sql.join(values)})`.as('id'))
    .executeTakeFirstOrThrow();
  if (!id) return;

  tx.wake(walletAccount(sender.id));
  const news = sentBy(sender);
  if (recipient) return tellReceived(tx, recipient.id, news, { ...ticket, id });
  const text = `${news}. Sign in to ${APP_NAME} with this number to get it. ${whatAndWhen(ticket)}`;
  await invite(tx, sender.id, phone, text);
}

function whyNot({ status, cancelled }: HeldTicket): string {
  if (status !== 'active' && status !== 'expired') return `This ticket has already been ${status}.`;
  return cancelled
    ? 'This show has been cancelled.'
    : 'A ticket can’t be transferred once its show has started.';
}

/** Gives the sender back a ticket that is still waiting, with new codes, since the old ones are void for good. */
export async function takeBack(tx: Transaction, senderId: string, id: string): Promise<HeldTicket> {
  const { paymentId } = await findTicket(tx, senderId, id);
  await lockPayment(tx, paymentId);
  const waiting = await tx.db
    .deleteFrom('tickets')
    .where('transferredFrom', '=', id)
    .where('ownerId', 'is', null)
    .where('status', '=', 'active')
    .returning('id')
    .executeTakeFirst();
  if (waiting) {
    await tx.db
      .updateTable('tickets')
      .set({ status: 'active', ...newSecrets() })
      .where('id', '=', id)
      .execute();
    tx.wake(walletAccount(senderId));
  }

  const after = await findTicket(tx, senderId, id);
  if (!after.transferredTo) return after;
  const { name } = after.transferredTo;
  throw new Refusal('conflict', name ? `${name} already has this ticket.` : 'This ticket has been refunded.');
}

export async function claimTickets(tx: Transaction, user: { id: string; phone: string }): Promise<void> {
  const claimed = await tx.db
    .updateTable('tickets')
    .from('tickets as sent')
    .innerJoin('shows', 'shows.id', 'sent.showId')
    .innerJoin('users as senders', 'senders.id', 'sent.ownerId')
    .set({ ownerId: user.id })
    .whereRef('sent.id', '=', 'tickets.transferredFrom')
    .where('tickets.recipientPhone', '=', user.phone)
    .where('tickets.ownerId', 'is', null)
    .where('tickets.status', '=', 'active')
    .where('endsAt', '>', tx.clock.now())
    .returning(['tickets.id', 'title', 'startsAt', 'senders.id as senderId', 'displayName', 'phone'])
    .execute();
  for (const ticket of claimed) {
    await tellReceived(tx, user.id, sentBy(ticket), ticket);
    tx.wake(walletAccount(ticket.senderId));
  }
}
