import type { Payment } from '@faaji/contract/api/payments';
import { assertEvent, assign, fromPromise, setup } from 'xstate';
import { ApiError, hasCode, isUncertain } from '../../api/errors';
import type { Approval, Ports, Saved } from './ports';

interface Context {
  ports: Ports;
  paymentId: string;
  payment?: Payment;
  /** Why the last step did not end in a payment. */
  problem?: unknown;
  /** A confirmation got no answer, so it may yet arrive. */
  unsure: boolean;
}

const OFFLINE = new ApiError('no_answer', 'You were offline, so this was not sent.');
const NOT_RECEIVED = new ApiError('no_answer', 'That payment did not go through.');
const LAPSED = new ApiError('quote_expired', 'This price has expired.');

type Answered = { event: { output: Payment } };
type Refused = { event: { error: unknown } };

const keepPayment = { type: 'keepPayment', params: ({ event }: Answered) => event.output } as const;
const keepProblem = {
  type: 'keepProblem',
  params: ({ event }: Refused) => ({ problem: event.error }),
} as const;
const endIfSent = {
  guard: ({ event }: Answered) => event.output.status !== 'quoted',
  target: '#sent',
  actions: keepPayment,
};
const refusedAs =
  (...codes: ApiError['code'][]) =>
  ({ event }: Refused) =>
    hasCode(event.error, ...codes);
const fromContext = ({ context }: { context: Context }) => context;

interface Types {
  context: Context;
  input: Ports;
  events: { type: 'pay'; approval: Approval } | { type: 'lapse' } | { type: 'retry' };
}
const types: Partial<Types> = {};

/** Takes one request from its quote to one payment. Nothing here sends a PIN but the `pay` event. */
export const checkoutMachine = setup({
  types,
  delays: { poll: 2000 },
  actors: {
    recall: fromPromise<Saved | undefined, Context>(({ input }) => input.ports.recall()),
    quote: fromPromise<Payment, Context>(({ input }) => input.ports.quote()),
    find: fromPromise<Payment, Context>(({ input }) => input.ports.find(input.paymentId)),
    confirm: fromPromise<Payment, Context & { approval: Approval }>(
      async ({ input: { ports, paymentId, approval } }) => {
        await ports.save({ paymentId, awaited: true });
        return ports.confirm(paymentId, approval);
      },
    ),
  },
  actions: {
    saveUnpaid: ({ context: { ports, paymentId } }) => void ports.save({ paymentId, awaited: false }),
    keepPayment: assign((_, payment: Payment) => ({ payment, paymentId: payment.id })),
    keepProblem: assign((_, kept: { problem: unknown }) => kept),
    doubt: assign({ unsure: true, problem: NOT_RECEIVED }),
    clearProblem: assign({ problem: undefined }),
  },
}).createMachine({
  context: ({ input }) => ({ ports: input, paymentId: '', unsure: false }),
  initial: 'opening',
  states: {
    opening: {
      invoke: {
        src: 'recall',
        input: fromContext,
        onDone: [
          { guard: ({ event }) => !event.output, target: 'quoting' },
          {
            target: 'checking',
            actions: assign(({ event: { output } }) => ({
              paymentId: output?.paymentId,
              ...(output?.awaited && { unsure: true, problem: NOT_RECEIVED }),
            })),
          },
        ],
      },
    },

    quoting: {
      id: 'quoting',
      entry: assign({ unsure: false }),
      invoke: {
        src: 'quote',
        input: fromContext,
        onDone: { target: 'ready', actions: keepPayment },
        onError: { target: 'refused', actions: keepProblem },
      },
    },

    ready: {
      id: 'ready',
      entry: 'saveUnpaid',
      on: {
        pay: [
          { guard: ({ context }) => context.ports.isOnline(), target: 'confirming', actions: 'clearProblem' },
          { actions: assign({ problem: OFFLINE }) },
        ],
        lapse: 'lapsing',
      },
      initial: 'idle',
      states: {
        idle: { after: { poll: { guard: ({ context }) => context.unsure, target: 'watching' } } },
        watching: {
          invoke: {
            src: 'find',
            input: fromContext,
            onDone: [endIfSent, { target: 'idle' }],
            onError: 'idle',
          },
        },
      },
    },

    confirming: {
      invoke: {
        src: 'confirm',
        input({ context, event }) {
          assertEvent(event, 'pay');
          return { ...context, approval: event.approval };
        },
        onDone: { target: 'sent', actions: keepPayment },
        onError: [
          { guard: ({ event }) => isUncertain(event.error), target: 'checking', actions: 'doubt' },
          {
            guard: refusedAs('quote_expired', 'price_changed'),
            target: 'quoting',
            actions: [keepProblem, 'saveUnpaid'],
          },
          {
            guard: refusedAs(
              'wrong_pin',
              'pin_locked',
              'frozen',
              'insufficient_funds',
              'not_found',
              'rate_limited',
            ),
            target: 'ready',
            actions: keepProblem,
          },
          { target: 'refused', actions: [keepProblem, 'saveUnpaid'] },
        ],
      },
    },

    checking: {
      initial: 'asking',
      states: {
        asking: {
          invoke: {
            src: 'find',
            input: fromContext,
            onDone: [
              endIfSent,
              // The server may still be checking the PIN, so one "unpaid" is not yet believed.
              { guard: ({ context }) => context.unsure, target: 'resting' },
              { target: '#ready', actions: keepPayment },
            ],
            onError: 'resting',
          },
        },
        resting: { after: { poll: 'askingAgain' } },
        askingAgain: {
          invoke: {
            src: 'find',
            input: fromContext,
            onDone: [endIfSent, { target: '#ready', actions: keepPayment }],
            onError: [
              // Only a quote that was never paid is ever cleared away.
              { guard: refusedAs('not_found'), target: '#quoting', actions: 'saveUnpaid' },
              { target: 'resting' },
            ],
          },
        },
      },
    },

    // A quote is replaced only once the server has said that it lapsed unpaid.
    lapsing: {
      invoke: {
        src: 'find',
        input: fromContext,
        onDone: [endIfSent, { target: 'quoting', actions: assign({ problem: LAPSED }) }],
        onError: 'checking',
      },
    },

    refused: { on: { retry: { target: 'quoting', actions: 'clearProblem' } } },

    sent: { id: 'sent', type: 'final' },
  },
});
