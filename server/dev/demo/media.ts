import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Context } from '../../src/core/context.ts';
import { imageUrl, publicKey, saveImage, saveVideo, videoUrl } from '../../src/core/uploads/storage.ts';

export const demoFile = (name: string): string => join(import.meta.dirname, 'media', name);

/** Puts a file from the `media` folder into the server's storage, if it is not there, and returns its address. */
export async function demoMedia(ctx: Context, name: string): Promise<string> {
  const [urlOf, save] = name.endsWith('.mp4') ? [videoUrl, saveVideo] : [imageUrl, saveImage];
  const url = await urlOf(demoFile(name));
  return existsSync(join(ctx.files.directory, publicKey(url))) ? url : save(ctx, demoFile(name));
}
