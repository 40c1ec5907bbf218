import { MINUTE_MS, SECOND_MS } from '@faaji/contract/time';
import { expect, onTestFailed, test } from 'vitest';
import { chooseSeed, simulate } from './simulation/simulate.ts';

const SIZE = { operations: 1000, kills: 2, cuts: 2, customers: 16, longestStallMs: SECOND_MS };

test(
  'no kobo and no seat is lost while servers, connections and the gateway fail',
  { timeout: 5 * MINUTE_MS },
  async () => {
    const seed = chooseSeed();
    onTestFailed(() => console.error(`The simulation failed with SEED=${seed}`));

    const { violations, neverHappened } = await simulate({ ...SIZE, seed });

    expect(violations).toEqual({});
    expect(neverHappened).toEqual([]);
  },
);
