import type { musicEndpoints } from '@faaji/contract/api/music';
import { DAY_MS, SECOND_MS } from '@faaji/contract/time';
import type { Handlers, Module } from '../../core/context.ts';
import { page } from '../../platform/pages.ts';
import { streamFile } from '../../platform/static.ts';
import { audioKey, coverKey, findReleased, forListener, releasedSongs } from './listening.ts';
import { changeSong, columnsOf, forAdmin } from './publishing.ts';

const COVER_KEPT_MS = 30 * DAY_MS;

const handlers: Handlers<typeof musicEndpoints> = {
  'GET /songs': async (ctx, { query }) => {
    const songs = await page(releasedSongs(ctx), query, 'songs.releaseAt', 'desc');
    return { ...songs, items: songs.items.map((song) => forListener(ctx, song)) };
  },

  'GET /songs/:id': async (ctx, { params }) => forListener(ctx, await findReleased(ctx, params.id)),

  'GET /songs/:id/stream/:pass/:name': async (ctx, { params, reply }) =>
    streamFile(ctx.files, audioKey(ctx, await findReleased(ctx, params.id), params.pass), reply),

  'GET /songs/:id/cover/:folder/:name': async (ctx, { params, reply }) => {
    const cover = await streamFile(ctx.files, coverKey(await findReleased(ctx, params.id), params), reply);
    // No shared cache may go on serving it once the song is withdrawn.
    reply.header('cache-control', `private, max-age=${COVER_KEPT_MS / SECOND_MS}`);
    return cover;
  },

  'GET /admin/songs': async (ctx, { query }) => {
    const songs = await page(ctx.db.selectFrom('songs').selectAll(), query, 'songs.releaseAt', 'desc');
    return { ...songs, items: songs.items.map((song) => forAdmin(ctx, song)) };
  },

  'POST /admin/songs': async (ctx, call) => {
    const columns = await columnsOf(ctx, call);
    return changeSong(ctx, call, 'Added a song', (db) =>
      db.insertInto('songs').values(columns).returningAll().execute(),
    );
  },

  'PUT /admin/songs/:id': async (ctx, call) => {
    const columns = await columnsOf(ctx, call);
    return changeSong(ctx, call, 'Edited a song', (db) =>
      db.updateTable('songs').set(columns).where('id', '=', call.params.id).returningAll().execute(),
    );
  },

  'PATCH /admin/songs/:id': (ctx, call) => {
    const { withdrawn } = call.body;
    return changeSong(ctx, call, withdrawn ? 'Withdrew a song' : 'Put a song back', (db) =>
      db.updateTable('songs').set({ withdrawn }).where('id', '=', call.params.id).returningAll().execute(),
    );
  },
};

export const music: Module = { handlers };
