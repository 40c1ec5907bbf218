import { plural } from '@faaji/contract/words';
import type { Context } from '../../core/context.ts';
import { blockedBy, type PersonalData } from '../../core/identity/personal-data.ts';
import { everyRow } from '../../platform/pages.ts';

const entriesOf = ({ db }: Context, userId: string) =>
  db.selectFrom('lotteryEntries').where('userId', '=', userId);

export const personal: PersonalData = {
  records: (ctx, userId) => ({
    lotteryEntries: everyRow(
      entriesOf(ctx, userId).select(['id', 'paymentId', 'numbers', 'status', 'prizeKobo', 'taxKobo']),
      'lotteryEntries.id',
    ),
    ageConfirmations: ctx.db
      .selectFrom('ageConfirmations')
      .select('confirmedAt')
      .where('userId', '=', userId),
  }),

  blockers: (ctx, userId) =>
    blockedBy(entriesOf(ctx, userId).where('status', '=', 'pending'), (count) => ({
      title: `${plural(count, 'lottery entry', 'lottery entries')} not yet drawn`,
      detail: 'Wait for the result.',
      link: '/lottery/entries',
    })),

  erasures: ({ db }, { id }) => [db.deleteFrom('ageConfirmations').where('userId', '=', id)],
};
