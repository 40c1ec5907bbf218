import type { Endpoints, Wire } from './endpoint.ts';
import { pageOf, pageQuery } from './fields.ts';
import { activityType, payment } from './payments.ts';

const activityEntry = payment
  .pick({
    id: true,
    status: true,
    direction: true,
    title: true,
    amountKobo: true,
    totalKobo: true,
    points: true,
    createdAt: true,
  })
  .extend({ type: activityType });
export type ActivityEntry = Wire<typeof activityEntry>;

export const activityEndpoints = {
  'GET /activity': {
    summary: 'Money in and out, newest first',
    access: 'customer',
    query: pageQuery.extend({ type: activityType.optional() }),
    answer: pageOf(activityEntry),
  },
} as const satisfies Endpoints;
