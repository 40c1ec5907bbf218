import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import proxy from '@fastify/http-proxy';
import type { FastifyPluginAsync } from 'fastify';

const APP = join(import.meta.dirname, '../../app');

/** Passes every request that the server has no route for to the bundler, with its body unread. */
export const bundlerProxy: FastifyPluginAsync<{ port: number }> = async (http, { port }) => {
  http.removeAllContentTypeParsers();
  await http.register(proxy, { upstream: `http://localhost:${port}`, websocket: true });
};

/** Starts Expo's bundler, and waits until it answers. When it or this process ends, so does the other. */
export async function startBundler(port: number): Promise<void> {
  const expo = createRequire(join(APP, 'package.json')).resolve('expo/bin/cli');
  const bundler = spawn(process.execPath, [expo, 'start', '--localhost', '--port', String(port)], {
    cwd: APP,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  process.once('exit', () => bundler.kill());
  bundler.once('exit', () => {
    console.error('\nThe app’s bundler stopped. Its message is above.\n');
    process.exit(1);
  });

  while (!(await fetch(`http://localhost:${port}/status`).catch(() => undefined))?.ok) await sleep(200);
}
