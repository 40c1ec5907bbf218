import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import proxy from '@fastify/http-proxy';
import type { FastifyPluginAsync } from 'fastify';
import { SetupError } from '../src/platform/errors.ts';

const APP = join(import.meta.dirname, '../../app');

/** Passes every request that the server has no route for to the bundler, with its body unread. */
export const bundlerProxy: FastifyPluginAsync<{ port: number }> = async (http, { port }) => {
  http.removeAllContentTypeParsers();
  await http.register(proxy, { upstream: `http://localhost:${port}`, websocket: true });
};

/** Starts Expo's bundler, which ends when this process does, and waits until it answers. */
export async function startBundler(port: number): Promise<void> {
  const expo = createRequire(join(APP, 'package.json')).resolve('expo/bin/cli');
  const bundler = spawn(process.execPath, [expo, 'start', '--port', String(port)], {
    cwd: APP,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  process.once('exit', () => bundler.kill());

  while (!(await fetch(`http://localhost:${port}/status`).catch(() => undefined))?.ok) {
    if (bundler.exitCode !== null) throw new SetupError('The app’s bundler stopped. Its message is above.');
    await sleep(200);
  }
}
