import type { FileRule } from '@faaji/contract/files';
import { getDocumentAsync } from 'expo-document-picker';

export interface PickedFile {
  name: string;
  /** Some of a phone's file providers do not say. */
  bytes: number | undefined;
  /** What a request can send without reading it into memory: a browser's file, or its place on a phone. */
  content: Blob | { uri: string };
}

/** The file that the person picks, or nothing if they pick none. */
export async function pickFile({ mediaTypes }: FileRule): Promise<PickedFile | undefined> {
  const picked = (await getDocumentAsync({ type: mediaTypes, base64: false })).assets?.[0];
  return picked && { name: picked.name, bytes: picked.size, content: picked.file ?? { uri: picked.uri } };
}
