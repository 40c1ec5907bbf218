/** Every stored image exists at each of these widths, in pixels. */
export const IMAGE_WIDTHS = [160, 360, 800] as const;

/** The address of the smallest copy of an image that fills `widthPx`. */
export function imageAtWidth(url: string, widthPx: number): string {
  const width = IMAGE_WIDTHS.find((candidate) => candidate >= widthPx) ?? Math.max(...IMAGE_WIDTHS);
  return url.replace(/\d+\.webp$/, `${width}.webp`);
}
