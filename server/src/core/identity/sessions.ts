import { randomBytes } from 'node:crypto';
import { addMs, DAY_MS } from '@faaji/contract/time';
import { anyOf, batched } from '../../platform/batches.ts';
import { Refusal } from '../../platform/errors.ts';
import { clearing } from '../../platform/sweeps.ts';
import type { Caller, Context } from '../context.ts';
import { sessionIdOf, signAccessToken } from './access-tokens.ts';
import { keyedHash } from './keyed-hash.ts';

export const SESSION_IDLE_MS = 90 * DAY_MS;

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

/** Woken when someone loses a sign-in or a right. Each of their streams is then admitted again, or ended. */
export const accessTopic = (userId: string): string => `access:${userId}`;

const signedOut = () => new Refusal('signed_out', 'Sign in to continue.');

// A refresh token is `family.link`. The family names the sign-in for good; the link changes at each refresh.
const familyOf = (refreshToken: string) => refreshToken.split('.', 1).join('');
const familyHash = (ctx: Context, refreshToken: string) => keyedHash(ctx, 'family', familyOf(refreshToken));
const tokenHash = (ctx: Context, refreshToken: string) => keyedHash(ctx, 'refresh', refreshToken);

const findCallers = batched(
  (ctx, sessionIds) =>
    ctx.db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['users.id', 'phone', 'displayName', 'isAdmin', 'sessions.id as sessionId'])
      .where('sessions.id', '=', anyOf(sessionIds)),
  (caller, sessionId) => caller.sessionId === sessionId,
);

/** Reads the sign-in's row on every call, so that signing out or a change of role acts at once. */
export async function authenticate(ctx: Context, authorization = ''): Promise<Caller> {
  const sessionId = sessionIdOf(ctx, authorization.replace(/^Bearer /i, ''));
  if (!sessionId) throw signedOut();
  const [caller] = await findCallers(ctx, sessionId);
  if (!caller) throw signedOut();
  return caller;
}

export async function openSession(ctx: Context, userId: string, device: string): Promise<Tokens> {
  const now = ctx.clock.now();
  const refreshToken = [randomBytes(16), randomBytes(32)]
    .map((bytes) => bytes.toString('base64url'))
    .join('.');
  const session = await ctx.db
    .insertInto('sessions')
    .values({
      userId,
      device,
      familyHash: familyHash(ctx, refreshToken),
      tokenHash: tokenHash(ctx, refreshToken),
      createdAt: now,
      refreshedAt: now,
    })
    .returning(['id', 'userId'])
    .executeTakeFirstOrThrow();
  return { accessToken: signAccessToken(ctx, session), refreshToken };
}

/**
 * Each token's successor is derived from it, so a retry or a second tab gets the same one.
 * Any older token of the family has been copied, and ends the sign-in.
 */
export async function refreshSession(ctx: Context, presented: string): Promise<Tokens> {
  const now = ctx.clock.now();
  const refreshToken = `${familyOf(presented)}.${keyedHash(ctx, 'successor', presented)}`;
  const session = await ctx.db
    .updateTable('sessions')
    .set({ tokenHash: tokenHash(ctx, refreshToken), refreshedAt: now })
    .where('familyHash', '=', familyHash(ctx, presented))
    .where('tokenHash', 'in', [tokenHash(ctx, presented), tokenHash(ctx, refreshToken)])
    .where('refreshedAt', '>', addMs(now, -SESSION_IDLE_MS))
    .returning(['id', 'userId'])
    .executeTakeFirst();
  if (session) return { accessToken: signAccessToken(ctx, session), refreshToken };

  await endSession(ctx, presented);
  throw signedOut();
}

export async function endSession(ctx: Context, refreshToken: string): Promise<void> {
  const ended = await ctx.db
    .deleteFrom('sessions')
    .where('familyHash', '=', familyHash(ctx, refreshToken))
    .returning('userId')
    .executeTakeFirst();
  if (ended) ctx.wake(accessTopic(ended.userId));
}

export async function endOtherSessions(ctx: Context, { id, sessionId }: Caller): Promise<void> {
  await ctx.db.deleteFrom('sessions').where('userId', '=', id).where('id', '<>', sessionId).execute();
  ctx.wake(accessTopic(id));
}

export const clearSessions = clearing('sessions', 'refreshedAt', SESSION_IDLE_MS);
