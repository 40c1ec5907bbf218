import { setTimeout as sleep } from 'node:timers/promises';
import { addMs, DAY_MS } from '@faaji/contract/time';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Clock, Gateway, Outcome } from '../../src/ports.ts';
import type { Records } from '../records.ts';
import { accountHolder, meterCredit } from './billers.ts';
import { fakeDraws } from './lottery.ts';
import { declinesCharges } from './test-cards.ts';

const behaviour = z.enum(['succeed', 'fail', 'delay', 'lose_reply', 'arrive_late']);
export const switchSettings = z.object({
  charge: behaviour,
  vend: behaviour,
  lookUp: behaviour.extract(['succeed', 'fail']),
  delayMs: z
    .int()
    .min(0)
    .max(20 * DAY_MS),
});

export interface FakeGateway extends Gateway {
  switches: z.output<typeof switchSettings>;
}

export const defaultSwitches = (): FakeGateway['switches'] => ({
  charge: 'succeed',
  vend: 'succeed',
  lookUp: 'succeed',
  delayMs: 20_000,
});

const outcomeOf = (act: {
  reference: string;
  type: string;
  amountKobo: number;
  status: Outcome['status'];
}): Outcome => ({
  ref: `fake-${act.reference}`,
  status: act.status,
  ...(act.type === 'prepaid' && act.status === 'success' && meterCredit(act.reference, act.amountKobo)),
});

/** A provider that acts once per reference, and misbehaves as its switches say. */
export function fakeGateway(records: Records, clock: Clock): FakeGateway {
  const switches = defaultSwitches();

  async function act(
    how: z.output<typeof behaviour>,
    type: string,
    target: string,
    amountKobo: number,
    reference: string,
  ): Promise<Outcome> {
    const now = clock.now();
    const later = addMs(now, switches.delayMs);
    const done = await records
      .insertInto('acts')
      .values({
        reference,
        type,
        target,
        amountKobo,
        status: how === 'fail' || declinesCharges(target) ? 'failed' : 'success',
        arrivesAt: how === 'arrive_late' ? later : now,
        settlesAt: how === 'arrive_late' || how === 'delay' ? later : now,
      })
      // A repeat may overtake a first call that is still on its way.
      .onConflict((conflict) =>
        conflict.column('reference').doUpdateSet({
          calls: sql`acts.calls + 1`,
          arrivesAt: sql`least(acts.arrives_at, excluded.arrives_at)`,
          settlesAt: sql`least(acts.settles_at, excluded.settles_at)`,
        }),
      )
      .returningAll()
      .executeTakeFirstOrThrow();

    if (how === 'lose_reply' || how === 'arrive_late')
      throw new Error('The connection to the provider dropped');
    if (how === 'delay') await sleep(switches.delayMs, undefined, { ref: false });
    return outcomeOf(done);
  }

  return {
    switches,
    charge: (...call) => act(switches.charge, 'charge', ...call),
    vend: (...call) => act(switches.vend, ...call),

    async status(reference) {
      const now = clock.now();
      const seen = await records
        .selectFrom('acts')
        .selectAll()
        .where('reference', '=', reference)
        .where('arrivesAt', '<=', now)
        .executeTakeFirst();
      if (!seen) return { status: 'never_seen' };
      return outcomeOf({ ...seen, status: seen.settlesAt > now ? 'pending' : seen.status });
    },

    async lookUpAccount(_billerCode, accountNumber) {
      if (switches.lookUp === 'fail') throw new Error('The biller did not answer');
      return accountHolder(accountNumber);
    },

    lotteryDraws: (since) => Promise.resolve(fakeDraws(since, clock.now())),

    async startCardSetup(reference, returnUrl) {
      await records
        .insertInto('cardForms')
        .values({ reference, returnUrl })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      return { url: `/gateway/cards/${reference}` };
    },

    async cardSetup(reference) {
      const form = await records
        .selectFrom('cardForms')
        .selectAll()
        .where('reference', '=', reference)
        .executeTakeFirst();
      if (form?.card) return { status: 'success', card: form.card };
      return { status: form?.declined ? 'failed' : 'pending' };
    },
  };
}
