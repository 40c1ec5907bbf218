import { availableParallelism } from 'node:os';
import { LIMITS } from '@faaji/contract/limits';
import { SECOND_MS } from '@faaji/contract/time';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import { Refusal } from '../../platform/errors.ts';
import { openLine } from '../../platform/line.ts';
import { tooSoon } from '../../platform/rates.ts';
import type * as thread from './pin-thread.js';

// One process cannot serve purchases fast enough to keep more threads busy.
const THREADS = Math.min(availableParallelism(), 3);

const threads = new Piscina({
  filename: new URL('pin-thread.js', import.meta.url).href,
  execArgv: [],
  minThreads: 0,
  maxThreads: THREADS,
  idleTimeout: Infinity,
  // Hashes give way to requests, so browsing stays quick in a rush. Elsewhere this would slow the whole process.
  niceIncrement: process.platform === 'linux' ? 10 : 0,
});
const hashing = pLimit(THREADS);
const line = openLine(LIMITS.waitingPinChecks);

const busy = () =>
  new Refusal('unavailable', 'We are very busy. Nothing was charged; try again in a moment.', SECOND_MS);

type Tasks = typeof thread;

const inTurn = <Name extends keyof Tasks>(name: Name, task: Parameters<Tasks[Name]>[0]) =>
  new Promise<ReturnType<Tasks[Name]>>((resolve, reject) => {
    const waiter = {
      start: () => threads.run(task, { name }).then(resolve, reject),
      refuse: () => reject(busy()),
    };
    if (line.join(waiter)) void hashing(line.startNext);
  });

export const hashPin = (pin: string, pepper: string): Promise<string> => inTurn('hash', { pin, pepper });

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
    return await inTurn('verify', { pinHash, pin, pepper });
  } finally {
    countChecks(pinHash, -1);
  }
}
