import type { Context } from '../context.ts';
import type { PersonalData } from '../identity/personal-data.ts';

const workplacesOf = ({ db }: Context, userId: string) =>
  db
    .selectFrom('storeMembers')
    .innerJoin('stores', 'stores.id', 'storeMembers.storeId')
    .select(['name', 'role'])
    .where('userId', '=', userId);

export const personal: PersonalData = {
  records: (ctx, userId) => ({ workplaces: workplacesOf(ctx, userId) }),

  async blockers(ctx, userId) {
    const owned = await workplacesOf(ctx, userId).where('role', '=', 'owner').execute();
    return owned.map(({ name }) => ({ title: `You own ${name}`, detail: 'Hand it over to another owner.' }));
  },

  erasures: ({ db }, { id }) => [db.deleteFrom('storeMembers').where('userId', '=', id)],
};
