import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { imageAtWidth } from '@faaji/contract/images';
import { addMs, DAY_MS, HOUR_MS, MINUTE_MS } from '@faaji/contract/time';
import { expect, test } from 'vitest';
import { demoFile } from '../dev/demo/media.ts';
import { loadMusic } from '../dev/demo/music.ts';
import { outcome, race } from './support/client.ts';
import { testServer } from './support/server.ts';
import { upload } from './support/upload.ts';

const server = await testServer();
const [admin, listener] = [await server.user({ admin: true }), await server.user()];

const audio = await readFile(demoFile('songs/slow-traffic.m4a'));
const cover = await readFile(demoFile('songs/slow-traffic.webp'));
const { url: audioUrl } = await upload(server, admin, '/admin/uploads/audio', audio);
const { url: coverUrl } = await upload(server, admin, '/admin/uploads/private-image', cover);

const form = (changes = {}) => ({
  title: randomUUID(),
  artist: 'Tọ́lá Ìmọ́lẹ̀',
  notes: 'Recorded in one take.',
  releaseAt: server.clock.now(),
  audioUrl,
  coverUrl,
  reason: 'Agreed with the label',
  ...changes,
});
const publish = (changes?) => admin.post('/admin/songs', form(changes));
const released = async () => listener.get(`/songs/${(await publish()).id}`);
const listedIds = async () => (await listener.get('/songs')).items.map(({ id }) => id);
const fileOf = (url) => url.split('/').slice(-2).join('/');

async function get(url, headers = {}) {
  const response = await fetch(server.url + url, { headers });
  const body = Buffer.from(await response.arrayBuffer());
  return { status: response.status, headers: Object.fromEntries(response.headers), body };
}
const statusOf = async (url) => (await get(url)).status;

test('a song streams whole or in ranges, and is never cached', async () => {
  const song = await released();
  expect(song).toMatchObject({ artist: 'Tọ́lá Ìmọ́lẹ̀', notes: 'Recorded in one take.' });
  expect((await get(song.streamUrl)).body.equals(audio)).toBe(true);

  const part = await get(song.streamUrl, { range: 'bytes=100-199' });
  expect(part).toMatchObject({
    status: 206,
    headers: {
      'cache-control': 'no-store',
      'content-type': 'audio/mp4',
      'content-range': `bytes 100-199/${audio.length}`,
    },
    body: audio.subarray(100, 200),
  });
  expect((await get(song.streamUrl, { range: `bytes=${audio.length}-` })).status).toBe(416);
});

test('a stream address opens one song for ten minutes, and asking again renews it', async () => {
  const [song, other] = [await released(), await released()];
  expect(await statusOf(song.streamUrl.replace(song.id, other.id))).toBe(403);
  expect(await statusOf(song.streamUrl.replace('/stream/', '/stream/9'))).toBe(403);

  await server.advance(10 * MINUTE_MS);
  expect(await statusOf(song.streamUrl)).toBe(403);
  expect(await outcome(server.anyone.get(`/songs/${song.id}`))).toBe('signed_out');
  expect(await statusOf((await listener.get(`/songs/${song.id}`)).streamUrl)).toBe(200);
});

test('before its release, only an admin can have a song, its art or its audio', async () => {
  const song = await publish({ releaseAt: addMs(server.clock.now(), HOUR_MS) });
  const art = `/v1/songs/${song.id}/cover/${fileOf(song.coverUrl)}`;
  expect(song.status).toBe('scheduled');
  expect([await statusOf(song.audioUrl), await statusOf(imageAtWidth(song.coverUrl, 1))]).toEqual([200, 200]);

  expect(await listedIds()).not.toContain(song.id);
  expect(await outcome(listener.get(`/songs/${song.id}`))).toBe('not_found');
  expect(await outcome(listener.get('/admin/songs'))).toBe('forbidden');
  expect(await statusOf(art)).toBe(404);

  await server.advance(HOUR_MS);
  expect((await listedIds())[0]).toBe(song.id);
  expect(await statusOf(art)).toBe(200);
  expect(await statusOf(song.audioUrl)).toBe(403);
});

test('a released song’s addresses lead to no other private file', async () => {
  const song = await released();
  const pass = song.streamUrl.split('/').at(-2);
  expect(await statusOf(`/v1/songs/${song.id}/cover/${fileOf(audioUrl)}`)).toBe(404);
  expect(await statusOf(song.coverUrl.replace('800.webp', 'audio.m4a'))).toBe(404);
  expect(
    await statusOf(song.coverUrl.replace('800.webp', encodeURIComponent(`../${fileOf(audioUrl)}`))),
  ).toBe(404);
  expect(await statusOf(`/v1/private-media/${pass}/${fileOf(audioUrl)}`)).toBe(403);
});

test('withdrawing a song stops the addresses already given out, and each change is logged', async () => {
  const { id, streamUrl, coverUrl: art } = await released();
  await admin.put(`/admin/songs/${id}`, form({ title: 'Go Slow', reason: 'Renamed' }));
  await admin.patch(`/admin/songs/${id}`, { withdrawn: true, reason: 'A sample is not cleared' });
  expect([await statusOf(streamUrl), await statusOf(art)]).toEqual([404, 404]);
  expect(await listedIds()).not.toContain(id);

  await admin.patch(`/admin/songs/${id}`, { withdrawn: false, reason: 'Cleared' });
  expect(await listener.get(`/songs/${id}`)).toMatchObject({ title: 'Go Slow' });
  const log = server.db.selectFrom('auditLog').select(['action', 'reason']).orderBy('action');
  expect(await log.where('subject', 'like', 'Go Slow by %').execute()).toEqual([
    { action: 'Edited a song', reason: 'Renamed' },
    { action: 'Put a song back', reason: 'Cleared' },
    { action: 'Withdrew a song', reason: 'A sample is not cleared' },
  ]);
});

test('a song that is saved several times at once is added once', async () => {
  expect(await race(5, () => publish({ title: 'Encore' }))).toEqual({ ok: 1, conflict: 4 });
});

test.each([
  { title: ' ' },
  { reason: '' },
  { audioUrl: 'https://example.com/song.mp3' },
  { audioUrl: `/v1/private-media/pass/${'0'.repeat(20)}/audio.mp3` },
  { coverUrl: `/v1/private-media/pass/${'0'.repeat(20)}/800.webp` },
  { coverUrl: `/media/images/${'0'.repeat(20)}/800.webp` },
])('a song with %o is refused', async (changes) => {
  expect(await outcome(publish(changes))).toBe('invalid_request');
});

test('the demo keeps one song unreleased, until an admin releases it', async () => {
  const upNepa = async () => (await admin.get('/admin/songs')).items.find(({ title }) => title === 'Up NEPA');
  await loadMusic(server.ctx);
  await server.advance(8 * DAY_MS);
  await loadMusic(server.ctx);
  expect((await upNepa()).status).toBe('scheduled');

  await admin.put(`/admin/songs/${(await upNepa()).id}`, form({ title: 'Up NEPA' }));
  await loadMusic(server.ctx);
  expect((await upNepa()).status).toBe('released');
});
