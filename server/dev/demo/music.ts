import { addMs, DAY_MS, startOfLagosDay } from '@faaji/contract/time';
import type { Context } from '../../src/core/context.ts';
import { readAudio } from '../../src/core/uploads/checks.ts';
import { savePrivateAudio, savePrivateImage } from '../../src/core/uploads/storage.ts';
import { demoFile } from './media.ts';
import { demoId } from './stores.ts';

const UNRELEASED = {
  slug: 'up-nepa',
  title: 'Up NEPA',
  artist: 'DJ Changeover',
  notes: 'The shout that goes down the whole street when the light comes back, with drums under it.',
  inDays: 7,
};

const SONGS = [
  {
    slug: 'third-mainland',
    title: 'Third Mainland',
    artist: 'Tọ́lá Ìmọ́lẹ̀',
    notes:
      'Written on the bridge at five in the morning, between Oworonshoki and the first light on the lagoon.',
    inDays: -1,
  },
  {
    slug: 'owambe-season',
    title: 'Owambe Season',
    artist: 'The Canopy Band',
    notes:
      'Three weddings, one Saturday and the same pair of shoes. For everyone who came only for the jollof.',
    inDays: -4,
  },
  {
    slug: 'slow-traffic',
    title: 'Slow Traffic',
    artist: 'Kelechi Sundown',
    notes: 'For the two hours between Lekki and home. Wind the window down and buy the plantain chips.',
    inDays: -9,
  },
  {
    slug: 'harmattan-love',
    title: 'Harmattan Love',
    artist: 'Hauwa Tauraro',
    notes: 'A cold December in Jos, one shawl between two people, and tea that neither of them finishes.',
    inDays: -16,
  },
  UNRELEASED,
];

const idOf = (slug: string) => demoId(`song ${slug}`);
const dayFromNow = ({ clock }: Context, days: number) => addMs(startOfLagosDay(clock.now()), days * DAY_MS);

async function addSong(ctx: Context, { slug, inDays, ...words }: typeof UNRELEASED): Promise<void> {
  const audio = demoFile(`songs/${slug}.m4a`);
  await ctx.db
    .insertInto('songs')
    .values({
      ...words,
      id: idOf(slug),
      releaseAt: dayFromNow(ctx, inDays),
      audioFile: await savePrivateAudio(ctx, audio),
      durationMs: (await readAudio(audio)).durationMs,
      coverFile: await savePrivateImage(ctx, demoFile(`songs/${slug}.webp`)),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function loadMusic(ctx: Context): Promise<void> {
  const loaded = new Set((await ctx.db.selectFrom('songs').select('id').execute()).map(({ id }) => id));
  await Promise.all(SONGS.filter(({ slug }) => !loaded.has(idOf(slug))).map((song) => addSong(ctx, song)));

  // It stays a week away until an admin takes it in hand.
  await ctx.db
    .updateTable('songs')
    .set({ releaseAt: dayFromNow(ctx, UNRELEASED.inDays) })
    .where('id', '=', idOf(UNRELEASED.slug))
    .where('savedBy', 'is', null)
    .execute();
}
