import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { REDEMPTION_STEP, redemptionError } from '../rewards.ts';
import type { Endpoints, Wire } from './endpoint.ts';
import { id, instant, kobo, pageOf, pageQuery, rule } from './fields.ts';
import { activityType, payment } from './payments.ts';

const rewards = z.object({ points: z.int(), pointKobo: kobo.describe('What one point redeems for.') });
export type Rewards = Wire<typeof rewards>;

const pointsEntry = z.object({
  id: id.describe('Of its entry in Activity.'),
  type: activityType,
  title: z.string(),
  points: z.int().describe('Negative when redeemed, or taken back by a refund.'),
  createdAt: instant,
});
export type PointsEntry = Wire<typeof pointsEntry>;

export const rewardEndpoints = {
  'GET /rewards': { summary: 'Reward points, and their worth', access: 'customer', answer: rewards },
  'GET /rewards/history': {
    summary: 'Points earned, redeemed and taken back, newest first',
    access: 'customer',
    query: pageQuery,
    answer: pageOf(pointsEntry),
  },
  'POST /redemptions': {
    summary: 'Turn points into wallet credit; safe to repeat',
    access: 'customer',
    body: z.object({
      id: id.describe('Made by the client, and the same on every repeat.'),
      points: z.int().superRefine(rule(redemptionError)).min(REDEMPTION_STEP).max(LIMITS.pointsPerRedemption),
    }),
    answer: payment,
  },
} as const satisfies Endpoints;
