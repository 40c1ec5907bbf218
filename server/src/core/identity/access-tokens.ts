import { LIMITS } from '@faaji/contract/limits';
import { MINUTE_MS, SECOND_MS } from '@faaji/contract/time';
import { createSigner, createVerifier } from 'fast-jwt';
import { FifoMap } from 'toad-cache';
import { z } from 'zod';
import type { Context } from '../context.ts';

const ACCESS_LIFETIME_MS = 15 * MINUTE_MS;

const claims = z.object({ sid: z.string(), exp: z.number() });
type Claims = z.output<typeof claims>;

export function signAccessToken(ctx: Context, session: { id: string; userId: string }): string {
  const sign = createSigner({
    key: ctx.settings.tokenSecret,
    algorithm: 'HS256',
    expiresIn: ACCESS_LIFETIME_MS,
    clockTimestamp: ctx.clock.now().getTime(),
  });
  return sign({ sub: session.userId, sid: session.id });
}

/** A phone sends one token for its whole life, so a good signature is checked only once. */
function openVerifier(key: string): (token: string) => Claims | undefined {
  const verify = createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true });
  const genuine = new FifoMap<Claims>(LIMITS.openStreams);
  return (token) => {
    try {
      if (!genuine.get(token)) genuine.set(token, claims.parse(verify(token)));
      return genuine.get(token);
    } catch {
      return undefined;
    }
  };
}

const verifiers = new Map<string, ReturnType<typeof openVerifier>>();

/** The sign-in that a token stands for, unless it is forged or has expired. */
export function sessionIdOf(
  { settings: { tokenSecret }, clock }: Context,
  token: string,
): string | undefined {
  const verify = verifiers.get(tokenSecret) ?? openVerifier(tokenSecret);
  verifiers.set(tokenSecret, verify);
  const found = verify(token);
  return found && found.exp * SECOND_MS > clock.now().getTime() ? found.sid : undefined;
}
