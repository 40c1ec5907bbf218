import { naira } from '@faaji/contract/money';
import { tap } from './support/screen.ts';
import { expect, test } from './support/test.ts';

test('the API reference opens under the content policy, and makes a call', async ({ server, open }) => {
  const user = await server.user({ balanceKobo: naira(1234) });
  const page = await open(undefined, 'about:blank');
  const response = await page.goto('/v1/docs');
  expect(response.headers()['content-security-policy']).toContain("default-src 'self'");

  await tap(page, 'Authorize');
  await page.getByRole('textbox', { name: 'bearer' }).fill(user.accessToken);
  await tap(page, 'Apply credentials');
  await page.getByText('Close', { exact: true }).click();
  await page.getByPlaceholder('Filter').fill('wallet');
  await page.locator('[data-path="/wallet"]').click();
  await tap(page, 'Try it out');
  await tap(page, 'Execute');
  await expect(page.locator('.live-responses-table')).toContainText('"balanceKobo": 123400');
});
