import { randomUUID } from 'node:crypto';
import { inFours } from '@faaji/contract/short-codes';
import { DAY_MS, MINUTE_MS } from '@faaji/contract/time';
import { addShow, giveTickets } from '../server/test/support/tickets.ts';
import { giveCamera, photographTicket } from './support/camera.ts';
import { typeCode } from './support/door.ts';
import { tap, text } from './support/screen.ts';
import { expect, test } from './support/test.ts';

async function venue(server, open, showOptions = {}) {
  const [show, guest] = [await addShow(server, showOptions), await server.user()];
  const tickets = await giveTickets(server, guest, show, ['F7', 'F8']);
  const staff = await server.user({ staffOf: show.storeId, displayName: 'Kúnlé' });
  return { show, guest, tickets, door: await open(staff, `/merchant/${show.storeId}/door`) };
}

/** Pictures of the QR codes that the guest's own screen draws. */
async function photograph(open, guest, tickets) {
  const [phone, pictures] = [await open(guest, 'about:blank'), []];
  for (const { id } of tickets) {
    await phone.goto(`/tickets/${id}`);
    pictures.push(await photographTicket(phone));
  }
  await phone.close();
  return pictures;
}

async function scanPhoto(door, buffer) {
  const [chooser] = await Promise.all([door.waitForEvent('filechooser'), tap(door, 'Scan a photo')]);
  await chooser.setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}

test('acceptance 6: one camera sees a bad code, a good ticket, that ticket again and the next guest', async ({
  server,
  open,
}) => {
  const { guest, tickets, door } = await venue(server, open);
  const elsewhere = await giveTickets(server, guest, await addShow(server));
  const [bad, good, next] = await photograph(open, guest, [...elsewhere, ...tickets]);
  const verdict = door.getByRole('alert');
  const scans = [];
  door.on('request', (request) => request.url().endsWith('/scans') && scans.push(request));

  // The test alone decides how long a code has been out of view.
  await door.clock.setFixedTime(Date.now());
  const camera = await giveCamera(door);
  await tap(door, 'Turn on the camera');

  await camera.show(bad);
  await expect(verdict).toContainText('Wrong venue');

  await camera.show(good);
  await expect(verdict).toContainText(/Admitted.*F7/);
  await expect(text(door, '1 of 2 admitted')).toBeVisible();
  await camera.framesRead(4);
  expect(scans).toHaveLength(2);

  await camera.lookAway();
  await door.clock.setFixedTime(Date.now() + MINUTE_MS);
  await camera.show(good);
  await expect(verdict).toContainText(/Already used.*First scanned by Kúnlé/);

  await camera.show(next);
  await expect(verdict).toContainText(/Admitted.*F8/);
  await expect(text(door, '2 of 2 admitted')).toBeVisible();
  expect(scans).toHaveLength(4);
});

test('with no camera, staff scan a photo or type the code', async ({ server, open }) => {
  const { guest, tickets, door } = await venue(server, open);
  const [photo] = await photograph(open, guest, [tickets[0]]);
  const verdict = door.getByRole('alert');

  await tap(door, 'Turn on the camera');
  await expect(text(door, 'The camera is blocked or missing')).toBeVisible();

  await scanPhoto(door, await door.screenshot());
  await expect(text(door, 'No QR code in that photo')).toBeVisible();
  await scanPhoto(door, photo);
  await expect(verdict).toContainText(/Admitted.*F7/);

  await typeCode(door, 'K7QM 42XD');
  await expect(text(door, 'A ticket code has 12 letters and digits.')).toBeVisible();
  await door.getByLabel('Ticket code').fill('K7QM 42XD 9F5A');
  await tap(door, 'Check ticket');
  await expect(verdict).toContainText('Not a ticket');

  await typeCode(door, inFours(tickets[1].shortCode).toLowerCase());
  await expect(verdict).toContainText(/Admitted.*F8/);
});

test('a door keeps to its show, admits early when told to, and survives lost replies', async ({
  server,
  open,
}) => {
  const { show, tickets, door } = await venue(server, open, { startsInMs: DAY_MS });
  await addShow(server, { storeId: show.storeId, title: 'Second Rains' });
  const verdict = door.getByRole('alert');
  const chooseShow = async (name) => {
    await tap(door, 'Choose a show');
    await door.getByRole('button', { name }).click();
  };

  await chooseShow('Second Rains');
  await typeCode(door, tickets[0].shortCode);
  await expect(verdict).toContainText('Wrong show');

  await chooseShow('Any show');
  await typeCode(door, tickets[0].shortCode);
  await expect(verdict).toContainText('Too early');

  await expect(text(door, 'Ready for offline')).toBeVisible();
  await door.route('**/scans', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await tap(door, 'Admit anyway');
  await expect(verdict).toContainText('Not on list');
  await door.unroute('**/scans');
  await tap(door, 'Try again');
  await expect(verdict).toContainText('Admitted');
  await expect(text(door, '1 of 2 admitted')).toBeVisible();
});

test('a door admits with no network, survives a restart, and reports what syncing finds', async ({
  server,
  open,
}) => {
  const { show, guest, tickets, door } = await venue(server, open);
  const [passedOn] = await giveTickets(server, guest, show, ['F9']);
  const verdict = door.getByRole('alert');
  await tap(door, 'Choose a show');
  await door.getByRole('button', { name: show.title }).click();
  await expect(text(door, 'Ready for offline · 3 tickets')).toBeVisible();

  await door.route('**/{v1/**,health}', (route) => route.abort());
  const [newer] = await giveTickets(server, guest, show, ['F10']);
  const otherDoor = await server.user({ staffOf: show.storeId, displayName: 'Amaka' });
  await otherDoor.post(`/stores/${show.storeId}/scans`, { qrCode: tickets[1].qrCode, scanId: randomUUID() });
  await guest.post(`/tickets/${passedOn.id}/transfer`, { phone: otherDoor.phone, pin: guest.pin });

  for (const { shortCode, seat } of [...tickets, passedOn]) {
    await typeCode(door, shortCode);
    await expect(verdict).toContainText(new RegExp(`Admitted.*${seat}`));
  }
  await expect(text(door, 'Offline · List from')).toBeVisible();
  await expect(text(door, 'Payments')).toBeHidden();

  await door.reload();
  await expect(text(door, '3 to sync')).toBeVisible();
  await expect(text(door, '3 of 3 admitted')).toBeVisible();
  await expect(text(door, 'Any show')).toBeHidden();
  await typeCode(door, tickets[0].shortCode);
  await expect(verdict).toContainText(/Already used.*First scanned by this door/);
  await typeCode(door, newer.shortCode);
  await expect(verdict).toContainText(/Not on list.*List saved: /);

  await door.unrouteAll();
  await tap(door, 'Try again');
  await expect(verdict).toContainText(/Admitted.*F10/);
  await tap(door, 'Syncing found 2 problems');
  await expect(text(door, 'Admitted twice: Seat F8')).toBeVisible();
  await expect(text(door, 'Transferred: Seat F9')).toBeVisible();
  await tap(door, 'Clear from this door');
  await expect(text(door, /to sync|Syncing found/)).toBeHidden();
  await expect(text(door, '3 of 4 admitted')).toBeVisible();
  expect(await guest.get(`/tickets/${tickets[0].id}`)).toMatchObject({ status: 'used' });

  await door.goto(`/console/${show.storeId}/door-report`);
  await expect(text(door, 'Also let in by Amaka')).toBeVisible();
  await expect(text(door, 'Seat F9')).toBeVisible();
});

test('when the network hangs the list answers, and its scans sync once, even with the door closed', async ({
  server,
  open,
}) => {
  const { show, guest, tickets, door } = await venue(server, open);
  await expect(text(door, 'Ready for offline · 2 tickets')).toBeVisible();

  // The request arrives, and its reply never does.
  await door.route('**/scans', (route) => route.fetch());
  await typeCode(door, tickets[0].shortCode);
  await expect.poll(() => guest.get(`/tickets/${tickets[0].id}`)).toMatchObject({ status: 'used' });
  await expect(door.getByRole('alert')).toContainText(/Admitted.*F7/);

  await door.route('**/{v1/**,health}', (route) => route.abort());
  await typeCode(door, tickets[1].shortCode);
  await expect(door.getByRole('alert')).toContainText(/Admitted.*F8/);
  await tap(door, 'Close');
  await expect(text(door, 'still to sync')).toBeVisible();

  await door.unrouteAll();
  await door.reload();
  await expect.poll(() => guest.get(`/tickets/${tickets[1].id}`)).toMatchObject({ status: 'used' });
  await door.goto(`/console/${show.storeId}/door-report`);
  await expect(text(door, 'No problems at the door')).toBeVisible();
});
