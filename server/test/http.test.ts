import { endpoints } from '@faaji/contract/api';
import { LIMITS } from '@faaji/contract/limits';
import { expect, test } from 'vitest';
import { testServer } from './support/server.ts';

const server = await testServer();
const user = await server.user();
const OVERSIZE = JSON.stringify({ displayName: 'x'.repeat(LIMITS.bodyBytes) });

function send(route, body?, headers = {}) {
  const [method, path] = route.split(' ');
  return fetch(server.url + path, {
    method,
    body,
    headers: { authorization: `Bearer ${user.accessToken}`, 'content-type': 'application/json', ...headers },
  });
}

test.each([
  ['an unknown route', 404, 'not_found', 'GET /v1/nothing'],
  ['an unknown method', 404, 'not_found', 'DELETE /v1/wallet'],
  ['a missing file', 404, 'not_found', 'GET /media/nothing.webp'],
  ['a folder of files', 404, 'not_found', 'GET /media/'],
  ['an id that is no UUID', 404, 'not_found', 'GET /v1/payments/1%00'],
  ['a malformed address', 400, 'invalid_request', 'GET /v1/payments/%E0%A4%A'],
  ['a page that is too long', 400, 'invalid_request', 'GET /v1/activity?limit=101'],
  ['a made-up cursor', 400, 'invalid_request', 'GET /v1/activity?cursor=x'],
  ['a NUL in a query', 400, 'invalid_request', 'GET /v1/stores?city=a%00'],
  ['broken JSON', 400, 'invalid_request', 'POST /v1/payments', '{"kind":'],
  ['JSON of the wrong shape', 400, 'invalid_request', 'POST /v1/payments', '[]'],
  ['a missing body', 400, 'invalid_request', 'POST /v1/payments', ''],
  [
    'a fraction of a kobo',
    400,
    'invalid_request',
    'POST /v1/payments',
    '{"kind":"fund","amountKobo":10000.5}',
  ],
  ['a prototype', 400, 'invalid_request', 'PATCH /v1/me', '{"displayName":"A","__proto__":{}}'],
  ['an oversize body', 413, 'too_large', 'PATCH /v1/me', OVERSIZE],
])('%s is a %i in RFC 9457 form', async (_name, status, code, route, body?) => {
  const response = await send(route, body);
  expect(await response.json()).toEqual({
    type: 'about:blank',
    title: response.statusText,
    status,
    code,
    detail: expect.stringMatching(/\w/),
  });
  expect(response.status).toBe(status);
  expect(response.headers.get('content-type')).toContain('application/problem+json');
});

test('a call that needs no body may still say that it is JSON', async () => {
  expect((await send('POST /v1/notices/read', '')).status).toBe(204);
});

test('the token is checked before the body is', async () => {
  const unsigned = user.accessToken.replace(/[^.]+$/, '');
  for (const authorization of ['', 'Bearer nonsense', `Bearer ${unsigned}`, `Bearer ${user.refreshToken}`]) {
    for (const body of ['{', OVERSIZE]) {
      const response = await send('POST /v1/payments', body, { authorization });
      expect([response.status, response.headers.get('www-authenticate')]).toEqual([401, 'Bearer']);
    }
  }
});

test('the OpenAPI document describes every endpoint', async () => {
  const { paths } = await server.anyone.get('/openapi.json');
  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`),
  );
  expect(described.toSorted()).toEqual(Object.keys(endpoints).toSorted());
  expect(paths['/payments/{id}/confirm'].post).toMatchObject({
    security: [{ accessToken: [] }],
    parameters: [{ name: 'id', in: 'path', required: true, schema: { format: 'uuid' } }],
    requestBody: { content: { 'application/json': { schema: { required: ['pin', 'source'] } } } },
  });
});
