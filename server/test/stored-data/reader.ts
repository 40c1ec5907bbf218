import { endpoints } from '@faaji/contract/api';
import { addMs, DAY_MS, lagosDate } from '@faaji/contract/time';
import { CUSTOMER } from './dump.ts';

const READS = Object.entries(endpoints)
  .filter(([route, { produces }]) => route.startsWith('GET ') && produces !== 'text/event-stream')
  .map(([route, endpoint]) => ({ ...endpoint, path: route.slice('GET '.length) }));

function queryFor({ path, query }, now) {
  const [from, to] = [-7, 1].map((days) => lagosDate(addMs(now, days * DAY_MS)));
  if (path.endsWith('/showtimes')) return `date=${to}`;
  const samples = { from, to, month: to.slice(0, 7), network: 'MTN', phone: CUSTOMER };
  const isRequired = ([name]) => query?.shape[name]?.safeParse(undefined).success === false;
  return new URLSearchParams(Object.entries(samples).filter(isRequired)).toString();
}

/** The addresses at which this person may read an endpoint that needs no id but a store's. */
function addressesFor({ path, access }, me, stores) {
  if (/:(?!storeId)/.test(path) || path === '/instore/store') return [];
  if (access === 'admin' && me.role !== 'admin') return [];
  if (!path.includes(':storeId')) return [path];
  return (access === 'admin' ? stores : me.stores.filter(({ role }) => role === 'owner'))
    .filter(({ kind }) => kind === 'restaurant' || !path.endsWith('/delivery'))
    .map(({ id }) => path.replace(':storeId', id));
}

/** Reads all that these people may, and opens each item listed. Returns how many items each list gave. */
export async function readEverything(people, now) {
  const counts = {};
  for (const person of people) {
    const [me, stores] = [await person.get('/me'), (await person.get('/stores')).items];
    for (const read of READS) {
      const opens = READS.some(
        ({ path }) => path !== read.path && path.replace(/\/:(id|\w+Id)$/, '') === read.path,
      );
      for (const address of addressesFor(read, me, stores)) {
        const { items } = await person.get(`${address}?${queryFor(read, now)}`);
        if (!items) continue;
        counts[read.path] = (counts[read.path] ?? 0) + items.length;
        const details = read.path === '/activity' ? '/payments' : opens && address;
        if (details) await Promise.all(items.map(({ id }) => person.get(`${details}/${id}`)));
      }
    }
  }
  return counts;
}
