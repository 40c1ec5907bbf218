import type { Parsed } from '@faaji/contract/parsed';
import { DateTime, Info } from 'luxon';

const [MONTHS, WEEKDAYS] = [Info.months('long', { locale: 'en' }), Info.weekdays('long', { locale: 'en' })];
/** A spreadsheet shows a date that has lost its format as the days since this one. */
const DAY_ZERO = DateTime.utc(1899, 12, 30);

/** The place, from 1, of the name that a word is short for; or 0. */
const numberIn = (names: string[], word: string) =>
  word.length < 3 ? 0 : names.findIndex((name) => name.toLowerCase().startsWith(word)) + 1;

const wordsOf = (typed: string): string[] =>
  typed
    .toLowerCase()
    .replace(/^(20\d\d)(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(/(?<=\d)(st|nd|rd|th)\b|\bof\b/g, '')
    .match(/\p{L}+|\d+/gu) ?? [];

/** The first two numbers of a date such as `16/01/2027`, where only custom says which is the day. */
function leadingNumbers(typed: string): number[] {
  const [first = '', second = ''] = wordsOf(typed).filter((word) => !numberIn(WEEKDAYS, word));
  return /^\d\d? \d\d?$/.test(`${first} ${second}`) ? [Number(first), Number(second)] : [];
}

/** Which comes first in a date of numbers alone. A number over 12 can only be the day. */
export function orderOf(typed: string): 'day' | 'month' | 'either' | undefined {
  const [first = 0, second = 0] = leadingNumbers(typed);
  if (first === second || Math.min(first, second) > 12) return undefined;
  if (first > 12) return 'day';
  return second > 12 ? 'month' : 'either';
}

function dayMonthYear(
  [first = '', second = '', third]: string[],
  monthFirst: boolean,
): [string, string, string | undefined] {
  if (/^\d{4}$/.test(first)) return [third ?? '', second, first];
  return monthFirst || numberIn(MONTHS, first) ? [second, first, third] : [first, second, third];
}

function dateOf(words: string[], now: Date, monthFirst: boolean): DateTime | undefined {
  if (/^\d{5}$/.test(words.join(' '))) return DAY_ZERO.plus({ days: Number(words[0]) });
  const [day, monthWord, year] = dayMonthYear(words, monthFirst);
  const month = numberIn(MONTHS, monthWord) || monthWord;
  if (words.length > 3 || !/^\d\d? \d\d? (\d\d|\d{4})?$/.test(`${day} ${month} ${year ?? ''}`))
    return undefined;

  // With no year it is the nearest such day, so that last week's row is called past and not put a year ahead.
  const years = year
    ? [Number(year.padStart(4, '20'))]
    : [-1, 0, 1].map((step) => now.getUTCFullYear() + step);
  const away = (date: DateTime) => Math.abs(date.toMillis() - now.getTime());
  return years
    .map((each) => DateTime.utc(each, Number(month), Number(day)))
    .filter((date) => date.isValid)
    .toSorted((one, other) => away(one) - away(other))[0];
}

/** Reads `16/01/2027`, `16-Jan-27`, `Sat 16 Jan` and the like as `2027-01-16`. */
export function parseDate(typed: string, now: Date, sheetIsMonthFirst = false): Parsed<string> {
  const words = wordsOf(typed);
  const date = dateOf(
    words.filter((word) => !numberIn(WEEKDAYS, word)),
    now,
    sheetIsMonthFirst && orderOf(typed) !== undefined,
  );
  const value = date?.toISODate();
  if (!date || !value) return { error: 'Write the day, then the month, such as 16/01/2027 or 16 Jan.' };
  const weekday = words.map((word) => numberIn(WEEKDAYS, word)).find(Boolean) ?? date.weekday;
  return weekday === date.weekday ? { value } : { error: `That date is a ${WEEKDAYS[date.weekday - 1]}.` };
}
