import { DateTime, FixedOffsetZone, Settings } from 'luxon';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A `Date`, an ISO 8601 instant, or milliseconds since the epoch. */
export type Moment = Date | string | number;

// Left to find the device's locale, Luxon starts up Intl, which holds up a slow phone.
Settings.defaultLocale = 'en-US';

// Lagos is UTC+1 all year, and some phones' engines reject named zones.
const LAGOS = { zone: FixedOffsetZone.instance(60) };

export const inLagos = (moment: Moment): DateTime => DateTime.fromMillis(new Date(moment).getTime(), LAGOS);

export const addMs = (moment: Moment, ms: number): Date => new Date(new Date(moment).getTime() + ms);

export const earliest = (...dates: Date[]): Date => new Date(Math.min(...dates.map(Number)));

export const startOfLagosDay = (moment: Moment): Date => inLagos(moment).startOf('day').toJSDate();

/** `2027-01-16` */
export const lagosDate = (moment: Moment): string => inLagos(moment).toFormat('yyyy-MM-dd');

/** `7:30 pm` */
export const formatTime = (moment: Moment): string => inLagos(moment).toFormat('h:mm a').toLowerCase();

/** `Sat 16 Jan` */
export const formatDate = (moment: Moment): string => inLagos(moment).toFormat('ccc d LLL');

/** `Sat 16 Jan, 7:30 pm` */
export const formatDateTime = (moment: Moment): string => `${formatDate(moment)}, ${formatTime(moment)}`;

/** `Yesterday`, `Today` or `Tomorrow`; otherwise the date, with its year if that is not this one. */
export function formatDay(moment: Moment, now: Moment): string {
  const days = (startOfLagosDay(moment).getTime() - startOfLagosDay(now).getTime()) / DAY_MS;
  const { year } = inLagos(moment);
  const date = year === inLagos(now).year ? formatDate(moment) : `${formatDate(moment)} ${year}`;
  return ['Yesterday', 'Today', 'Tomorrow'][days + 1] ?? date;
}

/** `Today, 7:30 pm` */
export const formatWhen = (moment: Moment, now: Moment): string =>
  `${formatDay(moment, now)}, ${formatTime(moment)}`;

/** `09:12` */
export function formatCountdown(leftMs: number): string {
  const seconds = Math.max(0, Math.ceil(leftMs / SECOND_MS));
  return [Math.floor(seconds / 60), seconds % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

/** The moment that a `2027-01-16` and a `19:30` name in Lagos. */
export const fromLagos = (date: string, time = '00:00'): Date =>
  DateTime.fromISO(`${date}T${time}`, LAGOS).toJSDate();

/** `19:30` */
export const lagosTime = (moment: Moment): string => inLagos(moment).toFormat('HH:mm');
