import { randomInt, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { naira } from '@faaji/contract/money';
import { addMs, DAY_MS, lagosDate } from '@faaji/contract/time';
import sharp from 'sharp';
import { loadBillers } from '../../dev/demo/bills.ts';
import { openCinema } from '../support/cinema-console.ts';
import { addShowtime, buySeats } from '../support/cinema.ts';
import { buyTickets, makeCharity, makeEvent } from '../support/events.ts';
import { foodRequest, makeRestaurant } from '../support/food.ts';
import { upload } from '../support/upload.ts';

const demoFile = (path) => readFile(join(import.meta.dirname, '../../dev/demo/media', path));

export const FILES = {
  image: await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .png()
    .toBuffer(),
  audio: await demoFile('songs/up-nepa.m4a'),
  video: await demoFile('trailers/harmattan.mp4'),
};

export const reason = 'Asked for by the manager';
export const METER = { billerCode: 'imole-prepaid', accountNumber: '0100200300' };

export const unique = (word) => `${word}-${randomUUID().slice(0, 8)}`;
export const newPhone = () => `+234803${randomInt(1e6, 1e7)}`;

async function fileUrls(server, admin) {
  const urlOf = async (kind, file) => (await upload(server, admin, `/admin/uploads/${kind}`, file)).url;
  return { audioUrl: await urlOf('audio', FILES.audio), coverUrl: await urlOf('private-image', FILES.image) };
}

/** Ways to make one more of each thing, for an example that uses its row up. */
function makers({ server, customer, admin, cinema, kitchen, charity, songFiles }) {
  const inDays = (days) => addMs(server.clock.now(), days * DAY_MS).toISOString();
  const make = {
    async show() {
      const screenId = randomUUID();
      await cinema.saveScreen({ name: unique('Screen') }, screenId);
      return addShowtime(server, { ...cinema, screenId });
    },
    async ticket() {
      const { id } = await buySeats(customer, await make.show(), ['A1']);
      return server.db
        .selectFrom('tickets')
        .selectAll()
        .where('paymentId', '=', id)
        .executeTakeFirstOrThrow();
    },
    order: () => customer.pay(foodRequest(kitchen)),
    gift: (amount = 500) =>
      customer.pay({ kind: 'donate', storeId: charity.storeId, amountKobo: naira(amount) }),
    bill: () => customer.pay({ kind: 'bill', ...METER, amountKobo: naira(20_000) }),
    heldMoney: () => customer.pay({ kind: 'send', phone: newPhone(), amountKobo: naira(100) }),
    ruleTerms: () => ({
      phone: newPhone(),
      amountKobo: naira(100),
      frequency: 'weekly',
      startsAt: inDays(1),
      pin: customer.pin,
    }),
    rule: () => customer.post('/airtime-rules', make.ruleTerms()),
    songForm: (releaseInDays = -1) => ({
      title: unique('Song'),
      artist: 'Tolu',
      releaseAt: inDays(releaseInDays),
      ...songFiles,
      reason,
    }),
    song: (releaseInDays?) => admin.post('/admin/songs', make.songForm(releaseInDays)),
  };
  return make;
}

/** A store of each kind with its people, an admin, and a customer who has used every service. */
export async function makeWorld(server) {
  const staffed = async (store) => ({ ...store, staff: await server.user({ staffOf: store.storeId }) });
  await loadBillers(server.ctx);
  const admin = await server.user({ admin: true });
  const world = {
    server,
    admin,
    staffed,
    today: lagosDate(server.clock.now()),
    customer: await server.user({ balanceKobo: naira(5_000_000), displayName: unique('Bisi') }),
    cinema: await staffed(await openCinema(server)),
    kitchen: await makeRestaurant(server),
    event: await staffed(await makeEvent(server)),
    charity: await staffed(await makeCharity(server)),
    songFiles: await fileUrls(server, admin),
  };
  const make = makers(world);
  await Promise.all([make.bill(), make.heldMoney(), buyTickets(world.customer, world.event)]);
  const [ticket, order, gift, rule, song] = await Promise.all([
    make.ticket(),
    make.order(),
    make.gift(),
    make.rule(),
    make.song(),
  ]);
  return { ...world, make, ticket, order, gift, rule, song };
}
