import type { Song } from '@faaji/contract/api/music';
import { MINUTE_MS, SECOND_MS } from '@faaji/contract/time';
import { create } from 'zustand';
import { api } from '../../api/client';
import { serverNow } from '../../api/clock';
import { hasCode } from '../../api/errors';

/** Any further into a song than this, "previous" starts it again. */
const OPENING_MS = 3 * SECOND_MS;
/** A stream that fails this soon after getting a new address did not fail for its age. */
const JUST_RENEWED_MS = MINUTE_MS;

interface Playback {
  queue: Song[];
  song?: Song;
  /** Missing while a new address is on its way, and after a failure. */
  url?: string;
  renewedAtMs: number;
  playing: boolean;
  waiting: boolean;
  positionMs: number;
  cue: { atMs: number };
  problem?: string;
}

const STOPPED: Playback = {
  queue: [],
  renewedAtMs: 0,
  playing: false,
  waiting: false,
  positionMs: 0,
  cue: { atMs: 0 },
};

export const usePlayback = create(() => STOPPED);
const { getState, setState } = usePlayback;

const hasExpired = (song: Song) => Date.parse(song.streamExpiresAt) <= serverNow();

/** Fetches a new address for the song, and carries on from the same place. */
async function renew(song: Song): Promise<void> {
  const settle = (change: Partial<Playback>) => getState().song === song && setState(change);
  setState(({ positionMs }) => ({
    url: undefined,
    problem: undefined,
    waiting: true,
    cue: { atMs: positionMs },
  }));
  try {
    const fresh = await api('GET /songs/:id', { params: { id: song.id } });
    settle({ song: fresh, url: fresh.streamUrl, renewedAtMs: serverNow() });
  } catch (error) {
    settle(failure(hasCode(error, 'not_found') ? 'This song is no longer available.' : undefined));
  }
}

const failure = (problem = 'That didn’t load. Press play to retry.') => ({
  problem,
  url: undefined,
  playing: false,
});

export function start(song: Song, queue: Song[]): void {
  setState({ ...STOPPED, queue, song, url: song.streamUrl, playing: true, waiting: true }, true);
  if (hasExpired(song)) void renew(song);
}

export const stop = (): void => setState(STOPPED, true);

export function setPlaying(playing: boolean): void {
  const { song, problem } = getState();
  setState({ playing });
  if (playing && song && problem) void renew(song);
}

export const seek = (atMs: number): void => setState({ positionMs: atMs, cue: { atMs } });

const neighbour = ({ queue, song }: Playback, step: number) =>
  queue[queue.findIndex(({ id }) => id === song?.id) + step];

export const nextSong = (playback: Playback): Song | undefined => neighbour(playback, 1);

/** After the last song it stops, so a forgotten player uses no more data. */
export function playNext(): void {
  const next = nextSong(getState());
  if (next) return start(next, getState().queue);
  setPlaying(false);
  seek(0);
}

export function playPrevious(): void {
  const playback = getState();
  const previous = playback.positionMs < OPENING_MS && neighbour(playback, -1);
  if (previous) start(previous, playback.queue);
  else seek(0);
}

/** An old address is kept until more audio is needed, so that what has loaded is not paid for twice. */
export function noteWaiting(waiting: boolean): void {
  const { song } = getState();
  setState({ waiting });
  if (waiting && song && hasExpired(song)) void renew(song);
}

export function recover(): void {
  const { song, renewedAtMs } = getState();
  if (song && serverNow() - renewedAtMs > JUST_RENEWED_MS) void renew(song);
  else setState(failure());
}
