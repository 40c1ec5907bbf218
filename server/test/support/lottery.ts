import { HIGHEST_NUMBER } from '@faaji/contract/lottery';
import { HOUR_MS } from '@faaji/contract/time';
import { fakeResult } from '../../dev/gateway/lottery.ts';

export const msUntil = (server, moment) => Math.max(0, Date.parse(moment) - server.clock.now().getTime());

/** The next draw, an hour or more from closing, with the numbers that will and will not be drawn. */
export async function openDraw(server, user) {
  const { next } = await user.get('/lottery');
  if (msUntil(server, next.closesAt) < HOUR_MS) {
    await server.advance(HOUR_MS);
    return openDraw(server, user);
  }
  const winning = fakeResult(next.closesAt);
  const all = Array.from({ length: HIGHEST_NUMBER }, (_, index) => index + 1);
  return { ...next, winning, losing: all.filter((number) => !winning.includes(number)) };
}
