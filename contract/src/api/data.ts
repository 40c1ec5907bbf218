import { z } from 'zod';
import type { Endpoints, Wire } from './endpoint.ts';
import { id, line, network, pageOf, pageQuery } from './fields.ts';
import { plan, planChange, providerCode } from './plans.ts';

export const dataRequest = line.extend({ kind: z.literal('data'), planCode: providerCode });

const dataPlan = plan.extend({ network });
export type DataPlan = Wire<typeof dataPlan>;

const planList = { query: pageQuery.extend({ network }), answer: pageOf(dataPlan) };

export const dataEndpoints = {
  'GET /data-plans': {
    summary: 'A network’s data plans on sale, cheapest first',
    access: 'customer',
    ...planList,
  },
  'GET /admin/data-plans': {
    summary: 'A network’s data plans, withdrawn ones too',
    access: 'admin',
    ...planList,
  },
  'POST /admin/data-plans': {
    summary: 'Add a data plan',
    access: 'admin',
    body: planChange.extend({ network }),
    answer: z.object({ id }),
  },
  'PUT /admin/data-plans/:id': { summary: 'Edit or withdraw a data plan', access: 'admin', body: planChange },
} as const satisfies Endpoints;
