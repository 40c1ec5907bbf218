import { availableParallelism } from 'node:os';
import { LIMITS } from '@faaji/contract/limits';
import { SECOND_MS } from '@faaji/contract/time';
import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import { Refusal } from '../../platform/errors.ts';
import { openLine } from '../../platform/line.ts';
import { tooSoon } from '../../platform/rates.ts';

// The library's default algorithm is Argon2id.
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

// Hashes share Node's thread pool with files and DNS. Waiting here keeps them from queueing ahead of those.
const hashing = pLimit(Math.min(availableParallelism(), Number(process.env.UV_THREADPOOL_SIZE ?? 4)));
const line = openLine(LIMITS.waitingPinChecks);

const busy = () =>
  new Refusal('unavailable', 'We are very busy. Nothing was charged; try again in a moment.', SECOND_MS);

const inTurn = <Result>(work: () => Promise<Result>) =>
  new Promise<Result>((resolve, reject) => {
    const waiter = {
      start: () => Promise.resolve().then(work).then(resolve, reject),
      refuse: () => reject(busy()),
    };
    if (line.join(waiter)) void hashing(line.startNext);
  });

export const hashPin = (pin: string, pepper: string): Promise<string> =>
  inTurn(() => hash(pin, { ...COST, secret: Buffer.from(pepper) }));

/** A hash is salted, so it stands for one customer, who must not be able to fill the queue alone. */
const checksByHash = new Map<string, number>();

function countChecks(pinHash: string, change: number): number {
  const count = (checksByHash.get(pinHash) ?? 0) + change;
  if (count > 0) checksByHash.set(pinHash, count);
  else checksByHash.delete(pinHash);
  return count;
}

export async function pinMatches(pinHash: string, pin: string, pepper: string): Promise<boolean> {
  try {
    if (countChecks(pinHash, 1) > LIMITS.pinChecksPerCustomer) throw tooSoon(SECOND_MS);
    return await inTurn(() => verify(pinHash, pin, { secret: Buffer.from(pepper) }));
  } finally {
    countChecks(pinHash, -1);
  }
}
