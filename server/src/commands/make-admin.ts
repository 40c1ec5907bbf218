import { formatPhone, parsePhone } from '@faaji/contract/phone';
import { SetupError } from '../platform/errors.ts';
import { runOnDatabase, systemClock } from '../production/entry.ts';

await runOnDatabase(async (database) => {
  const { value: phone, error } = parsePhone(process.argv.slice(2).join(''));
  if (error !== undefined) throw new SetupError(`${error}\n  npm run make-admin -- 0803 123 4567`);
  const number = formatPhone(phone);

  // Asking for an account keeps a mistyped number from becoming an admin whenever its owner signs up.
  const noAccount = () =>
    new SetupError(`${number} has no account. Sign in with it once, then run this again.`);
  await database.transaction().execute(async (db) => {
    const { id: adminId } = await db
      .updateTable('users')
      .set({ isAdmin: true })
      .where('phone', '=', phone)
      .returning('id')
      .executeTakeFirstOrThrow(noAccount);
    const reason = 'Run by the operator, from the command line';
    await db
      .insertInto('auditLog')
      .values({ adminId, action: 'Made an admin', subject: number, reason, createdAt: systemClock.now() })
      .execute();
  });
  console.log(`${number} is an admin. The admin console is under Account in the app.`);
});
