import type { identityEndpoints } from '@faaji/contract/api/identity';
import { SECOND_MS } from '@faaji/contract/time';
import type { FastifyReply } from 'fastify';
import { isLoopback } from '../../platform/loopback.ts';
import { clearRateCounts, countCall } from '../../platform/rates.ts';
import { transact } from '../../platform/scope.ts';
import type { Context, Handlers, Module } from '../context.ts';
import { clearCodes, sendCode, spendCode } from './codes.ts';
import { personal } from './personal.ts';
import { resetPin, setPin } from './pins.ts';
import {
  clearSessions,
  endSession,
  openSession,
  refreshSession,
  SESSION_IDLE_MS,
  type Tokens,
} from './sessions.ts';
import { describeUser, ensureUser, findRecipient, updateOpenAccount } from './users.ts';

const COOKIE = 'refreshToken';

function cookieOptions({ settings }: Context, { request }: FastifyReply) {
  const secure = (settings.httpsOnly && !isLoopback(request.hostname)) || 'auto';
  return { path: '/v1/auth', httpOnly: true, sameSite: 'strict', secure } as const;
}

/** Puts the refresh token where a page's scripts cannot read it. */
function inCookie(
  ctx: Context,
  reply: FastifyReply,
  { accessToken, refreshToken }: Tokens,
): { accessToken: string } {
  reply.setCookie(COOKIE, refreshToken, {
    ...cookieOptions(ctx, reply),
    maxAge: SESSION_IDLE_MS / SECOND_MS,
  });
  return { accessToken };
}

const handlers: Handlers<typeof identityEndpoints> = {
  'POST /auth/codes': (ctx, { body, request }) => sendCode(ctx, body.phone, request.ip),

  'POST /auth/sessions': async (ctx, { body, reply }) => {
    await spendCode(ctx, body.phone, body.code);
    // One transaction, so that the account cannot close between the two.
    const { userId, tokens } = await transact(ctx, async (tx) => {
      const id = await ensureUser(tx, body.phone);
      return { userId: id, tokens: await openSession(tx, id, body.device) };
    });
    return { ...(body.cookie ? inCookie(ctx, reply, tokens) : tokens), me: await describeUser(ctx, userId) };
  },

  'POST /auth/refresh': async (ctx, { body, request, reply }) =>
    body.refreshToken
      ? refreshSession(ctx, body.refreshToken)
      : inCookie(ctx, reply, await refreshSession(ctx, request.cookies[COOKIE] ?? '')),

  'POST /auth/sign-out': async (ctx, { body, request, reply }) => {
    await endSession(ctx, body.refreshToken ?? request.cookies[COOKIE] ?? '');
    reply.clearCookie(COOKIE, cookieOptions(ctx, reply));
  },

  'GET /me': (ctx, { caller }) => describeUser(ctx, caller.id),

  'PATCH /me': async (ctx, { caller, body }) => {
    await updateOpenAccount(ctx, caller.id).set(body).execute();
    return describeUser(ctx, caller.id);
  },

  'PUT /me/pin': (ctx, { caller, body }) => setPin(ctx, caller.id, body.pin, body.currentPin),

  'POST /me/pin-reset': (ctx, { caller, body }) => resetPin(ctx, caller, body.code, body.pin),

  'GET /recipients': async (ctx, { caller, query: { phone } }) => {
    await countCall(ctx, 'recipientLookUps', caller.id);
    return { phone, name: (await findRecipient(ctx, phone))?.name ?? null };
  },
};

export const identity: Module = { handlers, personal, sweeps: [clearCodes, clearSessions, clearRateCounts] };
