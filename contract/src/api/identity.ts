import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import type { Endpoints, Wire } from './endpoint.ts';
import { code, filled, id, instant, kobo, newPin, phone, pin, text } from './fields.ts';
import { storeKind, storeRole } from './stores.ts';

const tokens = z.object({
  accessToken: z.string(),
  refreshToken: z.string().optional().describe('Left out when it travels in the cookie.'),
});

const me = z.object({
  id,
  phone: z.string(),
  displayName: z.string().nullable(),
  role: z.enum(['customer', 'merchant', 'admin']),
  hasPin: z.boolean(),
  pinLockedUntil: instant.nullable(),
  frozenBy: z.enum(['customer', 'admin']).nullable().describe('`admin` if both have frozen it.'),
  spendingCap: z.object({ leftKobo: kobo, until: instant }).nullable().describe('Follows a PIN reset.'),
  stores: z.array(z.object({ id, name: z.string(), area: z.string(), kind: storeKind, role: storeRole })),
  switchedOff: z.array(z.string()).describe('The kinds of payment that the operator has switched off.'),
  support: z
    .object({ label: z.string(), url: z.string() })
    .describe('How to reach the operator: words to show, and a `tel:`, `mailto:` or `https:` link.'),
});
export type Me = Wire<typeof me>;

const refreshToken = z.object({
  refreshToken: z.string().max(LIMITS.tokenLength).optional().describe('A browser sends its cookie instead.'),
});

export const identityEndpoints = {
  'POST /auth/codes': {
    summary: 'Text a one-time code to a number',
    access: 'anyone',
    body: z.object({ phone }),
    answer: z.object({ resendAt: instant }),
  },
  'POST /auth/sessions': {
    summary: 'Sign in with a code, opening an account on first use',
    access: 'anyone',
    body: z.object({
      phone,
      code,
      device: text(LIMITS.nameLength).default('Unknown device'),
      cookie: z.boolean().default(false).describe('Keep the refresh token in an HttpOnly cookie.'),
    }),
    answer: tokens.extend({ me }),
  },
  'POST /auth/refresh': {
    summary: 'Trade a refresh token for a new pair of tokens',
    access: 'anyone',
    body: refreshToken,
    answer: tokens,
  },
  'POST /auth/sign-out': {
    summary: 'End the sign-in that a refresh token belongs to',
    access: 'anyone',
    body: refreshToken,
  },
  'GET /me': { summary: 'The signed-in person', access: 'customer', answer: me },
  'PATCH /me': {
    summary: 'Set the name that other people see',
    access: 'customer',
    body: z.object({ displayName: filled('a name') }),
    answer: me,
  },
  'PUT /me/pin': {
    summary: 'Set the first PIN, or change it',
    access: 'customer',
    rate: 'pinChanges',
    body: z.object({ pin: newPin, currentPin: pin.optional() }),
  },
  'POST /me/pin-reset': {
    summary:
      'Replace a forgotten PIN with a fresh code; other devices are signed out, and spending is capped',
    access: 'customer',
    body: z.object({ code, pin: newPin }),
  },
  'GET /recipients': {
    summary: 'Who a number belongs to, before sending them money or a ticket',
    access: 'customer',
    query: z.object({ phone }),
    answer: z.object({
      phone: z.string(),
      name: z.string().nullable().describe('Null while the number has no account.'),
    }),
  },
} as const satisfies Endpoints;
