import { join } from 'node:path';
import sharp from 'sharp';

const GAP = 32;
const GROUND = '#E3DDCB';

export async function shoot(page, colorScheme = 'light') {
  await page.emulateMedia({ colorScheme });
  await page.mouse.move(0, 0);
  await page.waitForFunction(
    () => document.fonts.status === 'loaded' && !document.querySelector('[aria-label=Loading]'),
  );
  await page.waitForTimeout(500);
  return page.screenshot();
}

/** Saves screenshots of one size side by side, as one of the manual's images. */
export async function saveSheet(name, shots) {
  const row = { across: shots.length, shim: GAP, background: GROUND };
  await (shots.length === 1 ? sharp(shots[0]) : sharp(shots, { join: row }))
    .extend({ top: GAP, bottom: GAP, left: GAP, right: GAP, background: GROUND })
    .webp({ quality: 80 })
    .toFile(join(import.meta.dirname, `../../docs/images/${name}.webp`));
}
