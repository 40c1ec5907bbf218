import { addMs, DAY_MS, lagosDate, MINUTE_MS } from '@faaji/contract/time';
import { demoFile } from '../server/dev/demo/media.ts';
import { button, DESKTOP, tap, text } from './support/screen.ts';
import { expect, test } from './support/test.ts';

const STREAM = '**/songs/*/stream/**';

const miniPlayer = (page) => page.getByRole('region', { name: 'Mini-player' });

/** How many seconds into its song the browser is, or 0 while it is silent. */
const heard = (page) =>
  expect.poll(() =>
    page.locator('video').evaluateAll(([sound]) => (sound && !sound.paused ? sound.currentTime : 0)),
  );

async function choose(page, name, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, name)]);
  await chooser.setFiles(demoFile(file));
}

test('a song loads on a tap, seeks, follows across screens, and stops offline and on sign-out', async ({
  open,
  server,
}) => {
  const page = await open(await server.user(), '/', { hasTouch: true });
  const streamed = [];
  page.on('request', (request) => request.resourceType() === 'media' && streamed.push(request));
  await tap(page, 'Music');
  await expect(text(page, 'Written on the bridge')).toBeVisible();
  await expect(text(page, 'Up NEPA')).toBeHidden();
  expect(streamed).toEqual([]);

  await tap(page, /^Play Third Mainland/);
  await heard(page).toBeGreaterThan(0);
  await tap(miniPlayer(page), 'Pause');
  await tap(miniPlayer(page), /Third Mainland/);
  const position = page.getByRole('slider', { name: 'Position in the song' });
  await position.press('Home');
  await position.press('ArrowRight');
  await expect(position).toHaveAttribute('aria-valuetext', /^0:05 of/);
  await position.tap();
  const share = () => page.locator('video').evaluate((sound) => sound.currentTime / sound.duration);
  await expect.poll(share).toBeCloseTo(0.5, 1);

  await tap(page, 'Next song');
  await expect(page.getByRole('heading', { name: 'Owambe Season' })).toBeVisible();
  await heard(page).toBeGreaterThan(0);
  await position.press('End');
  await expect(page.getByRole('heading', { name: 'Slow Traffic' })).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'Back');
  await heard(page).toBeGreaterThan(0);

  await page.route(/\/(v1|health)/, (route) => route.abort());
  await tap(page, 'Movies');
  await expect(miniPlayer(page)).toContainText('Reconnect to listen.');
  await heard(page).toBe(0);
  await page.unrouteAll();
  await tap(miniPlayer(page), 'Play');
  await heard(page).toBeGreaterThan(0);

  await tap(page, 'Back');
  await tap(page, 'Account');
  await tap(page, 'Sign out');
  await tap(page, 'Yes, sign out');
  await expect(page.locator('video')).toHaveCount(0);
});

test('a song whose address has expired carries on from where it was asked to', async ({ open, server }) => {
  const page = await open(await server.user(), '/music');
  const held = new Promise((resolve) => void page.route(STREAM, resolve, { times: 1 }));
  await tap(page, /^Play Third Mainland/);
  await tap(miniPlayer(page), 'Pause');
  await tap(miniPlayer(page), /Third Mainland/);
  await page.getByRole('slider').press('ArrowRight');

  const firstRange = await held;
  await server.advance(11 * MINUTE_MS);
  const [refused] = await Promise.all([page.waitForResponse(STREAM), firstRange.continue()]);
  expect(refused.status()).toBe(403);
  await expect(page.locator('video')).toHaveJSProperty('currentTime', 5);
  await tap(page, 'Play');
  await heard(page).toBeGreaterThan(5);

  await page.route(STREAM, (route) => route.abort());
  await tap(page, 'Next song');
  await expect(text(page, 'That didn’t load.')).toBeVisible();
  await page.unrouteAll();
  await tap(page, 'Play');
  await heard(page).toBeGreaterThan(0);
});

test('an admin uploads, schedules, releases and withdraws a song', async ({ open, server }) => {
  const [admin, customer] = [await server.user({ admin: true }), await server.user()];
  const titles = async () => (await customer.get('/songs')).items.map(({ title }) => title);
  const dayFromNow = (days) => lagosDate(addMs(server.clock.now(), days * DAY_MS));
  const page = await open(admin, '/console/admin/songs', DESKTOP);
  const row = button(page, /^Okada Blues/);

  await tap(page, 'Add song');
  await choose(page, 'Upload recording', 'songs/up-nepa.webp');
  await expect(page.getByRole('alert')).toContainText('Choose an MP3 or M4A recording');

  await page.route('**/uploads/audio', () => undefined);
  await choose(page, 'Upload recording', 'songs/up-nepa.m4a');
  await expect(page.getByRole('progressbar', { name: 'Recording upload' })).toBeVisible();
  await expect(button(page, 'Save song')).toBeDisabled();
  await tap(page, 'Cancel recording');
  await page.unrouteAll();
  await choose(page, 'Upload recording', 'songs/up-nepa.m4a');
  await tap(page, 'Play recording');
  await heard(page).toBeGreaterThan(0);
  await page.keyboard.press('Escape');
  await choose(page, 'Upload cover', 'songs/up-nepa.webp');
  await expect(page.getByRole('img', { name: 'Cover', exact: true })).toHaveJSProperty('naturalWidth', 160);

  await page.getByLabel('Title').fill('Okada Blues');
  await page.getByLabel('Artist').fill('The Canopy Band');
  await page.getByLabel('Release date').fill(dayFromNow(3));
  await page.getByLabel('Reason').fill('Agreed with the label');
  await tap(page, 'Save song');
  await expect(row).toContainText('Scheduled');
  expect(await titles()).not.toContain('Okada Blues');

  await row.click();
  await page.getByLabel('Release date').fill(dayFromNow(-1));
  await page.getByLabel('Reason').fill('Brought forward');
  await tap(page, 'Save song');
  await expect(row).toContainText('Released');
  expect(await titles()).toContain('Okada Blues');

  await row.click();
  await tap(page, 'Withdraw song');
  await expect(page.getByRole('alert')).toContainText(/reason/);
  await page.getByLabel('Reason').fill('A sample is not cleared');
  await tap(page, 'Withdraw song');
  await expect(row).toContainText('Withdrawn');
  expect(await titles()).not.toContain('Okada Blues');
});
