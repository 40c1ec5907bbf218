/** Every stored image exists at each of these widths, in pixels: a thumbnail, half a phone, a phone, and more. */
export const IMAGE_WIDTHS = [160, 300, 600, 800] as const;

/** The address of the smallest copy of an image that fills `widthPx`. */
export function imageAtWidth(url: string, widthPx: number): string {
  const width = IMAGE_WIDTHS.find((candidate) => candidate >= widthPx) ?? Math.max(...IMAGE_WIDTHS);
  return url.replace(/\d+\.webp$/, `${width}.webp`);
}
