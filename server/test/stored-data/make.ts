// Writes dump.sql, and needs pg_dump. Once a version is released, keep its dump: later ones must open it.
import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { throwawayDatabase } from '../../dev/database.ts';
import { startDev } from '../../dev/start-dev.ts';
import { devControls } from '../support/client.ts';
import { DUMP, emptyTablesIn } from './dump.ts';
import { playStory } from './story.ts';

const PORTABLE = ['--rows-per-insert=1000', '--no-owner', '--no-privileges', '--no-comments'];
/** Comments, blank lines, psql's own commands, and a setting that PostgreSQL 15 lacks. */
const UNWANTED_LINES = /^(--.*|\\.*|SET transaction_timeout.*)?\n/gm;

const database = await throwawayDatabase();
try {
  const server = await startDev({ databaseUrl: database.url });
  await playStory({ ...server, ...devControls(server.url), db: server.ctx.db }).finally(server.stop);

  const dump = execFileSync('pg_dump', [...PORTABLE, database.url], { encoding: 'utf8' });
  const empty = emptyTablesIn(dump);
  if (empty.length > 0) throw new Error(`story.ts leaves no rows in ${empty.join(', ')}.`);
  await writeFile(DUMP, dump.replace(UNWANTED_LINES, ''));
  console.log(`Wrote ${DUMP}`);
} finally {
  await database.drop();
}
