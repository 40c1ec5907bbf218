import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { PAGE_HEADERS } from './page-headers.ts';

const HOME = '/v1/docs';
const [SCRIPT, STYLES] = ['/swagger-ui-bundle.js', '/swagger-ui.css'];

const PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>API reference</title>
<link rel="icon" href="data:,">
<link rel="stylesheet" href="${HOME}${STYLES}">
<div id="reference"></div>
<script src="${HOME}${SCRIPT}"></script>
<script src="${HOME}/start.js"></script>
</html>`;

/** A file of its own, because the content policy allows no inline script. */
const START = `SwaggerUIBundle({ url: '/v1/openapi.json', dom_id: '#reference', deepLinking: true, filter: true });`;

/** Shows the OpenAPI document in Swagger UI, with every file coming from this server. */
export async function serveApiReference(http: FastifyInstance): Promise<void> {
  await http.register(serveStatic, {
    // The package is found but not imported, which would run the whole of Swagger UI at every start.
    root: dirname(createRequire(import.meta.url).resolve('swagger-ui-dist')),
    prefix: `${HOME}/`,
    allowedPath: (path) => path === SCRIPT || path === STYLES,
    decorateReply: false,
  });
  for (const path of [HOME, `${HOME}/`])
    http.get(path, (_request, reply) => reply.headers(PAGE_HEADERS).type('text/html').send(PAGE));
  http.get(`${HOME}/start.js`, (_request, reply) => reply.type('text/javascript').send(START));
}
