import { naira } from '@faaji/contract/money';
import { hash } from '@node-rs/argon2';
import { loadBillers } from '../../dev/demo/bills.ts';
import { DEV_PIN } from '../../dev/users.ts';
import { makeCinema } from '../support/cinema.ts';
import { makeCharity, makeOrganiser } from '../support/events.ts';
import { makeRestaurant } from '../support/food.ts';

/** So few that buyers keep meeting. */
export const SEATS = ['A', 'B', 'C'].flatMap((row) => [1, 2, 3, 4, 5, 6].map((number) => `${row}${number}`));

export const several = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));

/** A hash carries its own cost, so the servers check these PINs by the usual code, but in microseconds. */
export async function cheapenPins({ db, ctx }) {
  const secret = Buffer.from(ctx.settings.pinPepper);
  const pinHash = await hash(DEV_PIN, { memoryCost: 8, timeCost: 1, secret });
  await db.updateTable('users').set({ pinHash }).execute();
}

async function makeShop({ db }) {
  const shop = { kind: 'retail', name: 'Corner Shop', city: 'Lagos', area: 'Yaba', discountPct: 7 };
  return db
    .insertInto('stores')
    .values({ ...shop, code: 'MART24' })
    .returning(['id as storeId', 'code'])
    .executeTakeFirstOrThrow();
}

/** The people and stores that a simulation begins with. */
export async function buildTown(server, customerCount) {
  const staffed = async (store) => ({
    owner: await server.user({ ownerOf: store.storeId }),
    staff: await server.user({ staffOf: store.storeId }),
    ...store,
  });
  async function adult(balanceKobo) {
    const customer = await server.user({ balanceKobo });
    await customer.put('/lottery/age-confirmation', { confirmed: true });
    return customer;
  }
  const smallCinema = { seatMap: Array(3).fill('oooooo'), movie: { runtimeMinutes: 45 } };

  await loadBillers(server.ctx);
  const town = {
    customers: await several(customerCount, () => adult(naira(40_000))),
    tycoons: await several(6, () => adult(naira(5_000_000))),
    admins: await several(2, () => server.user({ admin: true })),
    cinemas: await several(3, async () => staffed(await makeCinema(server, smallCinema))),
    organisers: await several(2, async () => staffed(await makeOrganiser(server))),
    restaurants: await several(2, () => makeRestaurant(server)),
    charity: await makeCharity(server),
    shop: await staffed(await makeShop(server)),
  };
  await cheapenPins(server);
  return town;
}
