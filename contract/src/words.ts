import { formatCount } from './money.ts';

export const APP_NAME = 'Faaji';
export const APP_SCHEME = 'faaji';
export const EXPORT_FILE_NAME = `${APP_SCHEME}-my-data.json`;

/** `plural(2, 'seat')` is `2 seats`. */
export const plural = (count: number, one: string, many = `${one}s`): string =>
  `${formatCount(count)} ${count === 1 ? one : many}`;
