import type { Clock } from '../src/ports.ts';
import type { Records } from './records.ts';

export interface MovableClock extends Clock {
  advance(ms: number): Promise<void>;
}

/** Real time plus an offset. The offset is stored, so a restart never turns time back. */
export async function movableClock(records: Records): Promise<MovableClock> {
  let { offsetMs } = await records.selectFrom('clock').selectAll().executeTakeFirstOrThrow();
  return {
    now: () => new Date(Date.now() + offsetMs),
    async advance(ms) {
      offsetMs += ms;
      await records.updateTable('clock').set({ offsetMs }).where('offsetMs', '<', offsetMs).execute();
    },
  };
}
