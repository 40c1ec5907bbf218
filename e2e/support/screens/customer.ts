import { naira } from '@faaji/contract/money';
import { addMs, DAY_MS } from '@faaji/contract/time';
import { demoId } from '../../../server/dev/demo/stores.ts';
import { buySeats, holdSeats, makeCinema } from '../../../server/test/support/cinema.ts';
import { buyTickets, makeEvent } from '../../../server/test/support/events.ts';
import { foodRequest, makeRestaurant } from '../../../server/test/support/food.ts';
import { openDraw } from '../../../server/test/support/lottery.ts';

export const LONG_NAME = 'Olúwafúnmiláyọ̀ Ọláọlúwakìítán Adéọlá-Akíntúndé';
const FRIEND_NAME = 'Mofẹ́olúwaṣọ́pẹ́ Ìbùkúnolúwa Ògúnbánjọ-Fáṣọlá';
const PLACE = 'Ọbáfẹ́mi Awólọ́wọ̀';

const firstOf = async (user, path) => (await user.get(path)).items[0];

/** Someone with a long name and ₦10,000,000.00 who has used every service, and the things that they used. */
export async function seasonedCustomer(server) {
  const user = await server.user({ displayName: LONG_NAME, balanceKobo: naira(10_000_000) });
  const friend = await server.user({ displayName: FRIEND_NAME });
  const [movie, demoEvent, charity, shop] = await Promise.all(
    ['/movies?search=Harbour+Lights', '/events', '/stores?kind=charity', '/stores?kind=retail'].map((path) =>
      firstOf(user, path),
    ),
  );
  const menu = { id: demoId('Iya Basira, Surulere') };
  const draw = await openDraw(server, user);
  const show = await makeCinema(server, {
    store: { name: `${PLACE} Picture Palace` },
    movie: { title: 'Ẹlẹ́ṣin and the Long Road Home to Ọ̀yọ́', posterUrl: movie.posterUrl },
    seatMap: Array(6).fill('ooo|ooo'),
    priceKobo: naira(12_500),
    format: 'IMAX',
  });
  const event = await makeEvent(server, { title: `A Night of Àpàlà at ${PLACE} Hall`, startsInMs: DAY_MS });
  const restaurant = await makeRestaurant(server, { name: 'Ìyá Olúwadámilọ́lá’s Àmàlà Kitchen' });

  // The card pays, and the friend sends back what was sent, so the balance stays whole.
  const buy = (request) => user.pay(request, user.card);
  const amountKobo = naira(125_000);
  const airtime = { phone: '08035550142', amountKobo: naira(50_000) };
  await user.put('/lottery/age-confirmation', { confirmed: true });
  await buy({ kind: 'lottery', drawId: draw.id, entries: [draw.losing.slice(-5)] });
  await buy({ kind: 'airtime', ...airtime });
  await buyTickets(user, event, 1, user.card);
  const order = await buy(foodRequest(restaurant));
  const seats = await buySeats(user, show, ['C3', 'C4'], user.card);
  const bill = await buy({
    kind: 'bill',
    billerCode: 'imole-prepaid',
    accountNumber: '04512278903',
    amountKobo,
  });
  const sent = await user.pay({ kind: 'send', phone: friend.phone, amountKobo, note: 'For the aṣọ ẹbí' });
  await friend.pay({ kind: 'send', phone: user.phone, amountKobo });
  await server.setGateway({ vend: 'fail' });
  const refunded = await buy({ kind: 'airtime', ...airtime });
  await server.setGateway({ vend: 'succeed' });
  await user.pay({
    kind: 'send',
    phone: friend.phone.replace('+23481', '+23491'),
    amountKobo: airtime.amountKobo,
  });

  const startsAt = addMs(server.clock.now(), 300 * DAY_MS);
  const rule = await user.post('/airtime-rules', {
    ...airtime,
    frequency: 'monthly',
    startsAt,
    pin: user.pin,
  });
  const hold = await holdSeats(user, show, ['E3', 'E4']);
  const ticket = (await user.get('/tickets')).items.find(({ seat }) => seat === 'C3');
  const receipts = [seats, bill, sent, refunded];
  return {
    user,
    movie,
    event: demoEvent,
    charity,
    shop,
    menu,
    show,
    order,
    bill,
    receipts,
    rule,
    hold,
    ticket,
  };
}
