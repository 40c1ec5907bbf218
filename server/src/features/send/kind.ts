import { formatNaira } from '@faaji/contract/money';
import { formatPhone, publicName } from '@faaji/contract/phone';
import { CLAIM_DAYS, dailyLimitError } from '@faaji/contract/send';
import { addMs, DAY_MS } from '@faaji/contract/time';
import { APP_NAME } from '@faaji/contract/words';
import type { Kind } from '../../core/checkout/kind.ts';
import { findRecipient, lockRecipient } from '../../core/identity/users.ts';
import { walletAccount } from '../../core/ledger/accounts.ts';
import { invite } from '../../core/notices/texts.ts';
import { Refusal } from '../../platform/errors.ts';
import { countDistinct } from '../../platform/rates.ts';
import { leftToday } from './history.ts';
import { recall, tellReceived } from './recipient.ts';
import type { Sending, Terms } from './tables.ts';

const invitation = ({ terms, amountKobo }: Sending) =>
  `${terms.senderName} sent you ${formatNaira(amountKobo)}. Sign in to ${APP_NAME} with this number within ${CLAIM_DAYS} days to get it.`;

export const sendKind: Kind<'send', Terms> = {
  sources: ['wallet'],
  earnsPoints: false,
  delivered: 'Money delivered',

  // A quote names the number's owner, so it is a look-up like any other.
  prepare: (ctx, userId, { phone }) => countDistinct(ctx, 'recipientLookUps', userId, phone),

  async price(ctx, userId, { phone, amountKobo, note }) {
    const sender = await ctx.db
      .selectFrom('users')
      .select(['phone', 'displayName'])
      .where('id', '=', userId)
      .executeTakeFirstOrThrow();
    if (phone === sender.phone) throw new Refusal('invalid_request', 'That is your own number.');
    // On confirming, the sender is locked by now, so the sum stays true.
    const overLimit = dailyLimitError(amountKobo, await leftToday(ctx, userId));
    if (overLimit) throw new Refusal('daily_limit', overLimit);

    const recipient = await findRecipient(ctx, phone);
    const name = recipient?.name ?? formatPhone(phone);
    return {
      title: `To ${name}`,
      subtitle: recipient ? formatPhone(phone) : 'No account yet, so invited by SMS',
      lines: [{ label: 'Amount', amountKobo }],
      facts: note ? [{ label: 'Note', value: note }] : [],
      payee: recipient ? walletAccount(recipient.id) : 'held',
      payeeName: name,
      terms: {
        phone,
        recipientId: recipient?.id ?? null,
        senderName: publicName(sender),
        note: note || null,
      },
    };
  },

  /** Keeps the number from opening or closing an account until this money is there for it to find. */
  async reserve(tx, { terms }) {
    const recipientId = (await lockRecipient(tx, terms.phone))?.id ?? null;
    if (recipientId === terms.recipientId) return;
    const change = recipientId ? 'opened an account' : 'closed its account';
    throw new Refusal('price_changed', `This number has just ${change}. Nothing was charged.`);
  },

  async fulfil(tx, sending) {
    const { id, userId: senderId, amountKobo, createdAt } = sending;
    const { phone, recipientId } = sending.terms;
    if (!recipientId) await invite(tx, senderId, phone, invitation(sending));
    await tx.db
      .insertInto('transfers')
      .values({
        id,
        senderId,
        phone,
        amountKobo,
        status: recipientId ? 'claimed' : 'held',
        entryId: recipientId && (await tellReceived(tx, sending, recipientId)),
        createdAt,
        expiresAt: addMs(createdAt, CLAIM_DAYS * DAY_MS),
      })
      .execute();
  },

  async revoke(tx, sending) {
    const { entryId } = await tx.db
      .updateTable('transfers')
      .set({ status: 'refunded' })
      .where('id', '=', sending.id)
      .returning('entryId')
      .executeTakeFirstOrThrow();
    if (entryId) await recall(tx, sending, entryId);
  },
};
