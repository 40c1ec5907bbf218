import type { lotteryEndpoints } from '@faaji/contract/api/lottery';
import type { Handlers, Module } from '../../core/context.ts';
import { confirmAge, hasConfirmedAge } from './age.ts';
import { copyDraws, latestResults, nextDraw } from './draws.ts';
import { countEntries, listEntries } from './entries.ts';
import { personal } from './personal.ts';
import { settleEntries } from './settle.ts';

export { lotteryKind } from './kind.ts';

const handlers: Handlers<typeof lotteryEndpoints> = {
  'GET /lottery': async (ctx, { caller }) => {
    const next = await nextDraw(ctx);
    return {
      next: next ?? null,
      entered: next ? await countEntries(ctx, caller.id, next.id) : 0,
      results: await latestResults(ctx),
      ageConfirmed: await hasConfirmedAge(ctx, caller.id),
    };
  },

  'GET /lottery/entries': (ctx, { caller, query }) => listEntries(ctx, caller.id, query),

  'PUT /lottery/age-confirmation': (ctx, { caller }) => confirmAge(ctx, caller.id),
};

export const lottery: Module = { handlers, personal, sweeps: [copyDraws, settleEntries] };
