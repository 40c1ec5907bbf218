import type { SelectQueryBuilder } from 'kysely';
import pLimit from 'p-limit';
import type { Database, Tables } from './database.ts';
import type { Scope, Within } from './scope.ts';
import { eachDue } from './sweeps.ts';

// A claim holds a connection that requests need, while a call only waits.
export const CLAIMS_AT_ONCE = 4;
const CALLS_AT_ONCE = 1000;

function openCalls({ log }: Scope, atOnce: number) {
  const inTurn = pLimit(atOnce);
  const underWay = new Set<Promise<unknown>>();

  /** Waits for room among the calls, but not for an answer. */
  const start = (call: () => Promise<unknown>) =>
    new Promise<void>((started) => {
      const calling = inTurn(() => {
        started();
        return call();
      })
        .catch((error: unknown) => log.error(error, 'A sweep’s call failed'))
        .finally(() => underWay.delete(calling));
      underWay.add(calling);
    });
  return { start, ended: () => Promise.all(underWay) };
}

/**
 * A sweep's `run` for work that ends in a call to the outside. What `claim` returns goes to `call` once it
 * has committed, and the next rows are claimed meanwhile. A run ends when its calls have.
 */
export function callForEachDue<
  Context extends Scope,
  From extends keyof Tables,
  Row extends { id: string },
  Claim,
>(
  due: (db: Database, now: Date) => SelectQueryBuilder<Tables, From, Row>,
  claim: (tx: Within<Context>, row: Row) => Promise<Claim | undefined>,
  call: (context: Context, claimed: Claim) => Promise<unknown>,
  callsAtOnce = CALLS_AT_ONCE,
): (context: Context) => Promise<void> {
  // Runs overlap only to wait. Claiming together, they would chase the same rows and fill the pool.
  const oneAtATime = pLimit(1);
  return (context) => {
    const calls = openCalls(context, callsAtOnce);
    async function work(tx: Within<Context>, row: Row): Promise<void> {
      const claimed = await claim(tx, row);
      if (claimed) tx.afterCommit(() => calls.start(() => call(context, claimed)));
    }
    const claimAll = () => eachDue(context, (db) => due(db, context.clock.now()), work, CLAIMS_AT_ONCE);
    return oneAtATime(claimAll).finally(calls.ended);
  };
}
