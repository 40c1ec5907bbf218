import { z } from 'zod';
import { AUDIO_FILE, IMAGE_FILE, VIDEO_FILE } from '../files.ts';
import { IMAGE_WIDTHS } from '../images.ts';
import { LIMITS } from '../limits.ts';
import type { Endpoints } from './endpoint.ts';

const FOLDER = '[0-9a-f]{20}';
const WIDEST_COPY = `${Math.max(...IMAGE_WIDTHS)}\\.webp`;
const PRIVATE_FOLDER = `/v1/private-media/[\\w.-]+/${FOLDER}`;

function ownAddress(pattern: string, thing: string) {
  const whole = new RegExp(`^${pattern}$`);
  return z
    .string()
    .max(LIMITS.urlLength)
    .refine((url) => whole.test(url), `Upload the ${thing} first. An address elsewhere can’t be used.`)
    .describe('The `url` that an upload answered with.');
}

export const uploadedImage = ownAddress(`/media/images/${FOLDER}/${WIDEST_COPY}`, 'picture');
export const uploadedVideo = ownAddress(`/media/videos/${FOLDER}\\.mp4`, 'video');
export const uploadedPrivateImage = ownAddress(`${PRIVATE_FOLDER}/${WIDEST_COPY}`, 'picture');
export const uploadedAudio = ownAddress(`${PRIVATE_FOLDER}/audio\\.(mp3|m4a)`, 'recording');

const answer = z.object({ url: z.string() });
const image = { summary: 'Upload a picture, which anyone may then fetch', file: IMAGE_FILE, answer };
const video = { summary: 'Upload a video, which anyone may then fetch', file: VIDEO_FILE, answer };

export const uploadEndpoints = {
  'POST /stores/:storeId/uploads/image': { ...image, access: 'owner' },
  'POST /stores/:storeId/uploads/video': { ...video, access: 'owner' },
  'POST /admin/uploads/image': { ...image, access: 'admin' },
  'POST /admin/uploads/video': { ...video, access: 'admin' },
  'POST /admin/uploads/private-image': {
    ...image,
    summary: 'Upload a picture, which only a signed address can fetch',
    access: 'admin',
  },
  'POST /admin/uploads/audio': {
    summary: 'Upload a recording, which only a signed address can fetch',
    access: 'admin',
    file: AUDIO_FILE,
    answer,
  },
  'GET /private-media/:pass/:folder/:name': {
    summary: 'A private upload, by the short-lived signed address that an admin was given',
    access: 'anyone',
    produces: '*/*',
  },
} as const satisfies Endpoints;
