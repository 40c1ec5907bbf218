import { STATUS_CODES } from 'node:http';
import { LIMITS } from '@faaji/contract/limits';
import { type Problem, PROBLEM_STATUS } from '@faaji/contract/problems';
import { SECOND_MS } from '@faaji/contract/time';
import cookie from '@fastify/cookie';
import Fastify, { type FastifyBaseLogger, type FastifyError, type FastifyInstance } from 'fastify';
import { isDatabaseAway } from './database.ts';
import { notFound, Refusal } from './errors.ts';
import type { Scope } from './scope.ts';

export async function createHttp({ log, clock }: Scope): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = log;
  const http = Fastify({ loggerInstance, bodyLimit: LIMITS.bodyBytes });
  await http.register(cookie);

  // The app counts down by this clock, because a phone's own may be wrong.
  http.addHook('onSend', (_request, reply, payload, done) => {
    reply.header('server-time', clock.now().getTime());
    done(null, payload);
  });

  http.setErrorHandler<FastifyError>((error, request, reply) => {
    const { code, message, retryAfterMs } = asRefusal(error);
    const status = PROBLEM_STATUS[code];
    if (code === 'server_error') request.log.error(error);
    if (retryAfterMs) reply.header('retry-after', Math.ceil(retryAfterMs / SECOND_MS));
    const problem: Problem = {
      type: 'about:blank',
      title: STATUS_CODES[status] ?? '',
      status,
      code,
      detail: message,
    };
    return reply.code(status).type('application/problem+json').send(problem);
  });

  http.setNotFoundHandler(() => {
    throw notFound('address')();
  });
  return http;
}

function asRefusal(error: Error & { statusCode?: number }): Refusal {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return new Refusal('too_large', 'That request is too large.');
  if (error.statusCode && error.statusCode < 500) return new Refusal('invalid_request', error.message);
  if (isDatabaseAway(error))
    return new Refusal('unavailable', 'We can’t do that right now. Try again in a moment.', SECOND_MS);
  return new Refusal('server_error', 'Something went wrong on our side. Try again.');
}
