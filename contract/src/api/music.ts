import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import type { Endpoints, Wire } from './endpoint.ts';
import { filled, id, instant, pageOf, pageQuery, reason, text } from './fields.ts';
import { uploadedAudio, uploadedPrivateImage } from './uploads.ts';

const details = z.object({
  id,
  title: z.string(),
  artist: z.string(),
  notes: z.string(),
  releaseAt: instant,
  durationMs: z.int(),
  coverUrl: z.string().nullable(),
});

const song = details.extend({
  streamUrl: z.string().describe('Signed, and takes range requests. Ask for the song again to renew it.'),
  streamExpiresAt: instant,
});
export type Song = Wire<typeof song>;

const managedSong = details.extend({
  audioUrl: z.string(),
  status: z.enum(['scheduled', 'released', 'withdrawn']),
});
export type ManagedSong = Wire<typeof managedSong>;

const songForm = z.object({
  title: filled('a title'),
  artist: filled('the artist'),
  notes: text(LIMITS.aboutLength).default(''),
  releaseAt: instant,
  audioUrl: uploadedAudio,
  coverUrl: uploadedPrivateImage.nullable().default(null),
  reason,
});
export type SongForm = z.output<typeof songForm>;

export const musicEndpoints = {
  'GET /songs': {
    summary: 'Released songs, newest first',
    access: 'customer',
    query: pageQuery,
    answer: pageOf(song),
  },
  'GET /songs/:id': { summary: 'One released song', access: 'customer', answer: song },
  'GET /songs/:id/stream/:pass/:name': {
    summary: 'A released song’s audio, by its `streamUrl`',
    access: 'anyone',
    produces: 'audio/*',
  },
  'GET /songs/:id/cover/:folder/:name': {
    summary: 'A released song’s art, by its `coverUrl`',
    access: 'anyone',
    produces: 'image/webp',
  },
  'GET /admin/songs': {
    summary: 'Every song, latest release first',
    access: 'admin',
    query: pageQuery,
    answer: pageOf(managedSong),
  },
  'POST /admin/songs': {
    summary: 'Add a song, which stays hidden until `releaseAt`',
    access: 'admin',
    body: songForm,
    answer: managedSong,
  },
  'PUT /admin/songs/:id': { summary: 'Edit a song', access: 'admin', body: songForm, answer: managedSong },
  'PATCH /admin/songs/:id': {
    summary: 'Withdraw a song, or put it back',
    access: 'admin',
    body: z.object({ withdrawn: z.boolean(), reason }),
    answer: managedSong,
  },
} as const satisfies Endpoints;
