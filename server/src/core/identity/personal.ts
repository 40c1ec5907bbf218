import { FROZEN_WORDS } from '@faaji/contract/restrictions';
import { CLOSED_NAME, type PersonalData } from './personal-data.ts';
import { everyRow } from '../../platform/pages.ts';

export const personal: PersonalData = {
  records: ({ db }, userId) => ({
    profile: db
      .selectFrom('users')
      .select(['id', 'phone', 'displayName', 'frozenBy', 'pinResetAt', 'createdAt'])
      .where('id', '=', userId),
    devices: everyRow(
      db
        .selectFrom('sessions')
        .select(['id', 'device', 'createdAt', 'refreshedAt'])
        .where('userId', '=', userId),
      'sessions.createdAt',
    ),
  }),

  async blockers({ db }, userId) {
    const { frozenByAdmin, isAdmin } = await db
      .selectFrom('users')
      .select(['frozenByAdmin', 'isAdmin'])
      .where('id', '=', userId)
      .executeTakeFirstOrThrow();
    return [
      // Closing and signing up again would be a way round it.
      ...(frozenByAdmin ? [{ title: 'A freeze', detail: FROZEN_WORDS.admin }] : []),
      ...(isAdmin ? [{ title: 'You are an admin', detail: 'Have that role taken away first.' }] : []),
    ];
  },

  erasures: ({ db, clock }, { id, phone }) => [
    db
      .updateTable('users')
      .set({
        phone: '',
        displayName: CLOSED_NAME,
        pinHash: null,
        frozenByCustomer: false,
        closedAt: clock.now(),
      })
      .where('id', '=', id),
    db.deleteFrom('sessions').where('userId', '=', id),
    db.deleteFrom('codes').where('phone', '=', phone),
    db.deleteFrom('rateCounts').where('key', 'like', `%:${phone}`),
  ],
};
