import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@faaji/contract/time';

export const dropped = () => Promise.reject(new Error('The connection to the provider dropped'));

/** What can become of a call: the fake's `behaviour`, and what the network does around it. */
const fatesOf = (longestStallMs) => [
  { weight: 120, behaviour: 'succeed' },
  { weight: 16, behaviour: 'fail' },
  { weight: 12, behaviour: 'lose_reply' },
  { weight: 12, behaviour: 'arrive_late' },
  { weight: 8, behaviour: 'succeed', carry: dropped },
  { weight: 8, behaviour: 'fail', carry: (call) => call().then(dropped) },
  { weight: 12, behaviour: 'delay', carry: (call) => Promise.race([call(), sleep(50).then(dropped)]) },
  { weight: 6, behaviour: 'succeed', carry: (call) => call().then((outcome) => sleep(300, outcome)) },
  { weight: 5, behaviour: 'fail', carry: (call) => sleep(300).then(call) },
  { weight: 1, behaviour: 'succeed', carry: (call) => call().then((late) => sleep(longestStallMs, late)) },
];

/** Notes each "never seen" that the fake gateway answers, since only that answer permits a call's repeat. */
export function noteDenials({ gateway, records }) {
  const { status } = gateway;
  gateway.status = async (reference) => {
    const answer = await status(reference);
    if (answer.status === 'never_seen') await records.insertInto('denials').values({ reference }).execute();
    return answer;
  };
}

/** Gives each call to the fake gateway a fate of its own. Returns the way to make it reliable again. */
export function makeUnreliable(gateway, dice, longestStallMs) {
  const reliable = { ...gateway };
  const fates = fatesOf(longestStallMs);

  for (const name of ['charge', 'vend']) {
    gateway[name] = (...values) => {
      const { behaviour, carry = (call) => call() } = dice.weighted(fates);
      const delayMs = dice.pick([SECOND_MS, MINUTE_MS, 45 * MINUTE_MS]);
      return carry(() => {
        Object.assign(gateway.switches, { [name]: behaviour, delayMs });
        const answer = reliable[name](...values);
        gateway.switches[name] = 'succeed';
        return answer;
      });
    };
  }
  gateway.status = (reference) => (dice.chance(0.15) ? dropped() : reliable.status(reference));

  return () => void Object.assign(gateway, reliable);
}
