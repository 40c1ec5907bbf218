import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { type ServerResponse, STATUS_CODES } from 'node:http';
import { constants } from 'node:zlib';
import { LIMITS } from '@faaji/contract/limits';
import { type Problem, PROBLEM_STATUS } from '@faaji/contract/problems';
import { SECOND_MS } from '@faaji/contract/time';
import compress from '@fastify/compress';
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
import { RequestLog } from './log.ts';
import type { Scope } from './scope.ts';

const STOP_GRACE_MS = 15 * SECOND_MS;

/** This much takes under a millisecond, which is less than a trip to the thread pool under load. */
const COMPRESS_IN_PLACE_BYTES = 48 * 1024;

/** Half the time of the plugin's default, for a few percent more bytes. */
const BROTLI_QUALITY = 2;

export async function createHttp(
  { log, clock, stopping }: Scope,
  trustedProxies?: string[],
): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = log;
  const http = Fastify({
    loggerInstance,
    logController: new RequestLog({ requestIdLogLabel: 'requestId' }),
    genReqId: () => randomUUID(),
    trustProxy: trustedProxies ?? false,
    bodyLimit: LIMITS.bodyBytes,
    frameworkErrors: sendProblem,
    forceCloseConnections: true,
    return503OnClosing: false,
  });
  finishAnswersOnStop(http);
  await http.register(cookie);

  // Many clients label every call as JSON, with a body or without.
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parseJson(request, body, done),
  );

  http.addHook('onSend', (_request, reply, payload, done) => {
    // The app counts down by this clock, because a phone's own may be wrong.
    reply.header('server-time', clock.now().getTime());
    reply.header('x-content-type-options', 'nosniff');
    // A proxy then has no open connection to this server when it goes.
    if (stopping.aborted) reply.header('connection', 'close');
    done(null, payload);
  });

  http.setErrorHandler(sendProblem);
  http.setNotFoundHandler(() => {
    throw notFound('address')();
  });
  return http;
}

/** Compresses the large answers of the routes that `addRoutes` adds. Event streams and media go as they are. */
export async function compressed(
  http: FastifyInstance,
  addRoutes: (http: FastifyInstance) => void,
): Promise<void> {
  await http.register(async (scoped) => {
    await scoped.register(compress, {
      encodings: ['br', 'gzip'],
      brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY } },
      globalDecompression: false,
      syncThreshold: COMPRESS_IN_PLACE_BYTES,
    });
    addRoutes(scoped);
  });
}

/** Node alone would wait a minute for any connection that a client has opened and not used. */
function finishAnswersOnStop(http: FastifyInstance): void {
  const underWay = new Set<ServerResponse>();
  http.server.on('request', (_request, response) =>
    underWay.add(response.once('close', () => underWay.delete(response))),
  );
  async function answered(): Promise<void> {
    while (underWay.size > 0)
      await Promise.allSettled([...underWay].map((response) => once(response, 'close')));
  }
  http.addHook('preClose', async () => {
    // A proxy whose connection is refused can safely take any request to another server.
    http.server.close();
    await pTimeout(answered(), { milliseconds: STOP_GRACE_MS, message: false });
  });
}

function sendProblem(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message: detail, retryAfterMs } = asRefusal(error);
  const status = PROBLEM_STATUS[code];
  if (code === 'server_error') request.log.error(error, 'A request failed');
  if (status >= 500) reply.header('request-id', request.id);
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
