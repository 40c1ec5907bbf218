import { formatDate, type Moment } from './time.ts';

/** The game is 5 from 90. An entry wins if every one of its numbers is drawn. */
export const HIGHEST_NUMBER = 90;
export const DRAWN_NUMBERS = 5;
export const FEWEST_PICKS = 2;
export const MINIMUM_AGE = 18;

/** What an entry of so many numbers wins, before tax. */
export interface Prize {
  picks: number;
  prizeKobo: number;
}

export const ascending = (numbers: Iterable<number>): number[] =>
  [...numbers].sort((one, other) => one - other);

export function entryError(numbers: number[]): string | undefined {
  if (numbers.length < FEWEST_PICKS || numbers.length > DRAWN_NUMBERS)
    return `Pick ${FEWEST_PICKS} to ${DRAWN_NUMBERS} numbers.`;
  if (numbers.some((number) => number < 1 || number > HIGHEST_NUMBER))
    return `Pick numbers from 1 to ${HIGHEST_NUMBER}.`;
  if (new Set(numbers).size < numbers.length) return 'An entry cannot have the same number twice.';
  return undefined;
}

/** So many different numbers, each as likely as any other. */
export function pickNumbers(count: number, random = Math.random): number[] {
  const picked = new Set<number>();
  while (picked.size < count) picked.add(1 + Math.floor(random() * HIGHEST_NUMBER));
  return ascending(picked);
}

/** An entry of so many numbers wins once in this many draws. */
export function oddsAgainst(picks: number): number {
  let odds = 1;
  for (let taken = 0; taken < picks; taken++) odds *= (HIGHEST_NUMBER - taken) / (DRAWN_NUMBERS - taken);
  return Math.round(odds);
}

/** Rounded down to the kobo, in the winner's favour. */
export const taxOn = (prizeKobo: number, taxPct: number): number => Math.floor((prizeKobo * taxPct) / 100);

/** `Lagos Sundown, Sat 16 Jan` */
export const drawTitle = (draw: { name: string; drawsAt: Moment }): string =>
  `${draw.name}, ${formatDate(draw.drawsAt)}`;
