import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm, utimes } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { uploadedImage, uploadedVideo } from '@faaji/contract/api/uploads';
import { IMAGE_WIDTHS, imageAtWidth } from '@faaji/contract/images';
import { LIMITS, RATES } from '@faaji/contract/limits';
import { DAY_MS } from '@faaji/contract/time';
import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import { demoFile, demoMedia } from '../dev/demo/media.ts';
import { diskFiles, DRAFTS } from '../src/platform/disk-files.ts';
import { makeCinema } from './support/cinema.ts';
import { outcome } from './support/client.ts';
import { testServer } from './support/server.ts';
import { upload } from './support/upload.ts';

const server = await testServer();
const admin = await server.user({ admin: true });
const send = (type, body, headers?) => upload(server, admin, `/admin/uploads/${type}`, body, headers);

const picture = (width, height) => sharp({ create: { width, height, channels: 3, background: 'indigo' } });
const photo = await sharp(demoFile('posters/harmattan.webp')).jpeg().toBuffer();
const video = await readFile(demoFile('trailers/harmattan.mp4'));
const audio = await readFile(demoFile('songs/slow-traffic.m4a'));
const half = (file) => file.subarray(0, file.length / 2);

/** Silent frames of 128 kbit/s at 44.1 kHz. */
const mp3 = Buffer.concat(Array(200).fill(Buffer.concat([Buffer.from('fffb9000', 'hex')], 417)));

/** The same as an encoder writes it: after a tag, and with its count of frames and bytes in the first frame. */
const taggedMp3 = Buffer.concat([Buffer.from('49443303000000000100', 'hex'), Buffer.alloc(128), mp3]);
taggedMp3.write('496e666f00000003000000c8000145c8', 138 + 36, 'hex');

beforeEach(async () => {
  const directory = await mkdtemp(join(tmpdir(), 'uploads-'));
  server.ctx.files = await diskFiles(directory);
  return () => rm(directory, { recursive: true });
});

const stored = (url) => readFile(join(server.ctx.files.directory, url.replace('/media', 'public')));
const storedCount = async () =>
  (await readdir(server.ctx.files.directory, { recursive: true, withFileTypes: true })).filter((entry) =>
    entry.isFile(),
  ).length;

/** Declares a length, and sends only the start of the body. */
function beginUpload(bytes) {
  const headers = { authorization: `Bearer ${admin.accessToken}`, 'content-length': bytes };
  const sending = request(`${server.url}/v1/admin/uploads/video`, { method: 'POST', headers });
  sending.on('error', () => undefined).write(video.subarray(0, 1000));
  return sending;
}

test('a photo is stored upright at each width, without its metadata, whatever it is labelled', async () => {
  const sideways = picture(1500, 1000)
    .withExif({ IFD0: { Artist: 'Temi' } })
    .withMetadata({ orientation: 6 });
  const { url } = await send('image', await sideways.jpeg().toBuffer(), {
    'content-type': 'application/json',
  });
  expect(uploadedImage.parse(url)).toBe(url);
  for (const width of IMAGE_WIDTHS) {
    const copy = await sharp(await stored(imageAtWidth(url, width))).metadata();
    expect([copy.format, copy.width, copy.height, copy.exif]).toEqual([
      'webp',
      width,
      width * 1.5,
      undefined,
    ]);
  }
  expect(await storedCount()).toBe(IMAGE_WIDTHS.length);
});

test.each([
  [2, 10_000],
  [10_000, 2],
])('a picture of %i by %i is never enlarged', async (width, height) => {
  const { url } = await send('image', await picture(width, height).png().toBuffer());
  const copy = await sharp(await stored(url)).metadata();
  expect(copy.width * copy.height).toBeLessThan(width * height);
});

test('a video is kept as it is, once however often it is sent', async () => {
  const [first, second] = await Promise.all([send('video', video), send('video', video)]);
  expect(uploadedVideo.parse(first.url)).toBe(second.url);
  expect(video.equals(await stored(first.url))).toBe(true);
  expect(await storedCount()).toBe(1);
});

test('a recording is served as what its content says it is', async () => {
  const typeOf = async (file) =>
    (await fetch(server.url + (await send('audio', file)).url, { method: 'HEAD' })).headers.get(
      'content-type',
    );
  expect(await Promise.all([mp3, taggedMp3, audio].map(typeOf))).toEqual([
    'audio/mpeg',
    'audio/mpeg',
    'audio/mp4',
  ]);
});

test.each([
  ['nothing', 'image', Buffer.alloc(0), /Choose a JPEG, PNG or WebP picture/],
  [
    'a drawing in SVG',
    'image',
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    /Choose a JPEG/,
  ],
  ['a video', 'image', video, /Choose a JPEG/],
  ['half a photo', 'image', half(photo), /damaged or incomplete/],
  ['half a photo', 'private-image', half(photo), /damaged or incomplete/],
  ['a photo', 'video', photo, /Choose an MP4 video/],
  ['a recording', 'video', audio, /Choose an MP4 video/],
  ['half a video', 'video', half(video), /damaged or incomplete/],
  ['a video', 'audio', video, /Choose an MP3 or M4A/],
  ['half a recording', 'audio', half(audio), /damaged or incomplete/],
  ['half an MP3', 'audio', half(taggedMp3), /damaged or incomplete/],
  ['the start of an MP3 frame', 'audio', mp3.subarray(0, 20), /damaged or incomplete/],
])('%s sent as %s is refused, and leaves nothing behind', async (_name, type, file, detail) => {
  await expect(send(type, file)).rejects.toMatchObject({
    code: 'wrong_file',
    detail: expect.stringMatching(detail),
  });
  expect(await storedCount()).toBe(0);
});

test('a small file that claims too many pixels is refused from its header', async () => {
  const file = await picture(16, 16).jpeg().toBuffer();
  const size = file.indexOf('ffc0001108', 'hex') + 5;
  file.writeUInt16BE(30_000, size);
  file.writeUInt16BE(30_000, size + 2);
  await expect(send('image', file)).rejects.toMatchObject({
    code: 'too_large',
    detail: expect.stringMatching(/70 megapixels/),
  });
});

test('an oversize file is refused before its body has arrived', async () => {
  const sending = beginUpload(LIMITS.videoBytes + 1);
  const [response] = await once(sending, 'response');
  sending.destroy();
  expect(response.statusCode).toBe(413);
});

test('an oversize file that declares no length is refused, and leaves nothing behind', async () => {
  const chunks = Readable.from([photo, Buffer.alloc(LIMITS.imageBytes)]);
  await expect(send('image', chunks)).rejects.toMatchObject({
    code: 'too_large',
    detail: expect.stringMatching(/up to 15 MB/),
  });
  expect(await storedCount()).toBe(0);
});

test('an upload that is cut off leaves nothing behind', async () => {
  const sending = beginUpload(video.length);
  await expect.poll(storedCount).toBe(1);
  sending.destroy();
  await expect.poll(storedCount).toBe(0);
});

test('what a killed process left half received is cleared at a later start', async () => {
  const { files } = server.ctx;
  for (const name of ['old', 'new']) await files.save(`${DRAFTS}/${name}`, half(video));
  await utimes(join(files.directory, DRAFTS, 'old'), 0, 0);
  await diskFiles(files.directory);
  expect(await readdir(join(files.directory, DRAFTS))).toEqual(['new']);
});

test('only a store’s owner uploads for it, and only so often', async () => {
  const [{ storeId }, other] = [await makeCinema(server), await makeCinema(server)];
  const owner = await server.user({ ownerOf: storeId });
  const attempt = (user, path = `/stores/${storeId}/uploads/image`) =>
    outcome(upload(server, user, path, photo));

  expect(await attempt(await server.user({ staffOf: storeId }))).toBe('forbidden');
  expect(await attempt(await server.user({ ownerOf: other.storeId }))).toBe('forbidden');
  expect(await attempt(owner, '/admin/uploads/image')).toBe('forbidden');
  expect(await storedCount()).toBe(0);
  expect(await attempt(owner)).toBe('ok');

  await server.db
    .updateTable('rateCounts')
    .set({ count: RATES.uploads.count })
    .where('key', '=', `uploads:${owner.id}`)
    .execute();
  expect(await attempt(owner)).toBe('rate_limited');
});

test('an upload is deleted once nothing has used it for a week', async () => {
  const { storeId } = await makeCinema(server);
  const showPicture = (imageUrl) =>
    server.db.updateTable('stores').set({ imageUrl }).where('id', '=', storeId).execute();
  const filesAfter = (days) => server.advance(days * DAY_MS).then(storedCount);
  const copies = IMAGE_WIDTHS.length;

  await showPicture((await send('image', photo)).url);
  const song = { title: 'Kept', artist: 'Tọ́lá', releaseAt: server.clock.now(), reason: 'A new release' };
  await admin.post('/admin/songs', { ...song, notes: '', audioUrl: (await send('audio', audio)).url });
  await Promise.all([send('video', video), send('private-image', photo)]);
  expect(await filesAfter(6)).toBe(2 * (copies + 1));
  expect(await filesAfter(1)).toBe(copies + 1);

  await showPicture(null);
  expect([await filesAfter(7), await filesAfter(7)]).toEqual([copies + 1, 1]);
});

test('a listing takes only addresses of our own media', async () => {
  const poster = await demoMedia(server.ctx, 'posters/harmattan.webp');
  const trailer = await demoMedia(server.ctx, 'trailers/harmattan.mp4');
  const urls = [poster, trailer].flatMap((url) => [
    url,
    `https://example.com${url}`,
    `/${url}`,
    `${url}\n`,
    `${url}/..`,
  ]);
  expect(urls.filter((url) => uploadedImage.safeParse(url).success)).toEqual([poster]);
  expect(urls.filter((url) => uploadedVideo.safeParse(url).success)).toEqual([trailer]);
});
