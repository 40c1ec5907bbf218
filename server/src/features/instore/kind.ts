import { nothingToPayError } from '@faaji/contract/instore';
import { afterDiscount, formatNaira } from '@faaji/contract/money';
import type { Kind } from '../../core/checkout/kind.ts';
import { storeAccount } from '../../core/ledger/accounts.ts';
import { Refusal } from '../../platform/errors.ts';
import { findByCode } from './stores.ts';

export const instoreKind: Kind<'instore'> = {
  sources: ['wallet', 'card'],
  earnsPoints: true,
  delivered: 'Store paid',

  async price(ctx, _userId, { storeCode, amountKobo: billKobo }) {
    const { id, name, area, city, discountPct } = await findByCode(ctx, storeCode);
    const error = nothingToPayError(billKobo, discountPct);
    if (error) throw new Refusal('invalid_request', error);

    const savingKobo = billKobo - afterDiscount(billKobo, discountPct);
    const saving = savingKobo > 0 ? [{ label: `You save ${discountPct}%`, amountKobo: -savingKobo }] : [];
    return {
      title: name,
      subtitle: `Bill of ${formatNaira(billKobo)}`,
      lines: [{ label: 'Bill', amountKobo: billKobo }, ...saving],
      facts: [{ label: 'Branch', value: `${area}, ${city}` }],
      payee: storeAccount(id),
      payeeName: name,
      terms: null,
    };
  },
};
