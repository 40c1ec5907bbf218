import { addMs, DAY_MS, fromLagos, lagosDate } from '@faaji/contract/time';
import { giveCamera, photographTicket } from './support/camera.ts';
import { addMovie, drawScreen, importWeek } from './support/cinema-console.ts';
import { coldStart, keptFiles, test } from './support/network.ts';
import { addCard, balanceCard, outcome, pay, startFunding } from './support/pay.ts';
import { DESKTOP, openTab, signUp, tap, text } from './support/screen.ts';
import { addStore } from './support/stores.ts';
import { expect } from './support/test.ts';

test.use({ demo: false });

const [OWNER, FAN, PIN] = ['+2348035550171', '+2347015550172', '4826'];
const [CINEMA, MOVIE] = ['Onikan Picture House', 'Cocoa House'];

async function buySeats(page, { day, seats, total }) {
  await page.goto('/movies');
  await text(page, MOVIE).click();
  for (const step of [day, /^7:30 pm 2D/, 'Choose seats for 7:30 pm']) await tap(page, step);
  for (const seat of seats) await tap(page, new RegExp(`^D${seat}, row`));
  await tap(page, 'Continue to checkout');
  await pay(page, PIN, total);
  await tap(page, 'View tickets');
}

/** Checks the amount that stands beside each label. */
async function expectAmounts(page, amounts) {
  for (const [label, amount] of Object.entries(amounts)) {
    await expect(text(page, new RegExp(`^${label}${amount.replace('₦', '₦\\s?')}$`))).toBeVisible();
  }
}

test('from one admin to a cinema that sells, admits offline, cancels a show, and adds up to the kobo', async ({
  server,
  open,
  network,
}) => {
  test.slow();
  // The first show is in an hour, whenever the test runs.
  const eve = server.clock.now();
  const evening = fromLagos(lagosDate(addMs(eve, DAY_MS)), '18:30');
  await server.advance(evening.getTime() - eve.getTime());

  const admin = await open(await server.user({ admin: true }), '/console/admin/stores', DESKTOP);
  expect(await server.db.selectFrom('users').select('isAdmin').execute()).toEqual([{ isAdmin: true }]);
  const owner = await open(undefined, '/account', { ...DESKTOP, ...network.device, serviceWorkers: 'allow' });
  const fan = await open(undefined, '/wallet');

  const storeId = await test.step('open a cinema', () =>
    addStore(admin, { name: CINEMA, ownerPhone: OWNER, city: 'Lagos', area: 'Onikan' }));

  await test.step('add a movie, draw a screen and import a week', async () => {
    // The invitation is texted in the background, and must not arrive on top of the sign-in code.
    await expect.poll(() => server.textsTo(OWNER)).toEqual([expect.stringContaining(CINEMA)]);
    await signUp(owner, server, OWNER, PIN);
    await tap(owner, new RegExp(`^${CINEMA}`));
    await addMovie(owner, { title: MOVIE });
    await drawScreen(owner);
    await importWeek(owner, { title: MOVIE, now: eve });
  });

  const qrCode = await test.step('sell a seat for tonight, and two for tomorrow', async () => {
    await signUp(fan, server, FAN, PIN);
    await addCard(fan);
    await expect(text(fan, 'Expires 12/60')).toBeVisible();
    await startFunding(fan, '20,000.37');
    await pay(fan, PIN, '₦20,000.37');
    await expect(outcome(fan, 'Successful')).toBeVisible();
    await buySeats(fan, { day: /^Tomorrow/, seats: [1, 2], total: '₦9,000.00' });
    await buySeats(fan, { day: /^Today/, seats: [6], total: '₦4,500.00' });
    await tap(fan, /Seat D6/);
    return photographTicket(fan);
  });

  await test.step('restart the door with no network, scan, and sync', async () => {
    await tap(owner, 'Door scanner');
    await tap(owner, 'Open scanner');
    await expect(text(owner, 'Ready for offline · 1 ticket')).toBeVisible();
    await expect.poll(() => keptFiles(owner)).toMatch(/consoles-.*\.js/);
    await expect.poll(() => keptFiles(owner)).toMatch(/\.wasm/);

    network.cut();
    await coldStart(owner, owner.url());
    // However slowly frames arrive, the code never counts as having left the view.
    await owner.clock.setFixedTime(Date.now());
    const camera = await giveCamera(owner);
    await tap(owner, 'Turn on the camera');
    await camera.show(qrCode);
    await expect(owner.getByRole('alert')).toContainText(/Admitted.*D6/);
    await expect(text(owner, '1 to sync')).toBeVisible();
    await expect(text(fan, /Active/)).toBeVisible();

    network.restore();
    await expect(text(fan, /Used/)).toBeVisible();
    await expect(text(owner, /to sync|Syncing found/)).toBeHidden();
  });

  await test.step('cancel tomorrow’s show', async () => {
    await owner.goto(`/console/${storeId}/showtimes`);
    await owner.getByLabel('Go to a day').fill(lagosDate(addMs(evening, DAY_MS)));
    await tap(owner, new RegExp(`^7:30 pm ${MOVIE}.*\\b2\\b`));
    await tap(owner, 'Cancel this show');
    await owner.getByLabel('Reason').fill('The projector has failed');
    await tap(owner, 'Cancel and refund everyone');
    await tap(fan, 'Close');
    await openTab(fan, 'Home');
    await expect(balanceCard(fan)).toContainText(/15,500\.37.*45 points/);
  });

  await test.step('the statement and the books are exact', async () => {
    await tap(owner, 'Statement');
    await expectAmounts(owner, {
      'Opening balance': '₦0.00',
      'Sales, from 2 payments': '₦13,500.00',
      Refunds: '−₦9,000.00',
      'Customers’ points': '−₦45.00',
      'Closing balance': '₦4,455.00',
    });

    await tap(admin, 'Books');
    await tap(admin, 'Check now');
    await expectAmounts(admin, {
      'Customers’ wallets': '₦15,500.37',
      'Customers’ points': '₦45.00',
      'Owed to stores': '₦4,455.00',
      'Held for pending orders': '₦0.00',
      'Total in the books': '₦20,000.37',
      'Money in, less money out': '₦20,000.37',
    });
    await expect(text(admin, 'Books balance')).toBeVisible();
  });
});
