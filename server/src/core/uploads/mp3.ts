import { openAsBlob } from 'node:fs';

const ID3_HEADER_BYTES = 10;
const FIRST_FRAME_BYTES = 64;
const [HAS_FRAME_COUNT, HAS_BYTE_COUNT] = [1, 2];

/**
 * Any part of an MP3 plays, so only the length that its encoder wrote in the first frame shows a cut.
 * music-metadata reads that length, but does not report it.
 */
export async function isCutShort(path: string): Promise<boolean> {
  const file = await openAsBlob(path);
  const read = async (start: number, bytes: number) =>
    Buffer.concat([new Uint8Array(await file.slice(start, start + bytes).arrayBuffer())], bytes);

  const head = await read(0, ID3_HEADER_BYTES);
  const tagBytes = ID3_HEADER_BYTES + head.subarray(6).reduce((size, byte) => size * 128 + byte, 0);
  const frame = await read(head.indexOf('ID3') === 0 ? tagBytes : 0, FIRST_FRAME_BYTES);

  const flagsAt = /^.{13,38}(Xing|Info)/s.exec(frame.toString('latin1'))?.[0].length;
  if (!flagsAt) return false;
  const flags = frame.readUInt32BE(flagsAt);
  const countAt = flagsAt + (flags & HAS_FRAME_COUNT ? 8 : 4);
  return Boolean(flags & HAS_BYTE_COUNT) && frame.readUInt32BE(countAt) > file.size;
}
