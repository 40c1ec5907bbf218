import { formatNaira, naira } from './money.ts';
import { formatDateTime, type Moment } from './time.ts';
import { APP_NAME } from './words.ts';

/** Whoever takes over a number can reset its PIN. This is all that they can then spend, and for how long. */
export const RESET_CAP_KOBO = naira(20_000);
export const RESET_CAP_HOURS = 24;

export const FROZEN_WORDS = {
  customer: 'Your account is frozen. Unfreeze it to pay or to transfer a ticket.',
  admin: `${APP_NAME} has frozen your account. Contact support to have it unfrozen.`,
};

export type Freezer = keyof typeof FROZEN_WORDS;

export const describeCap = ({ leftKobo, until }: { leftKobo: number; until: Moment }): string =>
  `PIN reset: you can spend ${formatNaira(leftKobo)} more until ${formatDateTime(until)}.`;

export const describeTransferWait = (until: Moment): string =>
  `Your PIN was reset, so tickets can’t be transferred until ${formatDateTime(until)}.`;
