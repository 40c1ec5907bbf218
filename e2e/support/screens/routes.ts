import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { checkoutPath } from '../pay.ts';

/** Every route that has a file, such as `/tickets/[id]`. */
export const ROUTES = readdirSync(join(import.meta.dirname, '../../../app/src/app'), {
  recursive: true,
  encoding: 'utf8',
})
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => `/${file.replaceAll(/\(\w+\)\/|\/?index\.tsx$|\.tsx$/g, '')}`)
  .toSorted();

export const patternOf = (route) =>
  new RegExp(`^${route.replace('+', '\\+').replaceAll(/\[\w+\]/g, '[^/]+')}$`);

/** These have walks of their own. */
export const STAFF_ROUTES = ['/console/[place]/[slug]', '/merchant/[storeId]/door'];

/**
 * What a customer's route needs beyond its own address: `paths` to use in its place,
 * `taps` to make on arriving, and the buttons that open its `sheets`.
 */
export const stopsFor = ({
  movie,
  event,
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
}) => ({
  '/account': { sheets: ['Change PIN', 'Freeze account', 'Export your data', /^Sign out/] },
  '/activity': { sheets: ['Statement'] },
  '/airtime/rules/[id]': { paths: [`/airtime/rules/${rule.id}`], sheets: ['Delete'] },
  '/airtime/rules/[id]/edit': { paths: [`/airtime/rules/${rule.id}/edit`] },
  '/bills/pay/[code]': { paths: ['/bills/pay/imole-prepaid', '/bills/pay/okun-fibre'] },
  '/bills/tokens/[id]': { paths: [`/bills/tokens/${bill.id}`] },
  '/checkout': { paths: [checkoutPath({ kind: 'movie', holdId: hold.id })], sheets: ['Change card'] },
  '/donate/[storeId]': { paths: [`/donate/${charity.id}`] },
  '/events/[id]': { paths: [`/events/${event.id}`] },
  '/food/[id]': { paths: [`/food/${menu.id}`], taps: [/^Add /] },
  '/instore/[code]': { paths: [`/instore/${shop.code}`] },
  '/lottery': { sheets: ['Choose', 'Quick pick'] },
  '/movies': { sheets: ['All cinemas'] },
  '/movies/[id]': { paths: [`/movies/${movie.id}`, `/movies/${show.movieId}`] },
  '/music/player': { paths: ['/'], taps: ['Music', /^Play Third Mainland/, /^Third Mainland/] },
  '/orders/[id]': { paths: [`/orders/${order.id}`], sheets: ['Cancel order'] },
  '/payments/[id]': { paths: receipts.map(({ id }) => `/payments/${id}`) },
  '/rewards': { sheets: ['Redeem points'] },
  '/showtimes/[id]': { paths: [`/showtimes/${show.showtimeId}`] },
  '/tickets/[id]': { paths: [`/tickets/${ticket.id}`] },
  '/tickets/[id]/transfer': { paths: [`/tickets/${ticket.id}/transfer`] },
});
