import type { Kind } from '../../core/checkout/kind.ts';
import { storeAccount } from '../../core/ledger/accounts.ts';
import { notFound, Refusal } from '../../platform/errors.ts';

export const donateKind: Kind<'donate'> = {
  sources: ['wallet', 'card'],
  earnsPoints: true,
  delivered: 'Donation received',

  async price(ctx, _userId, { storeId, amountKobo }) {
    const { name, imageUrl, suspended } = await ctx.db
      .selectFrom('stores')
      .select(['name', 'imageUrl', 'suspended'])
      .where((eb) => eb.and({ id: storeId, kind: 'charity' }))
      .executeTakeFirstOrThrow(notFound('charity'));
    if (suspended) throw new Refusal('not_on_sale', `${name} is not taking donations at the moment.`);

    return {
      title: name,
      subtitle: 'Donation',
      imageUrl,
      lines: [{ label: 'Your gift', amountKobo }],
      payee: storeAccount(storeId),
      payeeName: name,
      terms: null,
    };
  },
};
