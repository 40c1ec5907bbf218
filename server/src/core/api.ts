import { endpoints } from '@faaji/contract/api';
import type { Access, Endpoint } from '@faaji/contract/api/endpoint';
import { APP_NAME } from '@faaji/contract/words';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import type { z } from 'zod';
import { notFound, Refusal } from '../platform/errors.ts';
import { EventStream } from '../platform/event-streams.ts';
import { describeApi } from '../platform/openapi.ts';
import { countCall } from '../platform/rates.ts';
import { readRoute, toJsonSchema, validate } from '../platform/schemas.ts';
import type { Caller, Context } from './context.ts';
import { authenticate } from './identity/sessions.ts';
import { keepAdmitted } from './notices/streams.ts';
import { requireMember } from './stores/members.ts';
import { receiveFile } from './uploads/receive.ts';

type ApiRequest = FastifyRequest<{ Params: { storeId?: string } }>;

/** Serves each endpoint of the contract with its module's handler. */
export function serveApi(http: FastifyInstance, ctx: Context): void {
  const table = Object.entries<Endpoint>(endpoints);
  http.decorateRequest('caller');

  for (const [route, endpoint] of table) if (!endpoint.file) serveEndpoint(http, ctx, route, endpoint);
  http.register((raw, _options, registered) => {
    // Whatever a file is labelled as, its bytes are left for `receiveFile`.
    raw.removeAllContentTypeParsers();
    raw.addContentTypeParser('*', (_request, _payload, done) => done(null));
    for (const [route, endpoint] of table) if (endpoint.file) serveEndpoint(raw, ctx, route, endpoint);
    registered();
  });

  let reference: object | undefined;
  http.get('/v1/openapi.json', () => (reference ??= describeApi(`${APP_NAME} API`, endpoints)));
  http.all('/v1/*', (_request, reply) => reply.callNotFound());
}

function serveEndpoint(http: FastifyInstance, ctx: Context, route: string, endpoint: Endpoint): void {
  const { method, path, params } = readRoute(route);
  const handle = ctx.modules.find((module) => route in module.handlers)?.handlers[route];
  if (!handle) throw new Error(`No module handles ${route}`);
  // The serialiser writes only the fields that the contract names, so no other column can leak.
  const schema: FastifySchema = { response: endpoint.answer && { 200: toJsonSchema(endpoint.answer) } };

  http.route({
    method,
    url: `/v1${path}`,
    schema,
    config: { takesFile: endpoint.file !== undefined },
    // A HEAD request would open an endless stream that nobody closes.
    exposeHeadRoute: endpoint.produces !== 'text/event-stream',
    // This runs before the body is read.
    async onRequest(request: ApiRequest, reply) {
      reply.header('cache-control', 'no-store');
      request.setDecorator('caller', await admit(ctx, request, endpoint.access, params));
    },
    async handler(request: ApiRequest, reply) {
      const call = {
        caller: request.getDecorator<Caller>('caller'),
        params: request.params,
        query: endpoint.query && validate(endpoint.query, withoutBlanks(request.query)),
        body: endpoint.body && validate(endpoint.body, request.body ?? {}),
        request,
        reply,
      };
      if (endpoint.rate) await countCall(ctx, endpoint.rate, call.caller.id);
      // oxlint-disable-next-line typescript/no-unsafe-type-assertion -- built from this handler's own endpoint
      const run = (file?: string) => handle(ctx, { ...call, file } as never);
      const answer = await (endpoint.file ? receiveFile(ctx, call, endpoint.file, run) : run());
      if (answer instanceof EventStream) {
        keepAdmitted(ctx, call.caller, answer, () => admit(ctx, request, endpoint.access, params));
      }
      if (!endpoint.produces) return endpoint.answer ? answer : reply.code(204).send();
      if (!reply.hasHeader('content-type')) reply.type(endpoint.produces);
      return reply.send(answer);
    },
  });
}

async function admit(
  ctx: Context,
  request: ApiRequest,
  access: Access,
  params: z.ZodObject,
): Promise<Caller | undefined> {
  const caller = access === 'anyone' ? undefined : await authenticate(ctx, request.headers.authorization);
  if (access === 'admin' && !caller?.isAdmin) throw new Refusal('forbidden', 'Only an admin can do that.');
  const named = params.safeParse(request.params);
  if (!named.success) throw notFound('address')();
  request.params = named.data;
  if (caller && (access === 'staff' || access === 'owner')) {
    await requireMember(ctx, caller.id, request.params.storeId ?? '', access);
  }
  return caller;
}

/** `?city=` means the same as no `city`. */
const withoutBlanks = (query: unknown): object =>
  Object.fromEntries(Object.entries(query ?? {}).filter(([, value]) => value !== ''));
