import { type FastifyReply, type FastifyRequest, LogController } from 'fastify';
import pg from 'pg';
import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';

const MAX_CAUSES = 3;

/** PostgreSQL's "data exception" messages quote the value that was refused. */
const messageOf = (error: Error) =>
  error instanceof pg.DatabaseError && error.code?.startsWith('22')
    ? error.message.replace(/".*"/s, '"…"')
    : error.message;

/** Keeps a few known fields. Libraries hang whole rows, recipients and requests with their keys on the others. */
function describeError(error: unknown, causesLeft = MAX_CAUSES): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    message: messageOf(error),
    code: 'code' in error ? String(error.code) : undefined,
    stack: error.stack?.match(/(?<=^ +)at .*/gm)?.join('\n'),
    cause: error.cause && causesLeft > 0 ? describeError(error.cause, causesLeft - 1) : undefined,
  };
}

export const openLog = (level: LevelWithSilent, destination?: DestinationStream): Logger =>
  pino({ level, serializers: { err: (error) => describeError(error) } }, destination);

/** One line for each answer. It names the route and never the address, which can hold a pass or a phone number. */
export class RequestLog extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const { method, ip, routeOptions } = request;
    const answer = {
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
      err: error ?? undefined,
    };
    reply.log.info({ method, route: routeOptions.url, ip, ...answer }, 'Answered');
  }

  override headersAlreadySent(error: Error, _request: FastifyRequest, reply: FastifyReply): void {
    reply.log.warn(error, 'An answer had already been sent');
  }
}
