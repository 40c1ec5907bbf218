import { IMAGE_WIDTHS, imageAtWidth } from '@faaji/contract/images';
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

/** A picture has a file for each width. */
function keysOf(id: string): Set<string> {
  const key = id.startsWith('/') ? publicKey(id) : privateKey(id);
  return new Set(IMAGE_WIDTHS.map((width) => imageAtWidth(key, width)));
}

async function check(tx: Transaction, upload: UploadRow): Promise<void> {
  const inUse = await isInUse(tx, upload.id);
  if (inUse || upload.inUse) return keepUpload(tx, upload.id, inUse);
  for (const key of keysOf(upload.id)) await tx.files.remove(key);
  await tx.db.deleteFrom('uploads').where('id', '=', upload.id).execute();
}

/** Deletes an upload that nothing used at two checks in a row. */
export const clearUploads: Sweep<Context> = {
  name: 'clear uploads',
  everyMs: 10 * MINUTE_MS,
  run: (ctx) =>
    eachDue(ctx, (db) => db.selectFrom('uploads').selectAll().where('checkAt', '<=', ctx.clock.now()), check),
};
