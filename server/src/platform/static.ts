import { basename, join } from 'node:path';
import type { Readable } from 'node:stream';
import send from '@fastify/send';
import serveStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Files } from '../ports.ts';
import { notFound } from './errors.ts';
import { PAGE_HEADERS } from './page-headers.ts';

/** The bundler puts a hash of a file's content in its name. */
const HASHED_NAME = /[.-][\da-f]{32}[.@]/;

export async function serveMedia(http: FastifyInstance, files: Files): Promise<void> {
  // A stored file never changes: new content gets a new name.
  await http.register(serveStatic, {
    root: join(files.directory, 'public'),
    prefix: '/media/',
    immutable: true,
    maxAge: '1y',
    decorateReply: false,
  });
}

/** A stored file, or the range of it that was asked for, with the reply's status and headers set to match. */
export async function streamFile(files: Files, key: string, reply: FastifyReply): Promise<Readable> {
  const options = { root: files.directory, index: false, cacheControl: false };
  const { type, statusCode, headers, stream } = await send(reply.request.raw, key, options);
  if (type === 'directory' || statusCode === 404) throw notFound('file')();
  reply.code(statusCode).headers(headers);
  return stream;
}

function cachingOf(path: string): string {
  if (HASHED_NAME.test(basename(path))) return 'public, max-age=31536000, immutable';
  return path.endsWith('.woff2') ? 'public, max-age=604800' : 'no-cache';
}

export async function serveWebApp(http: FastifyInstance, directory: string): Promise<void> {
  await http.register(serveStatic, {
    root: directory,
    wildcard: false,
    preCompressed: true,
    globIgnore: ['**/*.{br,gz}'],
    cacheControl: false,
    setHeaders(response, path) {
      const headers = {
        'cache-control': cachingOf(path),
        vary: 'accept-encoding',
        ...(basename(path).includes('.html') && PAGE_HEADERS),
      };
      for (const [name, value] of Object.entries(headers)) response.setHeader(name, value);
    },
  });
  // The app routes in the browser, so every page is the same document.
  http.get('/*', (request, reply) =>
    request.headers.accept?.includes('text/html') ? reply.sendFile('index.html') : reply.callNotFound(),
  );
}
