import { naira } from '@faaji/contract/money';
import { newStoreCode } from '../server/src/core/stores/codes.ts';
import { giveCamera } from './support/camera.ts';
import { outcome, pay } from './support/pay.ts';
import { tap, text } from './support/screen.ts';
import { expect, test } from './support/test.ts';

const photographPoster = (page) => page.getByRole('img', { name: 'Store QR code' }).screenshot();

test('acceptance 9: a ₦2,000 bill at a 10% store debits ₦1,800, and the cashier sees it land', async ({
  server,
  open,
}) => {
  const user = await server.user({ balanceKobo: naira(5000), displayName: 'Ọlábísí Dada' });
  const store = await user.get('/instore/store?code=MART24');
  const cashier = await server.user({ staffOf: store.id });
  const till = await open(cashier, `/console/${store.id}/poster`);
  const poster = await photographPoster(till);
  await till.goto(`/console/${store.id}/till`);
  await till.getByLabel('Search payments').waitFor();

  const page = await open(user, '/', { permissions: ['camera'] });
  const camera = await giveCamera(page);
  await text(page, 'Pay in store').click();
  await camera.show(poster);
  await page.getByLabel('Bill amount').fill('2,000');
  await expect(page.getByRole('heading', { name: store.name })).toBeVisible();
  await expect(page.getByRole('group', { name: 'What you pay' })).toHaveText(
    'You save 10%₦200.00You pay₦1,800.00',
  );
  await tap(page, 'Continue to checkout');
  await pay(page, user.pin, '₦1,800.00');

  await expect(outcome(page, 'Successful')).toBeVisible();
  expect(await user.balance()).toBe(naira(3200));
  await expect(text(till, 'Ọlábísí Dada')).toBeVisible();
  await expect(text(till, '₦1,800.00')).toBeVisible();
});

test('a printed poster keeps its name as text, and works typed or from a photo with no camera', async ({
  server,
  open,
}) => {
  const [name, code] = ['<b>Tobi</b> & Sons', newStoreCode()];
  const store = await server.db
    .insertInto('stores')
    .values({ kind: 'retail', name, city: 'Lagos', area: 'Yaba', discountPct: 20, code })
    .returning('id')
    .executeTakeFirstOrThrow();
  const till = await open(await server.user({ staffOf: store.id }), `/console/${store.id}/till`);
  await tap(till, 'Get the poster');
  await tap(till, 'Print poster');
  const paper = await till.context().newPage();
  await paper.setContent(await till.locator('iframe').getAttribute('srcdoc'));
  await expect(paper.getByRole('heading')).toHaveText([/save 20%/, `${name}, Yaba`]);
  const photo = {
    name: 'poster.png',
    mimeType: 'image/png',
    buffer: await paper.screenshot({ fullPage: true }),
  };

  const page = await open(await server.user(), '/instore');
  await page.getByLabel('store code').fill('000 000');
  await tap(page, 'Find store');
  await tap(page, 'Try another code');
  await page.getByLabel('store code').fill(code.toLowerCase());
  await tap(page, 'Find store');
  await page.getByLabel('Bill amount').fill('0.01');
  await tap(page, 'Continue to checkout');
  await expect(text(page, 'there is nothing to pay')).toBeVisible();

  await tap(page, 'Back');
  const choosing = page.waitForEvent('filechooser');
  await tap(page, 'Scan a photo');
  await (await choosing).setFiles(photo);
  await expect(page.getByRole('heading', { name })).toBeVisible();
});
