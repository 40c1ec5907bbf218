import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { access } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { Refusal } from '../../platform/errors.ts';
import { saveCopies, WIDEST_COPY } from '../../platform/images.ts';
import type { Context } from '../context.ts';
import { checkVideo, readAudio, readImage } from './checks.ts';
import { keepUpload } from './keep.ts';

/** New content gets a new name, so a stored file can be cached for good and a repeat takes no more room. */
async function nameOf(path: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex').slice(0, 20);
}

export const imageUrl = async (path: string): Promise<string> =>
  `/media/images/${await nameOf(path)}/${WIDEST_COPY}`;

export const videoUrl = async (path: string): Promise<string> => `/media/videos/${await nameOf(path)}.mp4`;

export const publicKey = (url: string): string => url.replace('/media', 'public');

export async function saveImage(ctx: Context, path: string): Promise<string> {
  const [copies, url] = [await readImage(path), await imageUrl(path)];
  await keepUpload(ctx, url);
  await saveCopies(ctx.files, publicKey(url), copies);
  return url;
}

export async function saveVideo(ctx: Context, path: string): Promise<string> {
  await checkVideo(path);
  const url = await videoUrl(path);
  await keepUpload(ctx, url);
  await ctx.files.save(publicKey(url), createReadStream(path));
  return url;
}

/** A private file is known as `folder/name`, and has no lasting address. */
export const privateKey = (file: string): string => `private/${file}`;

/** The path of a private file that a form names. */
export async function findPrivate({ files }: Context, file: string): Promise<string> {
  const path = join(files.directory, privateKey(file));
  await access(path).catch(() => {
    throw new Refusal('invalid_request', 'We can’t find that upload. Upload the file again.');
  });
  return path;
}

export async function savePrivateImage(ctx: Context, path: string): Promise<string> {
  const [copies, file] = [await readImage(path), `${await nameOf(path)}/${WIDEST_COPY}`];
  await keepUpload(ctx, file);
  await saveCopies(ctx.files, privateKey(file), copies);
  return file;
}

export async function savePrivateAudio(ctx: Context, path: string): Promise<string> {
  const { extension } = await readAudio(path);
  const file = `${await nameOf(path)}/audio.${extension}`;
  await keepUpload(ctx, file);
  await ctx.files.save(privateKey(file), createReadStream(path));
  return file;
}
