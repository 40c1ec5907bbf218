import type { ManagedSong, SongForm } from '@faaji/contract/api/music';
import { audit } from '../../core/audit/audit.ts';
import type { Caller, Context } from '../../core/context.ts';
import { readAudio } from '../../core/uploads/checks.ts';
import { privateFileOf, privateUrl } from '../../core/uploads/passes.ts';
import { findPrivate } from '../../core/uploads/storage.ts';
import { type Database, onViolation } from '../../platform/database.ts';
import { notFound, Refusal } from '../../platform/errors.ts';
import { transact } from '../../platform/scope.ts';
import type { SongRow } from './tables.ts';

function statusOf({ clock }: Context, song: SongRow): ManagedSong['status'] {
  if (song.withdrawn) return 'withdrawn';
  return song.releaseAt > clock.now() ? 'scheduled' : 'released';
}

export const forAdmin = (ctx: Context, song: SongRow) => ({
  ...song,
  status: statusOf(ctx, song),
  audioUrl: privateUrl(ctx, song.audioFile),
  coverUrl: song.coverFile && privateUrl(ctx, song.coverFile),
});

export async function columnsOf(ctx: Context, { caller, body }: { caller: Caller; body: SongForm }) {
  const { title, artist, notes, releaseAt } = body;
  const audioFile = privateFileOf(body.audioUrl);
  const coverFile = body.coverUrl && privateFileOf(body.coverUrl);
  if (coverFile) await findPrivate(ctx, coverFile);
  const { durationMs } = await readAudio(await findPrivate(ctx, audioFile));
  return { title, artist, notes, releaseAt, audioFile, durationMs, coverFile, savedBy: caller.id };
}

const titleTaken = () => new Refusal('conflict', 'That artist already has a song with that title.');

/** Makes one change to a song, and logs it. */
export const changeSong = (
  ctx: Context,
  call: { caller: Caller; body: { reason: string } },
  action: string,
  write: (db: Database) => Promise<SongRow[]>,
) =>
  transact(ctx, async (tx) => {
    const [song] = await write(tx.db).catch(onViolation('one_song_per_title', titleTaken));
    if (!song) throw notFound('song')();
    await audit(tx, call, action, `${song.title} by ${song.artist}`);
    return forAdmin(tx, song);
  });
