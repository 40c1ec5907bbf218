import { runOnDatabase } from '../production/entry.ts';
import { setAdmin } from './set-admin.ts';

await runOnDatabase(async (db) => {
  console.log(`${await setAdmin(db, false)} is no longer an admin.`);
});
