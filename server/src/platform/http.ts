import { once } from 'node:events';
import { type ServerResponse, STATUS_CODES } from 'node:http';
import { LIMITS } from '@faaji/contract/limits';
import { type Problem, PROBLEM_STATUS } from '@faaji/contract/problems';
import { SECOND_MS } from '@faaji/contract/time';
import cookie from '@fastify/cookie';
import Fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import pTimeout from 'p-timeout';
import { isDatabaseAway } from './database.ts';
import { notFound, Refusal } from './errors.ts';
import type { Scope } from './scope.ts';

const STOP_GRACE_MS = 15 * SECOND_MS;

export async function createHttp({ log, clock }: Scope): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = log;
  const http = Fastify({
    loggerInstance,
    bodyLimit: LIMITS.bodyBytes,
    frameworkErrors: sendProblem,
    forceCloseConnections: true,
  });
  finishAnswersOnStop(http);
  await http.register(cookie);

  // Many clients label every call as JSON, with a body or without.
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parseJson(request, body, done),
  );

  // The app counts down by this clock, because a phone's own may be wrong.
  http.addHook('onSend', (_request, reply, payload, done) => {
    reply.header('server-time', clock.now().getTime());
    done(null, payload);
  });

  http.setErrorHandler(sendProblem);
  http.setNotFoundHandler(() => {
    throw notFound('address')();
  });
  return http;
}

/** Node alone would wait a minute for any connection that a client has opened and not used. */
function finishAnswersOnStop(http: FastifyInstance): void {
  const underWay = new Set<ServerResponse>();
  http.server.on('request', (_request, response) =>
    underWay.add(response.once('close', () => underWay.delete(response))),
  );
  http.addHook('preClose', async () => {
    const answers = [...underWay].map((response) => once(response, 'close'));
    await pTimeout(Promise.allSettled(answers), { milliseconds: STOP_GRACE_MS, message: false });
  });
}

function sendProblem(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message: detail, retryAfterMs } = asRefusal(error);
  const status = PROBLEM_STATUS[code];
  if (code === 'server_error') request.log.error(error);
  if (code === 'signed_out') reply.header('www-authenticate', 'Bearer');
  if (retryAfterMs) reply.header('retry-after', Math.ceil(retryAfterMs / SECOND_MS));
  const problem: Problem = { type: 'about:blank', title: STATUS_CODES[status] ?? '', status, code, detail };
  reply.code(status).type('application/problem+json').send(problem);
}

function asRefusal(error: Error & { statusCode?: number }): Refusal {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return new Refusal('too_large', 'That request is too large.');
  if (error.statusCode && error.statusCode < 500) return new Refusal('invalid_request', error.message);
  if (isDatabaseAway(error))
    return new Refusal('unavailable', 'We can’t do that right now. Try again in a moment.', SECOND_MS);
  return new Refusal('server_error', 'Something went wrong on our side. Try again.');
}
