import { expect } from '@playwright/test';
import { tap, text } from '../screen.ts';
import { redrawn, SMALL_PHONE } from './inspect.ts';

/** Opens the app on a small phone, to go from screen to screen. `look(page, name)` is called at each. */
export async function startWalk({ open, look }, user?) {
  const page = await open(user, 'about:blank', { viewport: SMALL_PHONE });
  const loading = new Set();
  page.on('request', (request) => {
    if (request.resourceType() !== 'media' && !request.url().includes('/stream')) loading.add(request);
  });
  page.on('requestfinished', (request) => loading.delete(request));
  page.on('requestfailed', (request) => loading.delete(request));
  const errors = [];
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  // Not plain `/`, because `go` must lead to an address other than the current one.
  await page.goto('/?start');

  async function see(name) {
    await expect(async () => {
      await page.waitForFunction(
        () => document.querySelector('h1') && !document.querySelector('[aria-label=Loading]'),
      );
      await redrawn(page);
      expect(loading.size).toBe(0);
    }).toPass({ intervals: [10], timeout: 20_000 });
    await expect.soft(text(page, /That didn’t load|^Nothing here$|You don’t work here/), name).toBeHidden();
    await look(page, name);
    expect.soft(errors.splice(0), `console errors on ${name}`).toEqual([]);
  }

  async function leaveBy(step) {
    const left = await page.locator('main').first().elementHandle();
    await step();
    await page.waitForFunction((screen) => !screen.isConnected, left);
  }

  return {
    page,
    see,
    leaveBy,

    /** Goes as the browser's Forward button does, which spares starting the app again. */
    go: (path) =>
      leaveBy(() =>
        page.evaluate((address) => {
          history.pushState(null, '', address);
          dispatchEvent(new PopStateEvent('popstate'));
        }, path),
      ),

    seeSheet: async (opener) => {
      await page.getByRole('button', { name: opener }).first().click();
      const sheet = page.getByRole('dialog');
      await see(`the sheet "${await sheet.getAttribute('aria-label')}"`);
      await tap(sheet, 'Close');
    },
  };
}
