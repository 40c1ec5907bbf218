import { readFile } from 'node:fs/promises';
import { naira } from '@faaji/contract/money';
import { balanceCard, outcome, pay } from './support/pay.ts';
import { button, openTab, signUp, tap, text } from './support/screen.ts';
import { expect, test } from './support/test.ts';

test('money is sent to a friend, sent again, and shows in the chart and the statement', async ({
  open,
  server,
}) => {
  const ada = await server.user({ balanceKobo: naira(5000), displayName: 'Ada' });
  const bisi = await server.user({ displayName: 'Ọlábísí' });
  const page = await open(ada, '/send');

  await page.getByLabel('Phone number').fill(ada.phone);
  await page.getByLabel('Amount').fill('200,001');
  await tap(page, 'Continue to checkout');
  await expect(text(page, 'That is your own number.')).toBeVisible();
  await expect(text(page, 'You can send up to ₦200,000.00 a day.')).toBeVisible();

  await page.getByLabel('Phone number').fill(bisi.phone);
  await expect(text(page, 'Ọlábísí')).toBeVisible();
  await page.getByLabel('Amount').fill('1,500');
  await page.getByLabel('Note').fill('Suya');
  await tap(page, 'Continue to checkout');
  await pay(page, ada.pin, '₦1,500.00');
  await tap(page, 'Send again');
  await pay(page, ada.pin, '₦1,500.00');
  await tap(page, 'Done');
  await expect(balanceCard(page)).toContainText('₦2,000.00');

  await openTab(page, 'Activity');
  await tap(page, 'Statement');
  await tap(page, 'Past year');
  const [file] = await Promise.all([page.waitForEvent('download'), tap(page, 'Save statement')]);
  const csv = await readFile(await file.path(), 'utf8');
  expect(csv).toMatch(/^\uFEFF"Date"/);
  expect(csv).toMatch(/"To Ọlábísí",.*,"Suya",,1500.00,2000.00\r\n/);

  await tap(page, 'Spending');
  await expect(page.getByRole('list', { name: 'Spending by service' })).toHaveText(
    'Send₦3,000.00100% · 2 payments',
  );
  await tap(page, 'Previous month');
  await expect(text(page, 'Nothing spent in')).toBeVisible();
});

test('money for someone with no account is taken back, sent again, and claimed', async ({ open, server }) => {
  const [ada, phone] = [await server.user({ balanceKobo: naira(5000) }), '0803 555 0771'];
  await ada.pay({ kind: 'send', phone, amountKobo: naira(2000) });
  const page = await open(ada);
  await tap(page, 'Hide balance');
  await text(page, /^Send$/).click();
  await tap(page, phone);
  await expect(text(page, 'No account yet')).toBeVisible();

  await text(page, `₦2,000.00 for ${phone}`).click();
  await tap(page, 'Take back');
  await tap(page, 'Take back ₦2,000.00');
  await expect(text(page, 'Back in wallet')).toBeVisible();
  await expect(button(page, 'Try again')).toBeHidden();
  await expect(text(page, '₦5,000.00')).toBeHidden();

  await page.goBack();
  await tap(page, '₦5,000');
  await tap(page, 'Continue to checkout');
  await pay(page, ada.pin, '₦5,000.00');
  await expect(outcome(page, 'Not claimed yet')).toBeVisible();

  const friend = await open();
  await signUp(friend, server, phone, '2580');
  await expect(balanceCard(friend)).toContainText('₦5,000.00');
  await expect(outcome(page, 'Successful')).toBeVisible();
});
