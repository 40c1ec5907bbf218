import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { Refusal } from './errors.ts';
import type { Scope } from './scope.ts';

const OK = { status: 'ok' };

// Probes come every few seconds, and would drown the log.
const QUIET = { logLevel: 'warn' } as const;

/** `/health` says whether to send requests here, and `/health/live` whether the process runs at all. */
export function serveHealth(http: FastifyInstance, { db, stopping }: Scope): void {
  http.get('/health/live', QUIET, () => OK);
  http.get('/health', QUIET, async () => {
    if (stopping.aborted) throw new Refusal('unavailable', 'This server is stopping.');
    await sql`select 1`.execute(db);
    return OK;
  });
}
