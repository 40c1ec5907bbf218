import { everyRow } from '../../platform/pages.ts';
import type { PersonalData } from '../identity/personal-data.ts';
import { noticesOf } from './notices.ts';

export const personal: PersonalData = {
  records: (ctx, userId) => ({ notices: everyRow(noticesOf(ctx, userId), 'notices.position') }),

  erasures: ({ db }, { id, phone }) => [
    db.deleteFrom('notices').where('userId', '=', id),
    db.deleteFrom('texts').where('phone', '=', phone),
  ],
};
