import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { DAY_MS } from '@faaji/contract/time';
import type { Files } from '../ports.ts';

/** The folder of files that last only as long as one request. */
export const DRAFTS = 'drafts';

/** A process that is killed leaves its drafts behind. A new one may be another process's. */
async function clearOldDrafts(folder: string): Promise<void> {
  for (const name of await readdir(folder)) {
    const draft = await stat(join(folder, name)).catch(() => undefined);
    if (draft && draft.mtimeMs < Date.now() - DAY_MS) await rm(join(folder, name), { force: true });
  }
}

export async function diskFiles(directory: string): Promise<Files> {
  for (const folder of ['public', DRAFTS]) await mkdir(join(directory, folder), { recursive: true });
  await clearOldDrafts(join(directory, DRAFTS));
  return {
    directory,
    async save(key, content) {
      // Written aside and then renamed, so that nobody reads half a file and a failure leaves none.
      const draft = join(directory, DRAFTS, randomUUID());
      try {
        await writeFile(draft, content);
        await mkdir(dirname(join(directory, key)), { recursive: true });
        await rename(draft, join(directory, key));
      } finally {
        await rm(draft, { force: true });
      }
    },
    remove: (key) => rm(join(directory, key), { force: true, recursive: true }),
  };
}
