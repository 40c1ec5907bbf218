import type { Hold, Seating } from '@faaji/contract/api/movies';
import { LIMITS } from '@faaji/contract/limits';
import { assign, fromPromise, setup } from 'xstate';
import { api, apiQuery, queryClient } from '../../../api/client';
import { serverNow } from '../../../api/clock';
import { hasCode } from '../../../api/errors';

interface Choice {
  showtimeId: string;
  /** What the server has. */
  hold: Hold | null;
  /** What the screen shows, which runs ahead of the server. */
  seats: string[];
  problem?: string;
}

type Event = { type: 'choose'; seats: string[] } | { type: 'loaded'; hold: Hold | null };

const seatingQuery = (id: string) => apiQuery('GET /showtimes/:id', { params: { id } });

async function save({ showtimeId, hold, seats }: Choice): Promise<Hold | null> {
  const saved = seats.length > 0 ? await api('POST /holds', { body: { showtimeId, seats } }) : null;
  if (!saved && hold) await api('DELETE /holds/:id', { params: { id: hold.id } });

  // A read that set out before this change must not land after it.
  const { queryKey } = seatingQuery(showtimeId);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (seating) => seating && { ...seating, hold: saved });
  return saved;
}

const asHeld = (hold: Hold | null) => ({ hold, seats: hold?.seats ?? [] });
const leftMs = (hold: Hold | null) => (hold ? Date.parse(hold.expiresAt) - serverNow() : Infinity);
const isSaved = ({ hold, seats }: Choice) =>
  seats.length === (hold?.seats.length ?? 0) && seats.every((seat) => hold?.seats.includes(seat));
const explain = (error: unknown) => (error instanceof Error ? error.message : String(error));

const types: { context?: Choice; events?: Event; input?: Seating } = {};

/** Keeps the server's hold in step with the customer's taps, one request at a time. */
export const holdMachine = setup({
  types,
  actors: {
    save: fromPromise(({ input }: { input: Choice }) => save(input)),
    reload: fromPromise(({ input }: { input: string }) =>
      queryClient.fetchQuery({ ...seatingQuery(input), staleTime: 0 }),
    ),
  },
  delays: { timeLeft: ({ context }) => leftMs(context.hold) },
}).createMachine({
  context: ({ input }) => ({ showtimeId: input.id, ...asHeld(input.hold) }),
  initial: 'comparing',
  on: {
    choose: {
      actions: assign(({ event: { seats } }) =>
        seats.length > LIMITS.seatsPerHold
          ? { problem: `You can choose up to ${LIMITS.seatsPerHold} seats.` }
          : { seats, problem: undefined },
      ),
    },
  },
  states: {
    comparing: {
      always: [
        { guard: ({ context }) => !isSaved(context), target: 'saving' },
        { guard: ({ context }) => context.hold !== null, target: 'saved.held' },
        { target: 'saved' },
      ],
    },
    saved: {
      initial: 'empty',
      always: { guard: ({ context }) => !isSaved(context), target: 'saving' },
      on: {
        loaded: [
          { guard: ({ context, event }) => !event.hold && leftMs(context.hold) <= 0, target: '.expired' },
          { target: 'comparing', actions: assign(({ event }) => asHeld(event.hold)) },
        ],
      },
      states: {
        empty: {},
        held: { after: { timeLeft: 'expired' } },
        expired: {
          entry: assign({ ...asHeld(null), problem: 'Your hold ran out. Choose your seats again.' }),
        },
      },
    },
    saving: {
      invoke: {
        src: 'save',
        input: ({ context }) => context,
        onDone: { target: 'comparing', actions: assign({ hold: ({ event }) => event.output }) },
        onError: [
          {
            guard: ({ event }) => hasCode(event.error, 'seat_taken'),
            target: 'beaten',
            actions: assign({ problem: ({ event }) => explain(event.error) }),
          },
          {
            target: 'comparing',
            actions: assign(({ context, event }) => ({
              ...asHeld(context.hold),
              problem: explain(event.error),
            })),
          },
        ],
      },
    },
    /** Someone else got a seat first. The rest of the choice stands. */
    beaten: {
      invoke: {
        src: 'reload',
        input: ({ context }) => context.showtimeId,
        onDone: {
          target: 'comparing',
          actions: assign(({ context, event: { output } }) => ({
            hold: output.hold,
            seats: context.seats.filter((seat) => !output.taken.includes(seat)),
          })),
        },
        onError: { target: 'comparing', actions: assign(({ context }) => asHeld(context.hold)) },
      },
    },
  },
});
