import type { rewardEndpoints } from '@faaji/contract/api/rewards';
import { findPayment, present } from '../../core/checkout/payments.ts';
import type { Handlers, Module } from '../../core/context.ts';
import { page } from '../../platform/pages.ts';
import { transact } from '../../platform/scope.ts';
import { pointsHistory, rewardsOf } from './points.ts';
import { redeem } from './redeem.ts';

const handlers: Handlers<typeof rewardEndpoints> = {
  'GET /rewards': (ctx, { caller }) => rewardsOf(ctx, caller.id),

  'GET /rewards/history': (ctx, { caller, query }) =>
    page(pointsHistory(ctx, caller.id), query, 'payments.createdAt', 'desc'),

  'POST /redemptions': async (ctx, { caller, body }) => {
    await transact(ctx, (tx) => redeem(tx, caller.id, body));
    return present(await findPayment(ctx, caller.id, body.id));
  },
};

export const rewards: Module = { handlers };
