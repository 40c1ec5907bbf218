import { LIMITS, MEGABYTE } from './limits.ts';

/** What an endpoint takes when its whole body is one file. */
export interface FileRule {
  /** Finishes the sentence "Choose …". */
  name: string;
  /** What the file picker offers. The server goes by the content alone. */
  mediaTypes: string[];
  maxBytes: number;
}

export const IMAGE_FILE: FileRule = {
  name: 'a JPEG, PNG or WebP picture',
  mediaTypes: ['image/jpeg', 'image/png', 'image/webp'],
  maxBytes: LIMITS.imageBytes,
};

export const VIDEO_FILE: FileRule = {
  name: 'an MP4 video',
  mediaTypes: ['video/mp4', 'video/x-m4v'],
  maxBytes: LIMITS.videoBytes,
};

export const AUDIO_FILE: FileRule = {
  name: 'an MP3 or M4A recording',
  mediaTypes: ['audio/mpeg', 'audio/mp4', 'audio/x-m4a'],
  maxBytes: LIMITS.audioBytes,
};

export const askFor = ({ name, maxBytes }: FileRule): string =>
  `Choose ${name} of up to ${maxBytes / MEGABYTE} MB.`;

export const fileSizeError = (bytes: number, rule: FileRule): string | undefined =>
  bytes > rule.maxBytes ? `That file is too large. ${askFor(rule)}` : undefined;
