/** Two names are the same whatever their case, accents, spaces and punctuation. */
export const nameKey = (name: string): string =>
  name
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll('&', 'and')
    .replace(/[\p{M}\p{P}\p{Z}\p{C}]/gu, '');
