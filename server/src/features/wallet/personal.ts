import { formatNaira } from '@faaji/contract/money';
import { redeemablePoints } from '@faaji/contract/rewards';
import { plural } from '@faaji/contract/words';
import type { Context } from '../../core/context.ts';
import type { PersonalData } from '../../core/identity/personal-data.ts';

const walletOf = ({ db }: Context, userId: string) =>
  db.selectFrom('wallets').select(['balanceKobo', 'points']).where('userId', '=', userId);

export const personal: PersonalData = {
  records: (ctx, userId) => ({
    wallet: walletOf(ctx, userId),
    cards: ctx.db
      .selectFrom('cards')
      .select(['brand', 'last4', 'expiry', 'createdAt'])
      .where('userId', '=', userId),
  }),

  async blockers(ctx, userId) {
    const { balanceKobo, points } = await walletOf(ctx, userId).executeTakeFirstOrThrow();
    const money = {
      title: `${formatNaira(balanceKobo)} in your wallet`,
      detail: 'Spend it, or send it to someone.',
      link: '/send',
    };
    const rewards = {
      title: plural(points, 'point'),
      detail: 'Redeem them, and use the money.',
      link: '/rewards',
    };
    return [...(balanceKobo > 0 ? [money] : []), ...(redeemablePoints(points) > 0 ? [rewards] : [])];
  },

  erasures: ({ db }, { id }) => [
    db.deleteFrom('cards').where('userId', '=', id),
    db.deleteFrom('cardSetups').where('userId', '=', id),
  ],
};
