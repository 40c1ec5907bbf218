import { formatPhone, parsePhone } from '@faaji/contract/phone';
import type { Database } from '../platform/database.ts';
import { SetupError } from '../platform/errors.ts';
import { systemClock } from '../production/entry.ts';

/** Gives the role to the number on the command line, or takes it away, and returns that number. */
export async function setAdmin(database: Database, isAdmin: boolean): Promise<string> {
  const { value: phone, error } = parsePhone(process.argv.slice(2).join(''));
  if (error !== undefined) {
    throw new SetupError(`${error}\n  npm run ${isAdmin ? 'make' : 'remove'}-admin -- 0803 123 4567`);
  }
  const number = formatPhone(phone);

  // Asking for an account keeps a mistyped number from becoming an admin whenever its owner signs up.
  const noAccount = () =>
    new SetupError(`${number} has no account. Check the number, or sign in with it once.`);
  await database.transaction().execute(async (db) => {
    const user = await db
      .selectFrom('users')
      .select(['id', 'isAdmin'])
      .where('phone', '=', phone)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(noAccount);
    // A mistyped number must not pass for an admin who was removed.
    if (!user.isAdmin && !isAdmin) throw new SetupError(`${number} is not an admin. Check the number.`);
    if (user.isAdmin === isAdmin) return;

    await db.updateTable('users').set({ isAdmin }).where('id', '=', user.id).execute();
    await db
      .insertInto('auditLog')
      .values({
        adminId: user.id,
        action: isAdmin ? 'Made an admin' : 'Removed an admin',
        subject: number,
        reason: 'Run by the operator, from the command line',
        createdAt: systemClock.now(),
      })
      .execute();
  });
  return number;
}
