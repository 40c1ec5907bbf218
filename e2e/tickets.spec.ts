import { formatPhone } from '@faaji/contract/phone';
import { inFours } from '@faaji/contract/short-codes';
import { addShow, giveTickets } from '../server/test/support/tickets.ts';
import { button, enterPin, openTab, signUp, tap, text } from './support/screen.ts';
import { expect, test } from './support/test.ts';

const qrCode = (page) => page.getByRole('img', { name: 'Ticket QR code' });
const row = (page, seat) => page.getByRole('button', { name: `Seat ${seat}` });
const numberField = (page) => page.getByLabel('Friend’s phone number');

async function continueWith(page, phone) {
  await numberField(page).fill(phone);
  await tap(page, 'Review transfer');
}

async function confirm(page, pin) {
  await enterPin(page, pin);
  await tap(page, 'Transfer ticket');
}

test('acceptance 5: a transferred ticket is active for the friend, who hears at once, and transferred for the sender', async ({
  server,
  open,
}) => {
  const sender = await server.user({ displayName: 'Temi Oyelaran' });
  const friend = await server.user({ displayName: 'Ọlábísí Adé' });
  const [ticket] = await giveTickets(server, sender, await addShow(server), ['F10', 'F9']);
  const theirs = await open(friend, '/tickets');
  await expect(text(theirs, 'No tickets yet')).toBeVisible();

  const mine = await open(sender, '/tickets');
  await row(mine, 'F9').click();
  await expect(text(mine, 'Ticket 1 of 2')).toBeVisible();
  await tap(mine, 'Next ticket');
  await expect(text(mine, inFours(ticket.shortCode))).toBeVisible();

  await tap(mine, 'Transfer to a friend');
  await continueWith(mine, sender.phone);
  await expect(text(mine, 'That is your own number.')).toBeVisible();
  await continueWith(mine, formatPhone(friend.phone));
  await expect(text(mine, 'Ọlábísí Adé')).toBeVisible();
  await confirm(mine, '9137');
  await expect(text(mine, 'Wrong PIN')).toBeVisible();
  await confirm(mine, sender.pin);

  await text(theirs, 'Temi Oyelaran sent you a ticket').click();
  await expect(qrCode(theirs)).toBeVisible();
  await tap(theirs, 'Close');
  await expect(row(theirs, 'F10')).toContainText('Active');

  await expect(text(mine, 'Sent to Ọlábísí Adé')).toBeVisible();
  await expect(qrCode(mine)).toBeHidden();
  await tap(mine, 'Close');
  await expect(row(mine, 'F10')).toContainText('Transferred');
  await expect(row(mine, 'F9')).toContainText('Active');
});

test('a ticket for a number with no account can be taken back, sent again and claimed', async ({
  server,
  open,
}) => {
  const sender = await server.user();
  const phone = `+23490${sender.phone.slice(-8)}`;
  const [ticket] = await giveTickets(server, sender, await addShow(server));
  const mine = await open(sender, `/tickets/${ticket.id}`);

  async function send() {
    await tap(mine, 'Transfer to a friend');
    await continueWith(mine, phone);
    await expect(text(mine, 'No account yet')).toBeVisible();
    await confirm(mine, sender.pin);
    await expect(text(mine, `Waiting for ${formatPhone(phone)}`)).toBeVisible();
  }

  await send();
  await tap(mine, 'Take it back');
  await expect(qrCode(mine)).toBeVisible();
  await expect(text(mine, inFours(ticket.shortCode))).toBeHidden();
  await send();
  await expect.poll(() => server.textsTo(phone)).toHaveLength(2);

  const theirs = await open();
  await signUp(theirs, server, phone, '4826');
  await openTab(theirs, 'Tickets');
  await row(theirs, 'F7').click();
  await expect(qrCode(theirs)).toBeVisible();
  await expect(button(mine, 'Take it back')).toBeHidden();
});
