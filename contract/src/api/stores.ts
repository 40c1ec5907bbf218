import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { MAX_DISCOUNT_PCT, STORE_KINDS } from '../stores.ts';
import type { Endpoints, Wire } from './endpoint.ts';
import { filled, id, pageOf, pageQuery, phone, reason, text } from './fields.ts';
import { uploadedImage } from './uploads.ts';

export const storeKind = z.enum(STORE_KINDS);
export type StoreKind = Wire<typeof storeKind>;

export const storeRole = z.enum(['owner', 'staff']);
export type StoreRole = Wire<typeof storeRole>;

const store = z.object({
  id,
  kind: storeKind,
  name: z.string(),
  city: z.string(),
  area: z.string(),
  about: z.string(),
  imageUrl: z.string().nullable(),
  discountPct: z.int(),
  code: z.string().nullable().describe('What a customer scans or types to pay a retail store.'),
});
export type Store = Wire<typeof store>;

export const storeEndpoints = {
  'GET /stores': {
    summary: 'Stores that are open for business, by name',
    access: 'customer',
    query: pageQuery.extend({ kind: storeKind.optional(), city: text(LIMITS.nameLength).optional() }),
    answer: pageOf(store),
  },
  'GET /stores/:storeId': { summary: 'One store', access: 'customer', answer: store },
  'GET /stores/:storeId/stream': {
    summary: 'A `changed` event whenever the store’s sales, orders or admissions change',
    access: 'staff',
    produces: 'text/event-stream',
  },
} as const satisfies Endpoints;

const profile = store.extend({ suspended: z.boolean() });
export type StoreProfile = Wire<typeof profile>;

const member = z.object({
  phone: z.string(),
  name: z.string().nullable(),
  role: storeRole,
  waiting: z.boolean().describe('The number has no account yet.'),
});
export type Member = Wire<typeof member>;

export const storeConsoleEndpoints = {
  'GET /stores/:storeId/profile': {
    summary: 'One’s own store, even while it is suspended',
    access: 'owner',
    answer: profile,
  },
  'PUT /stores/:storeId/profile': {
    summary: 'Change what customers see of a store',
    access: 'owner',
    body: z.object({
      name: filled('a name'),
      about: text(LIMITS.aboutLength),
      imageUrl: uploadedImage.nullable(),
      discountPct: z.int().min(0).max(MAX_DISCOUNT_PCT).describe('Zero, unless the store is retail.'),
    }),
    answer: profile,
  },
  'GET /stores/:storeId/staff': {
    summary: 'Everyone who works at a store, owners first',
    access: 'owner',
    answer: pageOf(member),
  },
  'PUT /stores/:storeId/staff': {
    summary: 'Add someone, or change their role. A number with no account is texted, and joins on signing in',
    access: 'owner',
    body: z.object({ phone, role: storeRole.default('staff') }),
  },
  'POST /stores/:storeId/staff/remove': {
    summary: 'Remove anyone but the last owner, with effect at once',
    access: 'owner',
    body: z.object({ phone }),
  },
  'GET /admin/stores': {
    summary: 'Every store, by name',
    access: 'admin',
    query: pageQuery.extend({ search: text(LIMITS.nameLength).optional() }),
    answer: pageOf(profile),
  },
  'GET /admin/stores/:storeId': {
    summary: 'A store and its people',
    access: 'admin',
    answer: profile.extend({ staff: z.array(member) }),
  },
  'POST /admin/stores': {
    summary: 'Add a store and its owner; safe to repeat with the same `id`',
    access: 'admin',
    body: z.object({
      id,
      kind: storeKind,
      name: filled('a name'),
      city: filled('a city'),
      area: filled('an area'),
      ownerPhone: phone,
      reason,
    }),
    answer: profile,
  },
  'PUT /admin/stores/:storeId/owner': {
    summary: 'Make one number a store’s only owner',
    access: 'admin',
    body: z.object({ phone, reason }),
  },
  'PUT /admin/stores/:storeId/suspension': {
    summary: 'Stop a store from selling, or let it sell again',
    access: 'admin',
    body: z.object({ suspended: z.boolean(), reason }),
  },
} as const satisfies Endpoints;
