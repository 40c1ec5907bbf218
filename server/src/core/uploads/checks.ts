import { askFor, AUDIO_FILE, type FileRule, IMAGE_FILE, VIDEO_FILE } from '@faaji/contract/files';
import { LIMITS } from '@faaji/contract/limits';
import { SECOND_MS } from '@faaji/contract/time';
import { fileTypeFromFile } from 'file-type';
import { parseFile } from 'music-metadata';
import { Refusal } from '../../platform/errors.ts';
import { countPixels, type ImageCopy, resizeImage } from '../../platform/images.ts';
import { isCutShort } from './mp3.ts';

const MEGAPIXEL = 1_000_000;

const wrongKind = (rule: FileRule) =>
  new Refusal('wrong_file', `We can’t use that kind of file. ${askFor(rule)}`);

function refuseDamaged(): never {
  throw new Refusal('wrong_file', 'That file is damaged or incomplete. Save it again, or choose another.');
}

/** What the content says that a file is, whatever it was named or labelled. */
async function requireFormat(path: string, rule: FileRule, formats: string[]): Promise<string> {
  const format = (await fileTypeFromFile(path).catch(refuseDamaged))?.ext;
  if (!format || !formats.includes(format)) throw wrongKind(rule);
  return format;
}

export async function readImage(path: string): Promise<ImageCopy[]> {
  await requireFormat(path, IMAGE_FILE, ['jpg', 'png', 'webp']);
  if ((await countPixels(path).catch(refuseDamaged)) > LIMITS.imagePixels) {
    const most = LIMITS.imagePixels / MEGAPIXEL;
    throw new Refusal('too_large', `That picture is too large. Choose one of up to ${most} megapixels.`);
  }
  return resizeImage(path).catch(refuseDamaged);
}

async function readTracks(path: string) {
  const { format } = await parseFile(path, { duration: true, skipCovers: true }).catch(refuseDamaged);
  const durationMs = Math.round((format.duration ?? 0) * SECOND_MS);
  if (!format.hasAudio && !format.hasVideo) refuseDamaged();
  return { hasVideo: format.hasVideo, durationMs };
}

export async function checkVideo(path: string): Promise<void> {
  await requireFormat(path, VIDEO_FILE, ['mp4', 'm4v']);
  if (!(await readTracks(path)).hasVideo) throw wrongKind(VIDEO_FILE);
}

export async function readAudio(path: string): Promise<{ extension: string; durationMs: number }> {
  const format = await requireFormat(path, AUDIO_FILE, ['mp3', 'm4a', 'mp4']);
  const { hasVideo, durationMs } = await readTracks(path);
  if (hasVideo) throw wrongKind(AUDIO_FILE);
  if (!durationMs || !Number.isSafeInteger(durationMs)) refuseDamaged();
  if (format === 'mp3' && (await isCutShort(path))) refuseDamaged();
  return { extension: format === 'mp3' ? 'mp3' : 'm4a', durationMs };
}
