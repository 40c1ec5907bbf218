import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { naira } from '@faaji/contract/money';
import { DAY_MS } from '@faaji/contract/time';
import { demoFile } from '../../dev/demo/media.ts';
import { resetPin } from '../support/account.ts';
import { openCinema } from '../support/cinema-console.ts';
import { buySeats, holdSeats } from '../support/cinema.ts';
import { buyTickets, makeCharity, makeEvent } from '../support/events.ts';
import { foodRequest, makeRestaurant, moveOrder, refuseOrder } from '../support/food.ts';
import { openDraw } from '../support/lottery.ts';
import { airtime, stall } from '../support/stalled.ts';
import { upload } from '../support/upload.ts';
import { CUSTOMER, STRANGER } from './dump.ts';

const reason = 'Setting up';

async function setUpOffice(server, admin) {
  const addBiller = (code, service) => {
    const range = { minKobo: naira(100), maxKobo: naira(200_000) };
    return admin.post('/admin/billers', {
      code,
      service,
      name: `Eko ${code}`,
      area: 'Lagos',
      ...range,
      onSale: true,
      reason,
    });
  };
  await addBiller('power', 'prepaid');
  const { id } = await addBiller('fibre', 'internet');
  const plan = { code: 'month', name: 'One month', priceKobo: naira(9000), onSale: true };
  await admin.post(`/admin/billers/${id}/plans`, { ...plan, reason });
  await admin.patch('/admin/services', { id: 'movie', feeKobo: naira(100), switchedOff: false, reason });

  const audio = await upload(
    server,
    admin,
    '/admin/uploads/audio',
    await readFile(demoFile('songs/up-nepa.m4a')),
  );
  const song = { title: 'Up NEPA', artist: 'DJ Changeover', releaseAt: server.clock.now() };
  await admin.post('/admin/songs', { ...song, audioUrl: audio.url, reason });
}

async function payEveryService(server, { customer, friend, admin }) {
  const store = { id: randomUUID(), kind: 'retail', name: 'Oja Mart', city: 'Lagos', area: 'Yaba' };
  const shop = await admin.post('/admin/stores', { ...store, ownerPhone: friend.phone, reason });
  const charity = await makeCharity(server);
  const draw = await openDraw(server, customer);
  await customer.put('/lottery/age-confirmation', { confirmed: true });

  await customer.pay({ kind: 'fund', amountKobo: naira(300_000) }, customer.card);
  for (const request of [
    airtime(500),
    { kind: 'data', phone: CUSTOMER, planCode: 'mtn-1gb-1d' },
    { kind: 'bill', billerCode: 'power', accountNumber: '0100200300', amountKobo: naira(150_000) },
    { kind: 'bill', billerCode: 'fibre', accountNumber: '0400500600', planCode: 'month' },
    { kind: 'send', phone: friend.phone, amountKobo: naira(2500), note: 'For Ṣadé’s cake' },
    { kind: 'donate', storeId: charity.storeId, amountKobo: naira(1000) },
    { kind: 'instore', storeCode: shop.code, amountKobo: naira(2000) },
    { kind: 'lottery', drawId: draw.id, entries: [draw.winning.slice(0, 2), draw.losing.slice(0, 3)] },
  ])
    await customer.pay(request);
  await customer.post('/redemptions', { id: randomUUID(), points: 100 });
  return shop;
}

async function goOut(server, { customer, friend }) {
  const event = await makeEvent(server, { tier: { capacity: 4 }, startsInMs: 5 * DAY_MS });
  await buyTickets(customer, event, 2, customer.card);
  const [kept, given] = (await customer.get('/tickets')).items;
  await customer.post(`/tickets/${given.id}/transfer`, { phone: friend.phone, pin: customer.pin });

  const scan = () => ({ qrCode: kept.qrCode, scanId: randomUUID() });
  await event.owner.post(`/stores/${event.storeId}/scans`, { ...scan(), admitEarly: true });
  await event.owner.post(`/stores/${event.storeId}/offline-scans`, {
    scans: [{ ...scan(), showId: event.eventId, scannedAt: server.clock.now() }],
  });
}

async function eatIn({ customer, restaurant }) {
  await customer.put(`/restaurants/${restaurant.storeId}/favourite`, { favourite: true });
  await moveOrder(restaurant, await customer.pay(foodRequest(restaurant)), 'delivered');
  await refuseOrder(restaurant, await customer.pay(foodRequest(restaurant)));
}

async function leave(server, { customer, admin }) {
  const leaver = await server.user({ balanceKobo: naira(350) });
  const disputed = await leaver.pay(airtime(50));
  await leaver.pay({ kind: 'send', phone: customer.phone, amountKobo: naira(300) });
  await leaver.post('/me/close', { pin: leaver.pin });

  await admin.post(`/admin/payments/${disputed.id}/reverse`, { reason: 'The airtime never came' });
  const payout = { amountKobo: naira(50), bankReference: 'NIP0002', reason: 'The airtime never came' };
  await admin.post(`/admin/customers/${leaver.id}/payouts`, payout);
}

const addRule = (server, { phone, pin, post }, frequency) =>
  post('/airtime-rules', { phone, amountKobo: naira(200), frequency, startsAt: server.clock.now(), pin });

async function leaveUnfinished(server, { customer, restaurant }) {
  const event = await makeEvent(server, { tier: { capacity: 2 }, startsInMs: 9 * DAY_MS });
  await buyTickets(customer, event, 1, customer.card);
  await event.edit({ venue: 'The Garden, Ikoyi' });

  const cinema = await openCinema(server);
  const show = await cinema.schedule([cinema.at('19:00', 1)]);
  await buySeats(customer, show, ['A1']);
  const [ticket] = (await customer.get('/tickets')).items;
  await customer.post(`/tickets/${ticket.id}/transfer`, { phone: STRANGER, pin: customer.pin });
  await customer.pay({ kind: 'send', phone: STRANGER, amountKobo: naira(700) });
  await cinema.owner.put(`${cinema.path}/staff`, { phone: STRANGER });

  await holdSeats(customer, show, ['B2']);
  await customer.post('/card-setups', { returnUrl: server.url });
  await customer.pay(foodRequest(restaurant));
  await stall(server, customer, { kind: 'fund', amountKobo: naira(4000) }, customer.card);
  await addRule(server, customer, 'monthly');
  await stall(server, customer, airtime(900));
}

/** Two days in which every feature is used. They end as a server stops, with work still under way. */
export async function playStory(server) {
  const cast = {
    customer: await server.user({ phone: CUSTOMER, displayName: 'Bọ́lá Akinlade' }),
    friend: await server.user({ displayName: 'Efosa Idahosa' }),
    admin: await server.user({ admin: true }),
    restaurant: await makeRestaurant(server),
  };
  const { customer, friend, admin } = cast;
  await setUpOffice(server, admin);
  const shop = await payEveryService(server, cast);
  await goOut(server, cast);
  await eatIn(cast);
  await leave(server, cast);
  await addRule(server, customer, 'weekly');
  await customer.put('/me/device-token', { platform: 'android', token: 'a-push-token' });

  await server.advance(2 * DAY_MS);
  const payout = { amountKobo: naira(1500), bankReference: 'NIP0001', reason: 'Weekly payout' };
  await admin.post(`/admin/stores/${shop.id}/payouts`, payout);
  await resetPin(server, friend);

  server.drain();
  await leaveUnfinished(server, cast);
}
