import { DATABASE_URL, throwawayDatabase } from '../../dev/database.ts';
import { runEntry } from '../../src/platform/startup.ts';

/** Says once what is wrong with PostgreSQL, instead of failing every test. */
export const setup = () => runEntry(DATABASE_URL, async () => (await throwawayDatabase()).drop());
