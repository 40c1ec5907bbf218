import { SECOND_MS } from '@faaji/contract/time';
import Fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, register } from 'prom-client';
import type { Context } from '../core/context.ts';
import { SetupError } from '../platform/errors.ts';
import type { Sweeper } from '../platform/sweeps.ts';
import type { Gateway } from '../ports.ts';
import { makeCall, relay } from './gateway-module.ts';
import { watchPayments } from './payment-metrics.ts';

/** The same gateway, with every call timed. */
export function timed(gateway: Gateway): Gateway {
  const durations = new Histogram({
    name: 'faaji_gateway_call_seconds',
    help: 'How long the provider took to answer, or to fail.',
    labelNames: ['method', 'result'],
    buckets: [0.1, 0.25, 0.5, 1, 2, 4, 8, 12, 30],
  });
  return relay(async (call) => {
    const end = durations.startTimer({ method: call.method });
    try {
      const answer = await makeCall(gateway, call);
      end({ result: 'answered' });
      return answer;
    } catch (error) {
      end({ result: 'threw' });
      throw error;
    }
  });
}

function watchRequests(http: FastifyInstance): void {
  const durations = new Histogram({
    name: 'faaji_request_seconds',
    help: 'How long the API took to answer.',
    labelNames: ['route', 'status'],
    buckets: [0.025, 0.1, 0.5, 2, 15],
  });
  http.addHook('onResponse', ({ method, routeOptions: { url } }, reply, done) => {
    if (url?.startsWith('/v1/')) {
      durations.observe(
        { route: `${method} ${url}`, status: reply.statusCode },
        reply.elapsedTime / SECOND_MS,
      );
    }
    done();
  });
}

const watchSweeps = (sweeper: Sweeper) =>
  new Gauge({
    name: 'faaji_sweep_lag_seconds',
    help: 'How long past its turn a sweep is on this process.',
    labelNames: ['sweep'],
    collect() {
      for (const { name, lagMs } of sweeper.lags()) this.set({ sweep: name }, lagMs / SECOND_MS);
    },
  });

/** Serves `/metrics` for as long as the server runs, on a port that the public never reaches. */
export const metricsAt =
  (host: string, port: number) =>
  async (http: FastifyInstance, ctx: Context, sweeper: Sweeper): Promise<void> => {
    collectDefaultMetrics();
    watchRequests(http);
    watchSweeps(sweeper);
    watchPayments(ctx);

    const metrics = Fastify({ forceCloseConnections: true });
    metrics.get('/metrics', async (_request, reply) =>
      reply.type(register.contentType).send(await register.metrics()),
    );
    http.addHook('onClose', () => metrics.close());
    await metrics.listen({ host, port }).catch((error: Error) => {
      throw new SetupError(
        `Metrics cannot be served (${error.message}). Correct METRICS_PORT or METRICS_HOST.`,
      );
    });
  };
