import { button, DESKTOP, tap } from './support/screen.ts';
import { expect, test } from './support/test.ts';

const field = (page, name) => page.getByRole('textbox', { name });
const dialog = (page, name) => page.getByRole('dialog', { name });

test('every way out of a changed form asks first, and an unchanged one just closes', async ({
  server,
  open,
}) => {
  const page = await open(await server.user({ admin: true }), '/account', DESKTOP);
  await tap(page, /^Operations/);
  await tap(page, 'Data plans');
  await expect(button(page, 'Audit log')).toBeInViewport({ ratio: 1 });
  await tap(page, /^2 GB/);
  await tap(page, /^7 GB/);
  await field(dialog(page, '7 GB'), 'Name').fill('Half typed');
  for (const wayOut of ['Close', 'Songs', /^2 GB/, 'Add plan', /Leave the console/]) {
    await tap(page, wayOut);
    await tap(dialog(page, 'Leave without saving?'), 'Not now');
  }
  await page.evaluate('history.back()');
  await tap(dialog(page, 'Leave without saving?'), 'Not now');
  const reloading = page.waitForEvent('dialog').then((question) => question.dismiss());
  await Promise.all([reloading, page.evaluate('location.reload()')]);
  await tap(page, 'Glo');
  await expect(button(page, /^125 MB/)).toBeVisible();
  await page.setViewportSize({ width: 800, height: 1280 });
  await expect(button(page, 'Pages')).toBeVisible();
  await expect(field(page, 'Name')).toHaveValue('Half typed');
  await page.setViewportSize(DESKTOP.viewport);

  await tap(page, 'Close');
  await tap(page, 'Discard changes');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await tap(page, 'Songs');
  await tap(page, 'Add song');
  await field(page, 'Title').fill('Half typed');
  await page.evaluate('history.back()');
  await tap(page, 'Discard changes');
  await expect(button(page, /^Operations/)).toBeVisible();
});

test('on a phone, a toast shows over the open sheet', async ({ server, open }) => {
  const { id, phone } = await server.user();
  const path = `/console/admin/customers?search=${phone.slice(1)}&open=${id}`;
  const page = await open(await server.user({ admin: true }), path);
  await field(page, 'Reason').fill('Phone stolen');
  await tap(page, 'Close');
  await tap(dialog(page, 'Leave without saving?'), 'Not now');
  await tap(page, 'Freeze account');
  await expect(dialog(page, 'Customer').getByRole('status')).toHaveText('Account frozen');
  await tap(page, 'Close');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
