import { createHash } from 'node:crypto';
import { IMAGE_WIDTHS } from '@faaji/contract/images';
import sharp from 'sharp';
import type { Files } from '../ports.ts';

const folderOf = (image: Buffer) => `images/${createHash('sha256').update(image).digest('hex').slice(0, 20)}`;

/** The address of an image's widest copy. */
export const imageUrl = (image: Buffer): string =>
  `/media/${folderOf(image)}/${Math.max(...IMAGE_WIDTHS)}.webp`;

/** Stores an image at every width that the app shows, and returns its address. */
export async function saveImage(files: Files, image: Buffer): Promise<string> {
  const folder = folderOf(image);
  for (const width of IMAGE_WIDTHS) {
    const copy = await sharp(image).autoOrient().resize({ width }).webp({ quality: 76 }).toBuffer();
    await files.save(`public/${folder}/${width}.webp`, copy);
  }
  return imageUrl(image);
}
