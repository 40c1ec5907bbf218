import type { Parsed } from '@faaji/contract/parsed';
import { lagosDate, lagosTime } from '@faaji/contract/time';
import { orderOf, parseDate } from './dates.ts';

const CLOCK = /^(\d\d?)(?:[:.h]?([0-5]\d)(?::[0-5]\d(?:\.\d+)?)?)?(?:([ap])\.?(?:m\.?)?|h|hrs)?(?:wat)?$/;
const TIME_AFTER_DATE = /^(.+?)(?:T|,? at |,? )(\d\d?(?::\d\d.*|(?:\.\d\d)? ?[ap]\.?m\.?))$/i;
/** What stands before the last of several times, as in `13:10, 16:00` or `1, 4, 7pm`, could pass for a day and a month. */
const NOT_A_DATE = /:|\d ?[ap]\.?m|^[\d.]{1,5}([ ,;&]|$)(?!.*[a-z]{3})/i;
const BETWEEN_TIMES = / ?[,;&/|] ?(?:and )?| and |(?<=m\.?|[:.]\d\d) (?=\d)/i;
/** In `10:00 - 11:45pm` the end says which half of the day the start is in, so that one is left whole. */
const END_TIME = /(?<=m\.?) ?(?:[-–]|to) ?[\d:.]+ ?[ap]\.?m\.?$|(?<=:\d\d) ?(?:[-–]|to) ?\d\d?:\d\d$/i;
const ZONED_INSTANT = /^\d{4}-\d\d-\d\d[T ][\d:.]+(Z|[+-]\d\d:?\d\d)$/;

const clockOf = (typed: string) =>
  CLOCK.exec(
    typed
      .toLowerCase()
      .replaceAll(' ', '')
      .replace(/^(12(:00)?)?noon$/, '12pm'),
  ) ?? [];

/** Whether a time can only be from a 24-hour clock. */
export function is24Hour(typed: string): boolean {
  const [, hour, , half] = clockOf(typed);
  return !half && Number(hour) > 12;
}

/** Reads `7:30pm`, `7.30 PM` or `19:30` as `19:30`. A bare `7:30` is morning only on a sheet of 24-hour times. */
export function parseTime(typed: string, sheetIs24Hour = false): Parsed<string> {
  const [, digits = '', minutes, half] = clockOf(typed);
  const hour = Number(digits);
  if (half ? hour < 1 || hour > (half === 'a' ? 12 : 23) : !minutes || hour > 23)
    return { error: 'Write a time such as 7:30pm or 19:30, or one day’s times in order.' };
  if (!half && /^[1-9]$/.test(digits) && !sheetIs24Hour) return { error: 'Add am or pm.' };

  const hour24 = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  return { value: `${String(hour24).padStart(2, '0')}:${minutes ?? '00'}` };
}

/** The two halves of a cell that holds a date and a time together. */
export function splitMoment(typed: string, now: Date): { date?: string; time?: string } {
  if (ZONED_INSTANT.test(typed) && Date.parse(typed))
    return { date: lagosDate(typed), time: lagosTime(typed) };
  const [, date, time] = TIME_AFTER_DATE.exec(typed) ?? [];
  if (!date || NOT_A_DATE.test(date)) return {};
  return parseDate(date, now).value || orderOf(date) === 'month' ? { date, time } : {};
}

/** Each start in a cell such as `1pm, 4pm & 7pm` or `7pm - 9pm`. Out of order, one may mean the next day, so none is read. */
export function startsIn(typed: string): string[] {
  const starts = typed.split(BETWEEN_TIMES).map((each) => each.replace(END_TIME, ''));
  const times = starts.map((start) => parseTime(start, true).value ?? '');
  return times.every((time, index) => time > (times[index - 1] ?? '')) ? starts : [typed];
}
