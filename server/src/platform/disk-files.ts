import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Files } from '../ports.ts';

export async function diskFiles(directory: string): Promise<Files> {
  await mkdir(join(directory, 'public'), { recursive: true });
  return {
    directory,
    async save(key, content) {
      // Written aside and then renamed, so that nobody reads half a file and a failure leaves none.
      const draft = join(directory, `${randomUUID()}.draft`);
      try {
        await writeFile(draft, content);
        await mkdir(dirname(join(directory, key)), { recursive: true });
        await rename(draft, join(directory, key));
      } finally {
        await rm(draft, { force: true });
      }
    },
    remove: (key) => rm(join(directory, key), { force: true }),
  };
}
