import { formatTime } from '@faaji/contract/time';
import { expect, test } from '@playwright/test';
import { makeCinema } from '../server/test/support/cinema.ts';
import { prepareProduction } from '../server/test/support/production.ts';
import { pay } from './support/pay.ts';
import { watchPolicy } from './support/policy.ts';
import { signIn, tap, text } from './support/screen.ts';

let production;
test.beforeAll(async () => (production = await prepareProduction()));
test.afterAll(() => production.close());

test('on the production entry, a code comes by SMTP and a ticket is bought through the gateway module', async ({
  page,
  context,
}) => {
  const server = await production.start();
  const [show, buyer] = await production.seed((seeding) =>
    Promise.all([makeCinema(seeding), seeding.user()]),
  );
  const [origins, violations] = [new Set(), []];
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  await watchPolicy(context, violations);

  await page.goto(server.url);
  await signIn(page, production.smtp, buyer.phone);
  await tap(page, 'Movies');
  await text(page, 'Third Mainland').click();
  const time = formatTime(show.startsAt);
  await page.getByRole('button', { name: `${time} 2D` }).click();
  await tap(page, `Choose seats for ${time}`);
  await tap(page, 'Best seats together');
  await tap(page, '1 seat');
  await tap(page, 'Continue to checkout');
  await page.getByRole('radio', { name: /Verve/ }).click();
  await pay(page, buyer.pin, '₦2,000.00');
  await page.getByRole('button', { name: /^View ticket/ }).click();
  await expect(page.getByRole('button', { name: /Third Mainland.*Seat/ })).toHaveText([/Active/]);

  expect(production.smtp.mails).toMatchObject([{ secure: true, user: 'faaji' }]);
  expect(await server.metrics()).toContain(
    'faaji_gateway_call_seconds_count{method="charge",result="answered"} 1',
  );
  expect([...origins]).toEqual([server.url]);
  expect(violations).toEqual([]);
  const { qrCode } = await production.db.selectFrom('tickets').select('qrCode').executeTakeFirstOrThrow();
  expect(server.output).not.toContain(qrCode);

  await test.step('the policy is in force, and a breach would have been heard', async () => {
    await page.evaluate(() =>
      document.head.append(Object.assign(document.createElement('script'), { text: '0' })),
    );
    await expect.poll(() => violations).toEqual([expect.stringContaining('script-src')]);
  });
});
