import { phone } from '@faaji/contract/api/fields';
import { DAY_MS } from '@faaji/contract/time';
import type { FastifyPluginCallback, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../src/core/context.ts';
import { sendTexts } from '../src/core/notices/texts.ts';
import { Refusal } from '../src/platform/errors.ts';
import { isLoopback } from '../src/platform/loopback.ts';
import { validate } from '../src/platform/schemas.ts';
import type { Sweeper } from '../src/platform/sweeps.ts';
import type { MovableClock } from './clock.ts';
import { type FakeGateway, switchSettings } from './gateway/fake.ts';
import { renderPanel } from './panel.ts';
import type { LoggedSms } from './sms.ts';
import { createUser, userOptions } from './users.ts';

interface Controls {
  ctx: Context;
  sweeper: Sweeper;
  gateway: FakeGateway;
  sms: LoggedSms;
  clock: MovableClock;
  refreshDemo: () => Promise<void>;
}

const clockMove = z.object({
  advanceMs: z
    .int()
    .min(0)
    .max(3650 * DAY_MS),
});

/** A web page can make the browser call localhost, and a tunnel can forward to it. Neither may use these. */
function isLocal({ socket, hostname, host, headers }: FastifyRequest): boolean {
  return (
    /^(::1|(::ffff:)?127\..*)$/.test(socket.remoteAddress ?? '') &&
    isLoopback(hostname) &&
    (headers.origin === undefined || headers.origin === `http://${host}`) &&
    !Object.keys(headers).some((name) => /^(forwarded|via|x-forwarded-.*|x-real-ip)$/.test(name))
  );
}

export const devRoutes: FastifyPluginCallback<Controls> = (
  http,
  { ctx, sweeper, gateway, sms, clock, refreshDemo },
  ready,
) => {
  http.addHook('onRequest', (request, _reply, done) =>
    done(isLocal(request) ? undefined : new Refusal('forbidden', 'The dev routes answer only this machine.')),
  );

  http.get('/dev', (_request, reply) =>
    reply.type('text/html').send(renderPanel(gateway.switches, clock.now())),
  );

  http.post('/dev/users', (request) => createUser(ctx, validate(userOptions, request.body ?? {})));

  http.get('/dev/messages', async (request) => {
    const query = validate(z.object({ phone: phone.optional() }), request.query);
    await sweeper.runNow(sendTexts.name);
    return {
      items: sms.messages.filter((message) => !query.phone || message.phone === query.phone),
      nextCursor: null,
    };
  });

  http.put('/dev/gateway', (request) =>
    Object.assign(gateway.switches, validate(switchSettings.partial(), request.body)),
  );

  http.post('/dev/clock', async (request) => {
    await clock.advance(validate(clockMove, request.body).advanceMs);
    await refreshDemo();
    await sweeper.runNow();
    return { now: clock.now() };
  });
  ready();
};
