import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { DRAWN_NUMBERS } from '@faaji/contract/lottery';
import { addMs, DAY_MS, MINUTE_MS } from '@faaji/contract/time';
import { APP_SCHEME } from '@faaji/contract/words';
import pTimeout from 'p-timeout';
import { z } from 'zod';
import type { Gateway } from '../src/ports.ts';
import { type Check, moneyChecks } from './money-checks.ts';
import type { Samples } from './samples.ts';

const CHECK_TIMEOUT_MS = 3 * MINUTE_MS;

const draw = z
  .object({
    ref: z.string().min(1),
    name: z.string().min(1),
    closesAt: z.date(),
    drawsAt: z.date(),
    priceKobo: z.int().positive(),
    prizes: z.array(z.object({ picks: z.int(), prizeKobo: z.int().positive() })),
    taxPct: z.number().min(0).max(100),
    numbers: z.array(z.int()).length(DRAWN_NUMBERS).nullable(),
  })
  .strict();

const otherChecks = ({ account }: Samples): Check[] => [
  [
    'a known account has a name, and an unknown one is nothing',
    async (gateway) => {
      const holder = await gateway.lookUpAccount(account.billerCode, account.known);
      assert.ok(holder?.customerName, 'The known account has no `customerName`');
      assert.equal(await gateway.lookUpAccount(account.billerCode, account.unknown), undefined);
    },
  ],
  [
    'a card form has an address, and is pending until it is filled in',
    async (gateway, other) => {
      const reference = randomUUID();
      assert.ok((await gateway.startCardSetup(reference, `${APP_SCHEME}://wallet`)).url, 'It gave no `url`');
      assert.equal((await other.cardSetup(reference)).status, 'pending');
    },
  ],
  [
    'lottery draws are well formed, and each is listed once',
    async (gateway) => {
      const draws = z.array(draw).parse(await gateway.lotteryDraws(addMs(new Date(), -7 * DAY_MS)));
      assert.equal(new Set(draws.map(({ ref }) => ref)).size, draws.length, 'Two draws have one `ref`');
    },
  ],
];

const explain = (error: unknown) => (error instanceof z.ZodError ? z.prettifyError(error) : String(error));

/** Checks in turn what the checkout relies on. A result with no `fault` has passed. */
export async function* checkGateway(gateway: Gateway, other: Gateway, samples: Samples) {
  for (const [name, run] of [...moneyChecks(samples), ...otherChecks(samples)]) {
    const checking = pTimeout(run(gateway, other), { milliseconds: CHECK_TIMEOUT_MS });
    yield { name, fault: await checking.then(() => undefined, explain) };
  }
}
