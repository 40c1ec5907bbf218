import { addMs, DAY_MS, formatTime, fromLagos, inLagos, lagosDate, type Moment } from './time.ts';

/** Lagos times such as `18:00`. A day that does not close after it opens runs on into the next. */
export interface DayHours {
  opens: string;
  closes: string;
}

/** Monday to Sunday; `null` is a day off. */
export type Hours = (DayHours | null)[];

export const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

export const ALL_DAY: DayHours = { opens: '00:00', closes: '00:00' };

export const everyDay = (day: DayHours | null): Hours => WEEKDAYS.map(() => day);

/** The openings of the coming week that have not ended, yesterday's included. */
function shiftsFrom(hours: Hours, now: Moment) {
  return Array.from({ length: WEEKDAYS.length + 2 }, (_, index) => index - 1).flatMap((daysAhead) => {
    const day = addMs(now, daysAhead * DAY_MS);
    const times = hours[inLagos(day).weekday - 1];
    if (!times) return [];
    const opensAt = fromLagos(lagosDate(day), times.opens);
    const closesAt = addMs(fromLagos(lagosDate(day), times.closes), times.closes > times.opens ? 0 : DAY_MS);
    return closesAt > new Date(now) ? [{ daysAhead, opensAt, closesAt }] : [];
  });
}

/** Whether a store is open, and words such as `Open until 2:00 am` or `Opens tomorrow at 8:00 am`. */
export function openingAt(hours: Hours, now: Moment): { open: boolean; words: string } {
  const [first, ...later] = shiftsFrom(hours, now);
  if (!first) return { open: false, words: 'Closed until further notice' };

  if (first.opensAt > new Date(now)) {
    const day = ['', 'tomorrow '][first.daysAhead] ?? `${inLagos(first.opensAt).toFormat('cccc')} `;
    return { open: false, words: `Opens ${day}at ${formatTime(first.opensAt)}` };
  }
  const until = later.reduce(
    (end, { opensAt, closesAt }) => (opensAt <= end && closesAt > end ? closesAt : end),
    first.closesAt,
  );
  return {
    open: true,
    words: until > addMs(now, DAY_MS) ? 'Open 24 hours' : `Open until ${formatTime(until)}`,
  };
}
