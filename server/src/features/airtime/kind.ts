import type { Line, Network } from '@faaji/contract/networks';
import { formatPhone } from '@faaji/contract/phone';
import type { Kind } from '../../core/checkout/kind.ts';
import { networkFor, rememberNumber } from '../../core/lines/numbers.ts';

export const airtimeKind: Kind<'airtime', { asked: Line; network: Network }> = {
  sources: ['wallet', 'card'],
  earnsPoints: true,
  delivered: 'Airtime delivered',

  async price(ctx, userId, request) {
    const asked = { phone: request.phone, network: request.network };
    const network = await networkFor(ctx, userId, asked);
    const number = formatPhone(asked.phone);
    return {
      title: `${network} airtime`,
      subtitle: number,
      lines: [{ label: 'Airtime', amountKobo: request.amountKobo }],
      facts: [{ label: 'Network', value: network }],
      payee: 'providers',
      payeeName: number,
      terms: { asked, network },
    };
  },

  vend: ({ terms }) => ({ type: 'airtime', target: `${terms.network}:${terms.asked.phone}` }),

  // Delivery is the proof of an override, so a mistaken one never redirects a rule.
  fulfil: (tx, { userId, terms, createdAt }) => rememberNumber(tx, userId, terms.asked, createdAt),
};
