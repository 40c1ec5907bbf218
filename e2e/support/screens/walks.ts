import { expect } from '@playwright/test';
import { DEMO_ACCOUNTS } from '../../../server/dev/demo/accounts.ts';
import { button, tap } from '../screen.ts';
import { LONG_NAME, seasonedCustomer } from './customer.ts';
import { patternOf, ROUTES, STAFF_ROUTES, stopsFor } from './routes.ts';
import { startWalk } from './walker.ts';

async function signingIn(server, tools) {
  const phone = '0803 555 0177';
  const { page, see } = await startWalk(tools);
  await see('sign-in');
  await page.getByLabel('Phone number').fill(phone);
  await tap(page, 'Send me a code');
  await page.getByLabel('6-digit code').waitFor();
  await see('the code');
  await page.getByLabel('6-digit code').fill(await server.codeFor(phone));
  await page.getByRole('group', { name: 'PIN pad' }).waitFor();
  await see('the first PIN');
}

async function customer(server, tools) {
  const things = await seasonedCustomer(server);
  const stops = stopsFor(things);
  const { page, go, see, seeSheet } = await startWalk(tools, things.user);
  for (const route of ROUTES.filter((each) => !STAFF_ROUTES.includes(each))) {
    const { paths = [route], taps = [], sheets = [] } = stops[route] ?? {};
    for (const path of paths) {
      expect(path, 'A route with a parameter needs its paths in routes.ts').not.toContain('[');
      await go(path);
      for (const name of taps) await button(page, name).first().click();
      await see(route);
      expect(new URL(page.url()).pathname).toMatch(patternOf(route));
    }
    for (const opener of sheets) await seeSheet(opener);
  }
}

/** Follows a console's own menu, so that a new page cannot escape. */
async function walkConsole({ page, go, see, leaveBy }, place, seen = new Set()) {
  const menu = page.getByRole('navigation');
  await go(`/console/${place}/home`);
  await tap(menu, 'Pages');
  const links = menu.locator('button:not([aria-label])');
  const labels = await links.allInnerTexts();
  expect(labels.length).toBeGreaterThan(1);
  for (const [index, [label]] of labels.map((words) => words.split('\n')).entries()) {
    if (seen.has(label)) continue;
    seen.add(label);
    await leaveBy(() => links.nth(index).click());
    await see(`the console page "${label}"`);
    await tap(menu, 'Pages');
  }
}

async function merchant(server, tools) {
  const owner = await server.user({ phone: DEMO_ACCOUNTS.owner.phone });
  const { stores } = await owner.get('/me');
  // Of each kind the last wins, so those with demo sales go last.
  const busy = stores.filter(({ name }) => ['Atupa Cinema', 'Ofe Kitchen'].includes(name));
  const idByKind = Object.fromEntries([...stores, ...busy].map(({ kind, id }) => [kind, id]));
  const walk = await startWalk(tools, owner);
  const seen = new Set();
  for (const id of Object.values(idByKind)) await walkConsole(walk, id, seen);

  await walk.go(`/merchant/${idByKind.cinema}/door`);
  await button(walk.page, 'Type the code').waitFor();
  await walk.see('the door');
  await walk.seeSheet('Type the code');
}

async function admin(server, tools) {
  await walkConsole(
    await startWalk(tools, await server.user({ admin: true, displayName: LONG_NAME })),
    'admin',
  );
}

export const WALKS = {
  'a new customer': signingIn,
  'a customer': customer,
  'a merchant': merchant,
  'an admin': admin,
};
