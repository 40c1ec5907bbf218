import { readFile } from 'node:fs/promises';
import pg from 'pg';
import { ANSWER_CHECKS } from './checks/answers.ts';
import { GATEWAY_CHECKS } from './checks/gateway.ts';
import { GOODS_CHECKS } from './checks/goods.ts';
import { MONEY_CHECKS } from './checks/money.ts';
import { SIGHTINGS } from './checks/sightings.ts';

export const CHECKS = Object.entries({
  ...MONEY_CHECKS,
  ...GATEWAY_CHECKS,
  ...GOODS_CHECKS,
  ...ANSWER_CHECKS,
});

const VIEWS = await readFile(new URL('checks/views.sql', import.meta.url), 'utf8');
const EXAMPLES = 3;

/** Judges a database from the outside, over a connection of its own. */
export async function openAuditor(databaseUrl) {
  const pool = new pg.Pool({ connectionString: databaseUrl, max: 1, idleTimeoutMillis: 0 });
  const rows = async (query, values?) => (await pool.query(query, values)).rows;
  const told = [];
  let complaints = 0;
  await rows('create schema if not exists dev; create table dev.denials (reference text not null)');

  return {
    rows,
    hasComplaints: () => complaints > 0,

    /** Keeps something that a client asked for or heard, to be held against the database later. */
    note: (what, id, detail?, kobo?) => {
      told.push({ turn: told.length, what, id, detail, kobo });
      if (what === 'complaint') complaints++;
    },

    /** Ends every other connection to this database, and to no other. */
    cutConnections: () =>
      rows(`select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`),

    async unseen() {
      const missing = [];
      for (const [name, query] of Object.entries(SIGHTINGS))
        if ((await rows(`${query} limit 1`)).length === 0) missing.push(name);
      return missing;
    },

    /** The checks that fail, by name, each with a few of the rows at fault. */
    async violations() {
      await rows('begin isolation level repeatable read; set local jit = off');
      await rows(
        `create temp table told as
        select * from json_to_recordset($1) as told (turn int, what text, id uuid, detail text, kobo bigint)`,
        [JSON.stringify(told)],
      );
      await rows(VIEWS);
      const found = {};
      for (const [name, query] of CHECKS) {
        const faults = await rows(query);
        if (faults.length > 0) found[name] = faults.slice(0, EXAMPLES);
      }
      await rows('rollback');
      return found;
    },

    close: () => pool.end(),
  };
}
