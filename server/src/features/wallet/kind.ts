import type { Kind } from '../../core/checkout/kind.ts';
import { walletAccount } from '../../core/ledger/accounts.ts';

export const fundKind: Kind<'fund'> = {
  sources: ['card'],
  earnsPoints: false,
  delivered: 'Wallet funded',
  price: (_ctx, userId, { amountKobo }) => ({
    title: 'Wallet funding',
    subtitle: 'From your debit card',
    lines: [{ label: 'Added to your wallet', amountKobo }],
    payee: walletAccount(userId),
    payeeName: 'your wallet',
    terms: null,
  }),
};
