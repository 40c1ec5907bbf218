import { join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { throwawayDatabase } from '../../server/dev/database.ts';
import { defaultSwitches } from '../../server/dev/gateway/fake.ts';
import { startDev } from '../../server/dev/start-dev.ts';
import { devControls } from '../../server/test/support/client.ts';
import { watchPolicy } from './policy.ts';
import { signedInState } from './signed-in.ts';

export { expect };

export const test = base.extend({
  /** `test.use({ demo: false })` gives a file an empty database. */
  demo: [true, { scope: 'worker', option: true }],

  /** The dev server with the built app. Each worker has its own, with its own clock. */
  server: [
    async ({ demo }, provide) => {
      const database = await throwawayDatabase();
      const server = await startDev({
        databaseUrl: database.url,
        demo,
        webDirectory: join(import.meta.dirname, '../../app/dist'),
      });
      await provide({ ...server, ...devControls(server.url), db: server.ctx.db });
      await server.stop();
      await database.drop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /** Opens the app on a new device: signed in as `user`, or signed out without one. */
  async open({ browser, server }, provide) {
    const devices = [];
    const crashes = [];
    await provide(async (user?, path = '/', options = {}) => {
      const device = await browser.newContext({
        baseURL: server.url,
        storageState: user && (await signedInState(server, await user.get('/me'))),
        ...options,
      });
      devices.push(device.on('weberror', (crash) => crashes.push(crash.error())));
      await watchPolicy(device, crashes);
      const page = await device.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(devices.map((device) => device.close()));
    await server.setGateway(defaultSwitches());
    expect(crashes).toEqual([]);
  },
});
