import { formatPhone } from '@faaji/contract/phone';
import { addMs, formatTime, HOUR_MS } from '@faaji/contract/time';
import { giveCamera, photographTicket } from './support/camera.ts';
import { addCard, balanceCard, outcome, pay, startFunding } from './support/pay.ts';
import { enterPin, openTab, signUp, tap, text } from './support/screen.ts';
import { expect, test } from './support/test.ts';

const [PHONE, PIN] = ['+2347015550142', '4826'];

/** Moves the clock to an hour before a showing, so that its doors are open whenever the test runs. */
async function anHourBeforeTheFilm(server) {
  const inAnHour = addMs(server.ctx.clock.now(), HOUR_MS);
  const show = await server.db
    .selectFrom('shows')
    .selectAll()
    .where((eb) => eb.and({ title: 'Harbour Lights', venue: 'Atupa Cinema, Lekki' }))
    .where('startsAt', '>', inAnHour)
    .orderBy('startsAt')
    .executeTakeFirstOrThrow();
  await server.advance(show.startsAt.getTime() - inAnHour.getTime());
  return show;
}

/** Opens the app, and adds the origin of every request that the device makes to `origins`. */
async function openWatched(open, origins, user?) {
  const page = await open(user, 'about:blank');
  page.context().on('request', (request) => origins.add(new URL(request.url()).origin));
  await page.goto('/');
  return page;
}

test('the main job: sign up, fund, buy two seats, pass one on, and get in at the door', async ({
  server,
  open,
}) => {
  test.slow();
  const show = await anHourBeforeTheFilm(server);
  const recipient = await server.user({ displayName: 'Ọlábísí Adé' });
  const origins = new Set();
  const buyer = await openWatched(open, origins);
  const friend = await openWatched(open, origins, recipient);
  const tickets = (page) => page.getByRole('button', { name: /Harbour Lights.*Seat/ });

  await test.step('sign up', async () => {
    await signUp(buyer, server, PHONE, PIN);
    await expect(balanceCard(buyer)).toContainText(/₦\s?0\.00/);
  });

  await test.step('add a card and fund ₦5,000', async () => {
    await openTab(buyer, 'Wallet');
    await addCard(buyer);
    await expect(text(buyer, 'Expires 12/60')).toBeVisible();
    await startFunding(buyer, '5,000');
    await pay(buyer, PIN, '₦5,000.00');
    await expect(outcome(buyer, 'Successful')).toBeVisible();
    await tap(buyer, 'Done');
    await openTab(buyer, 'Home');
    await expect(balanceCard(buyer)).toContainText('5,000.00');
  });

  await test.step('play the trailer', async () => {
    await tap(buyer, 'Movies');
    await text(buyer, 'Harbour Lights').click();
    await tap(buyer, 'Play trailer');
    const isPlaying = (video) =>
      video.currentTime > 0.5 && video.getVideoPlaybackQuality().totalVideoFrames > 1;
    await expect.poll(() => buyer.locator('video').evaluate(isPlaying)).toBe(true);
    await tap(buyer, 'Close trailer');
  });

  await test.step('buy two ₦2,000 seats', async () => {
    const time = formatTime(show.startsAt);
    await buyer
      .getByRole('group', { name: 'Atupa Cinema' })
      .getByRole('button', { name: `${time} 2D` })
      .click();
    await tap(buyer, `Choose seats for ${time}`);
    await tap(buyer, 'Best seats together');
    await tap(buyer, '2 seats');
    await tap(buyer, 'Continue to checkout');
    await pay(buyer, PIN, '₦4,000.00');
    await tap(buyer, 'View tickets');
    await expect(tickets(buyer)).toHaveText([/Active/, /Active/]);
  });

  await test.step('transfer one', async () => {
    await tickets(buyer).first().click();
    await tap(buyer, 'Transfer to a friend');
    await buyer.getByLabel('Friend’s phone number').fill(formatPhone(recipient.phone));
    await tap(buyer, 'Review transfer');
    await enterPin(buyer, PIN);
    await tap(buyer, 'Transfer ticket');
    await expect(text(buyer, 'Sent to Ọlábísí Adé')).toBeVisible();
    await tap(buyer, 'Close');
    await openTab(buyer, 'Home');
    await expect(balanceCard(buyer)).toContainText(/1,000\.00.*40 points/);
  });

  await test.step('the friend gets in, once', async () => {
    await openTab(friend, 'Tickets');
    await tickets(friend).click();
    const qrCode = await photographTicket(friend);

    const door = await openWatched(open, origins, await server.user({ staffOf: show.storeId }));
    // However slowly frames arrive, the code never counts as having left the view.
    await door.clock.setFixedTime(Date.now());
    const camera = await giveCamera(door);
    await tap(door, 'Account');
    await door.getByRole('button', { name: 'Atupa Cinema' }).click();
    await tap(door, 'Open scanner');
    await tap(door, 'Turn on the camera');
    await camera.show(qrCode);
    await expect(door.getByRole('alert')).toContainText(/Admitted.*Harbour Lights/);
    await tap(door, 'Scan next ticket');
    await expect(door.getByRole('alert')).toContainText('Already used');
    await expect(text(friend, /Used/)).toBeVisible();
  });

  expect([...origins]).toEqual([server.url]);
});
