import { APP_SCHEME } from './words.ts';

/** Two Lagos dates such as `2027-01-16`. Both days are included. */
export interface Dates {
  from: string;
  to: string;
}

export const datesError = ({ from, to }: Dates): string | undefined =>
  from > to ? 'The first day can’t be after the last day.' : undefined;

export const statementFileName = ({ from, to }: Dates): string =>
  `${APP_SCHEME}-statement-${from}-to-${to}.csv`;
