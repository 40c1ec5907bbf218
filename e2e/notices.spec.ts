import { naira } from '@faaji/contract/money';
import { MINUTE_MS } from '@faaji/contract/time';
import { setOffline } from './support/network.ts';
import { openTab, tap, text } from './support/screen.ts';
import { expect, test } from './support/test.ts';

const banner = (page, name) => page.getByRole('status').getByRole('button', { name });

/** Stands for a browser behind another window, whose owner agrees to notifications. */
function recordNotifications() {
  document.hasFocus = () => false;
  window.notified = [];
  window.Notification = class extends EventTarget {
    static permission = 'default';
    static requestPermission = async () => (this.permission = 'granted');
    constructor(title) {
      super();
      window.notified.push(Object.assign(this, { title }));
    }
    close() {}
  };
}

test('notices arrive once each: live, after the stream drops for a minute, by polling, and on reopening', async ({
  open,
  server,
}) => {
  const [ada, bisi] = [
    await server.user({ balanceKobo: naira(100), displayName: 'Ada' }),
    await server.user(),
  ];
  const send = (amount) => ada.pay({ kind: 'send', phone: bisi.phone, amountKobo: naira(amount) });
  const titles = (...amounts) => amounts.map((amount) => `Ada sent you ₦${amount}.00`);
  const page = await open(bisi, '/health');
  const notified = () => page.evaluate(() => window.notified.map(({ title }) => title).toSorted());
  await page.addInitScript(recordNotifications);
  await page.goto('/');
  await openTab(page, 'Activity');
  await tap(page, 'Notices');
  await expect(text(page, 'No notices yet')).toBeVisible();
  await tap(page, 'Turn on notifications');
  await tap(page, 'Back');

  await send(1);
  await banner(page, 'Ada sent you ₦1.00').click();
  await expect(text(page, '₦1.00 to your wallet')).toBeVisible();

  await setOffline(page, true);
  await expect(text(page, 'You’re offline')).toBeVisible();
  await send(2);
  await server.advance(MINUTE_MS);
  await send(3);
  await page.route('**/v1/stream', (route) => route.abort());
  await setOffline(page, false);
  await expect(banner(page, '2 new notices')).toBeVisible();

  await send(4);
  await expect.poll(notified).toEqual(titles(1, 2, 3, 4));

  // The stream now replays everything since the first.
  await Promise.all([page.waitForResponse('**/v1/stream'), page.unrouteAll()]);
  await send(5);
  await expect.poll(notified).toEqual(titles(1, 2, 3, 4, 5));
  await page.evaluate(() => window.notified.at(-1).dispatchEvent(new Event('click')));
  await expect(text(page, '₦5.00 to your wallet')).toBeVisible();

  await page.goto('/health');
  await send(6);
  await page.goto('/');
  await expect(banner(page, /^Ada sent you ₦6.00/)).toBeVisible();
});
