import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import type { Endpoints, Wire } from './endpoint.ts';
import { code, id, instant, kobo, pageOf, pageQuery, pin, reason, text } from './fields.ts';

const device = z.object({
  id,
  name: z.string(),
  current: z.boolean().describe('It is the one that is asking.'),
  createdAt: instant,
  refreshedAt: instant.describe('When it was last in use, to within the life of an access token.'),
});
export type Device = Wire<typeof device>;

const blocker = z.object({
  title: z.string(),
  detail: z.string().describe('What to do about it.'),
  link: z.string().optional().describe('The path of the app’s screen that shows it.'),
});
export type Blocker = Wire<typeof blocker>;

const customer = z.object({
  id,
  phone: z.string().describe('Empty once the account has closed.'),
  displayName: z.string().nullable(),
  balanceKobo: kobo,
  points: z.int(),
  devices: z.int(),
  frozenByCustomer: z.boolean(),
  frozenByAdmin: z.boolean(),
  pinLockedUntil: instant.nullable(),
  pinResetAt: instant.nullable(),
  cappedUntil: instant.nullable(),
  createdAt: instant,
  closedAt: instant.nullable(),
});
export type Customer = Wire<typeof customer>;

export const accountEndpoints = {
  'GET /me/devices': {
    summary: 'Where the caller is signed in, newest first',
    access: 'customer',
    query: pageQuery,
    answer: pageOf(device),
  },
  'DELETE /me/devices': { summary: 'Sign every other device out', access: 'customer' },
  'DELETE /me/devices/:id': { summary: 'Sign one device out', access: 'customer' },
  'POST /me/freeze': {
    summary: 'Stop every debit, of the wallet and of cards, and every ticket transfer',
    access: 'customer',
  },
  'POST /me/unfreeze': {
    summary: 'Lift one’s own freeze, with the PIN and a fresh code from `POST /auth/codes`',
    access: 'customer',
    body: z.object({ code, pin }),
  },
  'GET /me/export': {
    summary: 'Everything kept about the caller, without secrets',
    access: 'customer',
    produces: 'application/json; charset=utf-8',
  },
  'GET /me/blockers': {
    summary: 'What stands in the way of closing the account',
    access: 'customer',
    answer: z.object({ blockers: z.array(blocker) }),
  },
  'POST /me/close': {
    summary: 'Close the account for good, and erase its personal details',
    access: 'customer',
    body: z.object({ pin }),
  },
  'GET /admin/customers': {
    summary: 'Customers, newest first',
    access: 'admin',
    query: pageQuery.extend({
      search: text(LIMITS.nameLength).optional().describe('An id, or part of a number or of a name.'),
      only: z
        .enum(['frozen', 'owed'])
        .optional()
        .describe('`owed` finds accounts that were refunded after they closed.'),
    }),
    answer: pageOf(customer),
  },
  'PUT /admin/customers/:id/freeze': {
    summary: 'Set or lift the admins’ freeze; a customer’s own is left as it is',
    access: 'admin',
    body: z.object({ frozen: z.boolean(), reason }),
  },
} as const satisfies Endpoints;
