import { availableParallelism } from 'node:os';
import { LIMITS } from '@faaji/contract/limits';
import { SECOND_MS } from '@faaji/contract/time';
import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import { Refusal } from '../../platform/errors.ts';

// The library's default algorithm is Argon2id.
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

// Hashes share Node's thread pool with files and DNS. Waiting here keeps them from queueing ahead of those.
const hashing = pLimit(Math.min(availableParallelism(), Number(process.env.UV_THREADPOOL_SIZE ?? 4)));

async function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  if (hashing.pendingCount >= LIMITS.waitingPinChecks) {
    throw new Refusal(
      'unavailable',
      'We are very busy. Nothing was charged; try again in a moment.',
      SECOND_MS,
    );
  }
  return hashing(work);
}

export const hashPin = (pin: string, pepper: string): Promise<string> =>
  inTurn(() => hash(pin, { ...COST, secret: Buffer.from(pepper) }));

export const pinMatches = (pinHash: string, pin: string, pepper: string): Promise<boolean> =>
  inTurn(() => verify(pinHash, pin, { secret: Buffer.from(pepper) }));
