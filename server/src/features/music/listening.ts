import { basename } from 'node:path/posix';
import type { Context } from '../../core/context.ts';
import { issuePass, requirePass } from '../../core/uploads/passes.ts';
import { privateKey } from '../../core/uploads/storage.ts';
import { notFound } from '../../platform/errors.ts';
import type { SongRow } from './tables.ts';

/** Everything that a customer can have of a song comes through here. */
export const releasedSongs = ({ db, clock }: Context) =>
  db.selectFrom('songs').selectAll().where('releaseAt', '<=', clock.now()).where('withdrawn', '=', false);

export const findReleased = (ctx: Context, id: string): Promise<SongRow> =>
  releasedSongs(ctx).where('id', '=', id).executeTakeFirstOrThrow(notFound('song'));

// Naming the file stops a player from joining ranges of two recordings when one replaces the other.
const streamOf = ({ id, audioFile }: SongRow) => `song ${id} ${audioFile}`;

export function forListener(ctx: Context, song: SongRow) {
  const { pass, expiresAt } = issuePass(ctx, streamOf(song));
  return {
    ...song,
    coverUrl: song.coverFile && `/v1/songs/${song.id}/cover/${song.coverFile}`,
    streamUrl: `/v1/songs/${song.id}/stream/${pass}/${basename(song.audioFile)}`,
    streamExpiresAt: expiresAt,
  };
}

export function audioKey(ctx: Context, song: SongRow, pass: string): string {
  requirePass(ctx, streamOf(song), pass);
  return privateKey(song.audioFile);
}

export function coverKey(song: SongRow, { folder, name }: { folder: string; name: string }): string {
  if (!song.coverFile?.startsWith(`${folder}/`)) throw notFound('picture')();
  return privateKey(`${folder}/${name}`);
}
