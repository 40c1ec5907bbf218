import { timingSafeEqual } from 'node:crypto';
import { dirname } from 'node:path/posix';
import { addMs, MINUTE_MS } from '@faaji/contract/time';
import { Refusal } from '../../platform/errors.ts';
import type { Context } from '../context.ts';
import { keyedHash } from '../identity/keyed-hash.ts';

const PASS_LASTS_MS = 10 * MINUTE_MS;

const sign = (ctx: Context, subject: string, expiresMs: number) =>
  `${expiresMs}.${keyedHash(ctx, 'pass', `${subject}:${expiresMs}`)}`;

/** A player or an image sends no access token, so its address carries a short-lived pass to one thing. */
export function issuePass(ctx: Context, subject: string): { pass: string; expiresAt: Date } {
  const expiresAt = addMs(ctx.clock.now(), PASS_LASTS_MS);
  return { pass: sign(ctx, subject, expiresAt.getTime()), expiresAt };
}

export function requirePass(ctx: Context, subject: string, pass: string): void {
  const expiresMs = Number.parseInt(pass, 10);
  const [given, genuine] = [Buffer.from(pass), Buffer.from(sign(ctx, subject, expiresMs))];
  const isGenuine = given.length === genuine.length && timingSafeEqual(given, genuine);
  if (!isGenuine || expiresMs <= ctx.clock.now().getTime()) {
    throw new Refusal('forbidden', 'That address no longer works.');
  }
}

/** The pass is to the folder, so it serves for every width of a picture. */
export const privateUrl = (ctx: Context, file: string): string =>
  `/v1/private-media/${issuePass(ctx, dirname(file)).pass}/${file}`;

export const privateFileOf = (url: string): string => url.split('/').slice(-2).join('/');
