import { LIMITS } from '@faaji/contract/limits';
import type { FastifyInstance } from 'fastify';
import { serveApi } from './core/api.ts';
import type { Context } from './core/context.ts';
import { kinds, modules } from './modules.ts';
import { serveApiReference } from './platform/api-reference.ts';
import { openDatabase } from './platform/database.ts';
import { openEventStreams } from './platform/event-streams.ts';
import { serveHealth } from './platform/health.ts';
import { compressed, createHttp } from './platform/http.ts';
import { openLog } from './platform/log.ts';
import { migrate } from './platform/migrate.ts';
import { shedLoad } from './platform/shedding.ts';
import { serveMedia, serveWebApp } from './platform/static.ts';
import { startSweeps, type Sweeper } from './platform/sweeps.ts';
import { openTopics } from './platform/topics.ts';
import type { Ports } from './ports.ts';
import type { Settings } from './settings.ts';

export interface Server {
  url: string;
  ctx: Context;
  /** Fails readiness and takes no more due work, while still answering requests. */
  drain: () => void;
  /** Drains, stops listening, and resolves once the requests and the due work in hand are done. */
  stop: () => Promise<void>;
}

/** An entry's own routes and data, added before the server listens. */
export type Extension = (http: FastifyInstance, ctx: Context, sweeper: Sweeper) => Promise<void>;

/** The one way to run the server. */
export async function start(settings: Settings, ports: Ports, extend?: Extension): Promise<Server> {
  await migrate(settings.databaseUrl, settings.databaseMark);

  const log = openLog(settings.logLevel);
  const db = openDatabase(settings.databaseUrl, settings.poolSize, log);
  const topics = await openTopics(settings.databaseUrl, log);
  const streams = openEventStreams();
  const stopping = new AbortController();
  const scope = { db, log, wake: topics.wake, stopping: stopping.signal };
  const ctx: Context = { ...ports, ...scope, settings, topics, streams, modules, kinds };
  const sweeps = modules.flatMap((module) => module.sweeps ?? []);
  const sweeper = startSweeps(ctx, sweeps);
  const http = await createHttp(ctx, settings.trustedProxies);

  const drain = () => stopping.abort();
  async function stop(): Promise<void> {
    drain();
    streams.close();
    await Promise.all([http.close(), sweeper.stop()]);
    await Promise.all([topics.close(), db.destroy()]);
  }

  try {
    serveHealth(http, ctx);
    await compressed(http, (api) => {
      shedLoad(api, db.waitingQueries);
      serveApi(api, ctx);
    });
    await serveApiReference(http);
    await serveMedia(http, ports.files);
    if (settings.webDirectory) await serveWebApp(http, settings.webDirectory);
    for (const { name, atStart } of sweeps) if (atStart) await sweeper.runNow(name);
    await extend?.(http, ctx, sweeper);
    const { host, port } = settings;
    return { url: await http.listen({ host, port, backlog: LIMITS.waitingConnections }), ctx, drain, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
