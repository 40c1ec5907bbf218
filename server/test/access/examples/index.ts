import { endpoints } from '@faaji/contract/api';
import { accountExamples } from './account.ts';
import { adminExamples } from './admin.ts';
import { serviceExamples } from './services.ts';
import { storeExamples } from './stores.ts';

/**
 * A call that works, for every endpoint. Words after the route tell apart several examples of it. Each takes a
 * world and gives its `params`, `query`, and `body` or `file`, and as needed:
 * - `at`: the store that the path names, with its `owner` and `staff`.
 * - `as`: the caller, if not the world's usual one for the endpoint's `access`.
 * - `open`: fields whose id anyone may use, such as a movie's. Any other id is private until it is listed here.
 * - `unseen`: fields where someone else's value gets an answer that tells nothing, instead of a refusal.
 * - `stoppedByFreeze`: a frozen account may not do this.
 */
const examples = { ...accountExamples, ...serviceExamples, ...storeExamples, ...adminExamples };

export const EXAMPLE_NAMES = Object.keys(examples);

export const routeOf = (name) => name.split(' ', 2).join(' ');

export async function exampleOf(name, world) {
  const route = routeOf(name);
  const endpoint = endpoints[route];
  const { params, query, body, ...rest } = await examples[name](world);
  const { customer, admin } = world;
  const as = { customer, admin, staff: rest.at?.staff, owner: rest.at?.owner }[endpoint.access];
  const sent = JSON.parse(JSON.stringify({ params: { storeId: rest.at?.storeId, ...params }, query, body }));
  return { route, endpoint, as, open: [], unseen: [], ...rest, ...sent };
}
