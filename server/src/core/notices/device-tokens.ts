import type { DeviceToken } from '@faaji/contract/api/notices';
import { onViolation } from '../../platform/database.ts';
import { notFound } from '../../platform/errors.ts';
import { lockName } from '../../platform/scope.ts';
import type { Caller, Transaction } from '../context.ts';

/** A phone has one owner at a time, so its token leaves any sign-in that had it before. */
export async function keepDeviceToken(tx: Transaction, caller: Caller, device: DeviceToken): Promise<void> {
  await lockName(tx, `device:${device.token}`);
  await tx.db.deleteFrom('deviceTokens').where('token', '=', device.token).execute();
  await tx.db
    .insertInto('deviceTokens')
    .values({ ...device, sessionId: caller.sessionId, userId: caller.id })
    .onConflict((conflict) => conflict.column('sessionId').doUpdateSet(device))
    .execute()
    .catch(onViolation('device_is_signed_in', notFound('sign-in')));
}
