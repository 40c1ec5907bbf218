import { z } from 'zod';
import { canSwitchOff, FEE_RANGE } from '../services.ts';
import type { Endpoints, Wire } from './endpoint.ts';
import { koboWithin, pageOf, reason } from './fields.ts';
import { activityType } from './payments.ts';

export const paymentKind = activityType.exclude(['receive', 'reward', 'reversal']);

const service = z.object({ id: paymentKind, feeKobo: koboWithin(FEE_RANGE), switchedOff: z.boolean() });
export type Service = Wire<typeof service>;

export const serviceEndpoints = {
  'GET /admin/services': {
    summary: 'Every kind of payment, with its fee and whether it is on sale',
    access: 'admin',
    answer: pageOf(service),
  },
  'PATCH /admin/services': {
    summary: 'Set the fee of one kind of payment, or switch it off',
    access: 'admin',
    body: service
      .extend({ reason })
      .refine(
        ({ id, switchedOff }) => !switchedOff || canSwitchOff(id),
        'Only Lottery and Donate can be switched off.',
      ),
  },
} as const satisfies Endpoints;
