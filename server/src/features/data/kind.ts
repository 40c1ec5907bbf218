import type { Line, Network } from '@faaji/contract/networks';
import { formatPhone } from '@faaji/contract/phone';
import type { Kind } from '../../core/checkout/kind.ts';
import { networkFor, rememberNumber } from '../../core/lines/numbers.ts';
import { Refusal } from '../../platform/errors.ts';

export const dataKind: Kind<'data', { asked: Line; network: Network; planCode: string }> = {
  sources: ['wallet', 'card'],
  earnsPoints: true,
  delivered: 'Data delivered',

  async price(ctx, userId, { planCode, ...request }) {
    const asked = { phone: request.phone, network: request.network };
    const network = await networkFor(ctx, userId, asked);
    const plan = await ctx.db
      .selectFrom('dataPlans')
      .select(['name', 'priceKobo'])
      .where((eb) => eb.and({ network, code: planCode, onSale: true }))
      .executeTakeFirst();
    if (!plan) throw new Refusal('not_on_sale', `That plan is not on sale on ${network}. Choose another.`);

    const number = formatPhone(asked.phone);
    return {
      title: `${network} data`,
      subtitle: number,
      lines: [{ label: 'Data', amountKobo: plan.priceKobo }],
      facts: [{ label: 'Plan', value: plan.name }],
      payee: 'providers',
      payeeName: number,
      terms: { asked, network, planCode },
    };
  },

  vend: ({ terms }) => ({ type: 'data', target: `${terms.network}:${terms.asked.phone}:${terms.planCode}` }),

  fulfil: (tx, { userId, terms, createdAt }) => rememberNumber(tx, userId, terms.asked, createdAt),
};
