import { z } from 'zod';
import type { Endpoints, Wire } from './endpoint.ts';
import { id, instant, pageOf, pageQuery } from './fields.ts';

const auditEntry = z.object({
  id,
  admin: z.string().describe('Their name, or else their number.'),
  action: z.string(),
  subject: z.string(),
  reason: z.string(),
  createdAt: instant,
});
export type AuditEntry = Wire<typeof auditEntry>;

export const auditEndpoints = {
  'GET /admin/audit-log': {
    summary: 'Everything that admins have done, newest first',
    access: 'admin',
    query: pageQuery,
    answer: pageOf(auditEntry),
  },
} as const satisfies Endpoints;
