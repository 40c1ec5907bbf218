import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands a file to its owner. On a phone that is the share sheet, from which it can be kept or sent on. */
export async function saveFile(name: string, mimeType: string, bytes: ArrayBuffer): Promise<void> {
  const file = new File(Paths.cache, 'downloads', name);
  // The app that receives a file may read it after the sheet has closed, so each clears out the one before.
  if (file.parentDirectory.exists) file.parentDirectory.delete();
  file.create({ intermediates: true });
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
