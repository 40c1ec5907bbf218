import { MINUTE_MS } from '@faaji/contract/time';

export async function saveFile(name: string, mimeType: string, bytes: ArrayBuffer): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // Some browsers read the address only after asking where to save.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
}
