import { IMAGE_WIDTHS, imageAtWidth } from '@faaji/contract/images';
import pLimit from 'p-limit';
import sharp from 'sharp';
import type { Files } from '../ports.ts';

export const WIDEST_COPY = `${Math.max(...IMAGE_WIDTHS)}.webp`;

/** No copy is taller than this many times its width. */
const TALLEST_SHAPE = 3;

// Decoding uses the thread pool that PIN checks and files share.
const decoders = pLimit(2);

export interface ImageCopy {
  width: number;
  content: Buffer;
}

/** Reads only the header, so it is safe on an image of any size. */
export async function countPixels(path: string): Promise<number> {
  const { width, height } = await sharp(path, { limitInputPixels: false }).metadata();
  return width * height;
}

/** An image at every width that the app shows, upright and without its metadata. */
export const resizeImage = (path: string): Promise<ImageCopy[]> =>
  decoders.map(IMAGE_WIDTHS, async (width) => ({
    width,
    content: await sharp(path)
      .autoOrient()
      .resize({ width, height: width * TALLEST_SHAPE, fit: 'inside', withoutEnlargement: true })
      .webp({ quality: 76 })
      .toBuffer(),
  }));

/** `key` names the widest copy. That is saved last, so where it exists the others do. */
export async function saveCopies(files: Files, key: string, copies: ImageCopy[]): Promise<void> {
  for (const { width, content } of copies) await files.save(imageAtWidth(key, width), content);
}
