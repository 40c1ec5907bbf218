import { createHmac } from 'node:crypto';
import type { Context } from '../context.ts';

/** A hash that only this server can make. `purpose` keeps one made for one use from passing for another. */
export const keyedHash = (ctx: Context, purpose: string, value: string): string =>
  createHmac('sha256', ctx.settings.tokenSecret).update(`${purpose}:${value}`).digest('base64url');
