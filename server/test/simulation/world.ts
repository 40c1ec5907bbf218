import { startDev } from '../../dev/start-dev.ts';
import { devControls } from '../support/client.ts';
import { buildTown } from './town.ts';

/** Only the newest few of anything are acted on, so that people keep getting in each other's way. */
const REMEMBERED = 6;

/** Builds the town through a server of its own, then points everyone in it at the fleet. */
async function settleTown(databaseUrl, network, customerCount) {
  const server = await startDev({ databaseUrl });
  server.drain();
  const people = [];
  async function user(options) {
    const person = await devControls(server.url).user(options);
    people.push(person);
    return person;
  }
  const town = await buildTown({ ...server, db: server.ctx.db, user }, customerCount).finally(server.stop);
  for (const person of people) Object.assign(person, network.connect(person));
  return town;
}

/** What every action shares: the town, what has lately happened in it, and a record of what clients were told. */
export async function openWorld({ databaseUrl, auditor, fleet, network, customers }) {
  const recent = {
    movie: [],
    event: [],
    payment: [],
    pending: [],
    tickets: [],
    waiting: [],
    order: [],
    held: [],
    sale: [],
  };
  let strangerCount = 0;
  const newStranger = () => `+234703${String(strangerCount++).padStart(7, '0')}`;

  return {
    ...(await settleTown(databaseUrl, network, customers)),
    now: fleet.now,
    urls: fleet.urls,
    rows: auditor.rows,
    note: auditor.note,
    newStranger,
    /** Numbers that have no account yet. */
    strangers: [newStranger(), newStranger(), newStranger()],
    recent,
    remember: (type, subject) => void (recent[type] = [subject, ...recent[type]].slice(0, REMEMBERED)),
    forget: (type, subject) => void (recent[type] = recent[type].filter((other) => other !== subject)),
  };
}
