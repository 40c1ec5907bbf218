import { DEMO_ACCOUNTS } from '../../server/dev/demo/accounts.ts';
import { tap, text } from '../support/screen.ts';
import { test } from '../support/test.ts';
import { saveSheet, shoot } from './sheet.ts';

const DESK = { viewport: { width: 1360, height: 860 }, deviceScaleFactor: 1.25 };

test('an admin reviews a flag', async ({ server, open }) => {
  const page = await open(await server.user(DEMO_ACCOUNTS.admin), '/console/admin/flags', DESK);
  await tap(page, /Pending too long/);
  await text(page, 'Money timeline').waitFor();
  await saveSheet('admin', [await shoot(page)]);
});

test('an owner sees a cinema’s day', async ({ server, open }) => {
  const page = await open(await server.user(DEMO_ACCOUNTS.owner), '/account', DESK);
  await tap(page, /^Atupa Cinema/);
  await text(page, 'Harbour Lights').waitFor();
  await saveSheet('merchant', [await shoot(page)]);
});
