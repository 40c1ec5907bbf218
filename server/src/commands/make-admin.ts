import { runOnDatabase } from '../production/entry.ts';
import { setAdmin } from './set-admin.ts';

await runOnDatabase(async (db) => {
  console.log(`${await setAdmin(db, true)} is an admin. The admin console is under Account in the app.`);
});
