import type { Caller, Transaction } from '../context.ts';

/** Logs an admin's action for good, in the transaction that takes it: `'Scheduled a song'`, and to what. */
export async function audit(
  tx: Transaction,
  { caller, body }: { caller: Caller; body: { reason: string } },
  action: string,
  subject: string,
): Promise<void> {
  await tx.db
    .insertInto('auditLog')
    .values({ adminId: caller.id, action, subject, reason: body.reason, createdAt: tx.clock.now() })
    .execute();
}
