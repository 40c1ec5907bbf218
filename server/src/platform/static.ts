import { join } from 'node:path';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Files } from '../ports.ts';

export async function serveMedia(http: FastifyInstance, files: Files): Promise<void> {
  // A stored file never changes: new content gets a new name.
  await http.register(serveStatic, {
    root: join(files.directory, 'public'),
    prefix: '/media/',
    immutable: true,
    maxAge: '1y',
  });
}

export async function serveWebApp(http: FastifyInstance, directory: string): Promise<void> {
  await http.register(serveStatic, { root: directory, wildcard: false, decorateReply: false });
  // The app routes in the browser, so every page is the same document.
  http.get('/*', (request, reply) =>
    request.headers.accept?.includes('text/html')
      ? reply.sendFile('index.html', directory)
      : reply.callNotFound(),
  );
}
