import { inLagos, type Moment } from './time.ts';

export const FREQUENCIES = ['daily', 'weekly', 'monthly'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export interface Schedule {
  frequency: Frequency;
  startsAt: Moment;
}

const UNITS = { daily: 'days', weekly: 'weeks', monthly: 'months' } as const;

/** A schedule's first time after `moment`. Each is counted from the start, so the 31st survives February. */
export function nextAfter({ frequency, startsAt }: Schedule, moment: Moment): Date {
  const unit = UNITS[frequency];
  const start = inLagos(startsAt);
  const elapsed = Math.floor(inLagos(moment).diff(start, unit).get(unit));
  return start.plus({ [unit]: Math.max(0, elapsed + 1) }).toJSDate();
}
