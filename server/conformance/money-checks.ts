import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@faaji/contract/time';
import { z } from 'zod';
import type { Gateway, Outcome } from '../src/ports.ts';
import type { Samples } from './samples.ts';

/** `other` is a second copy of the module, standing for another server or for this one after a restart. */
export type Check = [name: string, run: (gateway: Gateway, other: Gateway) => Promise<void>];

/** A charge or a vend, ready to be made under any reference. */
interface Act {
  name: string;
  method: 'charge' | 'vend';
  needsToken?: boolean;
  make: (gateway: Gateway, reference: string) => Promise<Outcome>;
}

const SETTLE_WITHIN_MS = MINUTE_MS;

const outcome = z.object({
  ref: z.string().min(1),
  status: z.enum(['success', 'failed', 'pending']),
  token: z.union([z.string(), z.array(z.string())]).optional(),
  units: z.string().optional(),
  reason: z.string().optional(),
});

/** Of the same form as the checkout's, so that a provider's limit on length shows up here. */
const newReference = (method: Act['method']) => `${randomUUID()}-${method}`;

const essence = ({ ref, status, token }: Outcome) => ({ ref, status, tokens: [token ?? []].flat() });

/** Follows a `pending` answer with `status`, as the checkout does, until it is definite. */
async function settled(gateway: Gateway, reference: string, first: ReturnType<Gateway['status']>) {
  const giveUp = AbortSignal.timeout(SETTLE_WITHIN_MS);
  for (let answer = await first; ; answer = await gateway.status(reference)) {
    assert.notEqual(answer.status, 'never_seen', '`status` says never_seen of a call that was made');
    if (answer.status !== 'pending') return essence(outcome.parse(answer));
    assert.ok(!giveUp.aborted, 'It stayed pending');
    await sleep(SECOND_MS);
  }
}

const finish = (act: Act, gateway: Gateway, reference: string) =>
  settled(gateway, reference, act.make(gateway, reference));

const askAfter = (gateway: Gateway, reference: string) =>
  settled(gateway, reference, gateway.status(reference));

const succeeding = (act: Act): Check[] => [
  [
    `${act.name} succeeds, and a new reference acts anew`,
    async (gateway) => {
      const first = await finish(act, gateway, newReference(act.method));
      const second = await finish(act, gateway, newReference(act.method));
      assert.deepEqual([first.status, second.status], ['success', 'success']);
      assert.notEqual(first.ref, second.ref, 'Two references were given one `ref`');
      assert.ok(!act.needsToken || first.tokens.length > 0, 'It gave no token');
    },
  ],
  [
    `${act.name} acts once when its reference is repeated`,
    async (gateway, other) => {
      const reference = newReference(act.method);
      const first = await finish(act, gateway, reference);
      assert.deepEqual(await finish(act, other, reference), first);
    },
  ],
  [
    `${act.name} acts once when two servers send it together`,
    async (gateway, other) => {
      const reference = newReference(act.method);
      // One of them may throw, which only means "not known yet".
      const calls = await Promise.allSettled([gateway, other].map((each) => finish(act, each, reference)));
      const truth = await askAfter(gateway, reference);
      for (const call of calls) if (call.status === 'fulfilled') assert.deepEqual(call.value, truth);
    },
  ],
  [
    `${act.name} whose reply was lost is found by another server`,
    async (gateway, other) => {
      const reference = newReference(act.method);
      const lost = await finish(act, gateway, reference);
      assert.deepEqual(await askAfter(other, reference), lost);
    },
  ],
];

const failing = (act: Act): Check => [
  `${act.name} that is declined answers "failed", and stays failed`,
  async (gateway, other) => {
    const reference = newReference(act.method);
    assert.equal((await finish(act, gateway, reference)).status, 'failed');
    assert.equal((await askAfter(other, reference)).status, 'failed');
    assert.equal((await finish(act, other, reference)).status, 'failed');
  },
];

const unknownReference = (act: Act): Check => [
  'an unknown reference is "never_seen", and can still be used',
  async (gateway) => {
    const reference = newReference(act.method);
    assert.equal((await gateway.status(reference)).status, 'never_seen');
    assert.equal((await finish(act, gateway, reference)).status, 'success');
  },
];

const charging = ({ token, amountKobo }: Samples['payingCard']): Act => ({
  name: 'a charge',
  method: 'charge',
  make: (gateway, reference) => gateway.charge(token, amountKobo, reference),
});

const vending = ({ type, target, amountKobo }: Samples['failingVend']): Act => ({
  name: `a vend (${type})`,
  method: 'vend',
  needsToken: type === 'prepaid',
  make: (gateway, reference) => gateway.vend(type, target, amountKobo, reference),
});

export const moneyChecks = ({ payingCard, decliningCard, vends, failingVend }: Samples): Check[] => [
  ...[charging(payingCard), ...vends.map(vending)].flatMap(succeeding),
  failing(charging(decliningCard)),
  failing(vending(failingVend)),
  unknownReference(charging(payingCard)),
];
