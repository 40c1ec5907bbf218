import { addMs, DAY_MS } from '@faaji/contract/time';
import type { Context } from '../context.ts';

/** Longer than anyone leaves a form open. */
const GRACE_MS = 7 * DAY_MS;

/** Keeps an upload until its next check. It waits for a removal under way, so call it before saving. */
export async function keepUpload({ db, clock }: Context, id: string, inUse = false): Promise<void> {
  const state = { inUse, checkAt: addMs(clock.now(), GRACE_MS) };
  await db
    .insertInto('uploads')
    .values({ id, ...state })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(state))
    .execute();
}
