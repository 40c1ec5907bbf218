import { naira } from '@faaji/contract/money';
import { addShow } from '../server/test/support/tickets.ts';
import { answerAs, coldStart, held, keptFiles, lost, release, test } from './support/network.ts';
import { checkoutPath, outcome, pay } from './support/pay.ts';
import { button, tap, text } from './support/screen.ts';
import { expect } from './support/test.ts';

test('the door is kept only once it is used, and no answer of the API ever is', async ({
  server,
  network,
  install,
}) => {
  const { storeId } = await addShow(server);
  const customer = await install(await server.user(), '/movies');
  await expect.poll(() => keptFiles(customer)).toContain('/media/images/');
  expect(await keptFiles(customer)).not.toMatch(/\/v1\/|consoles-|players-|\.wasm/);
  const browser = await customer.context().newCDPSession(customer);
  const { installabilityErrors } = await browser.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  const door = await install(await server.user({ staffOf: storeId }), `/merchant/${storeId}/door`);
  await expect.poll(() => keptFiles(door)).toContain('/consoles-');

  await test.step('a release brings its own copy of the door, and of nothing unused', async () => {
    const hash = 'f'.repeat(32);
    network.divert(new RegExp(hash), (response) => response.end());
    await release(
      { server, network, page: door },
      { '/on-demand.json': (list) => list.replaceAll(/[\da-f]{32}/g, hash) },
    );
    expect(await keptFiles(door)).toContain(`/consoles-${hash}`);
    expect(await keptFiles(door)).not.toContain('/players-');
  });

  network.cut();
  await coldStart(door, door.url());
  await expect(button(door, 'Type the code')).toBeVisible();
});

test('a new release waits for a payment to finish, and is offered on Home', async ({
  server,
  network,
  install,
}) => {
  const user = await server.user({ balanceKobo: naira(5000) });
  const { phone } = await server.user();
  const page = await install(user, checkoutPath({ kind: 'send', phone, amountKobo: naira(500) }));

  await release(
    { server, network, page },
    { '/index.html': (html) => html.replace('<body', '<body id="next"') },
  );

  await pay(page, user.pin, '₦500.00');
  await expect(outcome(page, 'Successful')).toBeVisible();
  await expect(page.locator('#next')).toHaveCount(0);
  await tap(page, 'Done');
  await text(page, 'A new version is ready').click();
  await expect(page.locator('#next')).toContainText('₦4,500.00');
});

test('a screen that crashes, or does not download, offers a way back', async ({ server, network, open }) => {
  const page = await open(await server.user(), '/', network.device);
  network.divert(/transfers\/summary/, answerAs(server, 200, { recent: null }));
  await tap(page, 'Send money');
  await expect(text(page, 'Something went wrong')).toBeVisible();
  await tap(page, 'Go to Home');
  await tap(page, 'Send money');
  await expect(text(page, 'Something went wrong')).toBeVisible();
  network.restore();
  await tap(page, 'Try again');
  await expect(page.getByLabel('Amount')).toBeVisible();
  await tap(page, 'Back');

  network.divert(/\/(customer|__common)-/, held);
  await coldStart(page, '/');
  await tap(page, 'Fund');
  await expect(text(page, 'Opening…')).toBeVisible();

  await page.goto('about:blank');
  network.restore();
  network.divert(/\/(customer|__common)-/, lost);
  await coldStart(page, '/');
  await tap(page, 'Fund');
  await expect(text(page, 'This screen didn’t download')).toBeVisible();
  network.restore();
  await tap(page, 'Try again');
  await expect(page.getByLabel('Amount')).toBeVisible();
});
