import type { Draw } from '@faaji/contract/api/lottery';
import { oddsAgainst } from '@faaji/contract/lottery';
import { formatCount, formatNaira } from '@faaji/contract/money';
import { plural } from '@faaji/contract/words';

export const countEntries = (count: number): string => plural(count, 'entry', 'entries');

export const formatOdds = (picks: number): string => `1 in ${formatCount(oddsAgainst(picks))}`;

/** What an entry of so many numbers stands to win, if the draw takes such entries. */
export function describePrize({ prizes }: Draw, picks: number): string | undefined {
  const prize = prizes.find((offered) => offered.picks === picks);
  return prize && `Wins ${formatNaira(prize.prizeKobo)} before tax. Odds ${formatOdds(picks)}.`;
}
