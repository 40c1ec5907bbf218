import { MINUTE_MS } from '@faaji/contract/time';
import { sql } from 'kysely';
import { eachDue, type Sweep } from '../../platform/sweeps.ts';
import type { Context, Transaction } from '../context.ts';
import { keepUpload } from './keep.ts';
import { privateKey, publicKey } from './storage.ts';
import type { UploadRow } from './tables.ts';

/** Goes by the names of columns, so that a new feature cannot lose its files by missing a list. */
async function isInUse({ db }: Context, id: string): Promise<boolean> {
  const { rows: columns } = await sql<{ tableName: string; columnName: string }>`
    select table_name, column_name from information_schema.columns
    where table_schema = current_schema and data_type = 'text' and column_name ~ '_(url|file)$'`.execute(db);
  const uses = columns.map(
    ({ tableName, columnName }) =>
      sql`select from ${sql.table(tableName)} where ${sql.ref(columnName)} = ${id}`,
  );
  const { rows } = await sql`${sql.join(uses, sql` union all `)} limit 1`.execute(db);
  return rows.length > 0;
}

/** The file or the folder that is named for an upload's content. A picture's folder holds all its widths. */
const placeOf = (id: string) =>
  (id.startsWith('/') ? publicKey(id) : privateKey(id)).replace(/(?<=\/[\da-f]{20})\/.*/, '');

async function check(tx: Transaction, upload: UploadRow): Promise<void> {
  const inUse = await isInUse(tx, upload.id);
  if (inUse || upload.inUse) return keepUpload(tx, upload.id, inUse);
  await tx.files.remove(placeOf(upload.id));
  await tx.db.deleteFrom('uploads').where('id', '=', upload.id).execute();
}

/** Deletes an upload that nothing used at two checks in a row. */
export const clearUploads: Sweep<Context> = {
  name: 'clear uploads',
  everyMs: 10 * MINUTE_MS,
  run: (ctx) =>
    eachDue(ctx, (db) => db.selectFrom('uploads').selectAll().where('checkAt', '<=', ctx.clock.now()), check),
};
