import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from '../../src/core/context.ts';
import { imageUrl, saveImage } from '../../src/platform/images.ts';

/** Puts a file from the `media` folder into the server's storage, if it is not there, and returns its address. */
export async function demoMedia({ files }: Context, path: string): Promise<string> {
  const content = await readFile(join(import.meta.dirname, 'media', path));
  const isImage = path.endsWith('.webp');
  const url = isImage ? imageUrl(content) : `/media/${path}`;
  const key = url.replace('/media', 'public');
  if (!existsSync(join(files.directory, key)))
    await (isImage ? saveImage(files, content) : files.save(key, content));
  return url;
}
