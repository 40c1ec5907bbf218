import type { Context } from '../../src/core/context.ts';
import { demoMedia } from './media.ts';
import { demoId } from './stores.ts';

const MOVIES = {
  'harbour-lights': {
    title: 'Harbour Lights',
    plot: 'Two friends have one night, one borrowed canoe and a promise to keep across the lagoon.',
    genre: 'Drama',
    certificate: '12A',
    runtimeMinutes: 112,
    rating: 7.1,
  },
  'last-bus-to-epe': {
    title: 'Last Bus to Epe',
    plot: 'Fourteen passengers board at Ajah. At every checkpoint, the conductor counts one fewer.',
    genre: 'Thriller',
    certificate: '15',
    runtimeMinutes: 104,
    rating: 7.6,
  },
  'aunty-bisis-will': {
    title: 'Aunty Bisi’s Will',
    plot: 'The house in Ikoyi goes to whichever relative throws her the best funeral. She plans to attend.',
    genre: 'Comedy',
    certificate: 'PG',
    runtimeMinutes: 98,
    rating: 7.4,
  },
  harmattan: {
    title: 'Harmattan',
    plot: 'A salt trader’s daughter leads the last caravan home to Kano, a day ahead of the great dust.',
    genre: 'Epic',
    certificate: '12A',
    runtimeMinutes: 146,
    rating: 8.3,
    isImax: true,
  },
  'orbit-nine': {
    title: 'Orbit Nine',
    plot: 'Alone on a failing station, an engineer has nine orbits left, and one radio amateur in Enugu who can hear her.',
    genre: 'Science fiction',
    certificate: '12A',
    runtimeMinutes: 131,
    rating: 7.9,
    isImax: true,
  },
  'the-bronze-caster': {
    title: 'The Bronze Caster',
    plot: 'Benin, 1897. As soldiers near the city, an apprentice of the guild pours the one head that they must never find.',
    genre: 'History',
    certificate: '15',
    runtimeMinutes: 128,
    rating: 8.1,
  },
  'jollof-wars': {
    title: 'Jollof Wars',
    plot: 'A small pepper with a big temper enters West Africa’s greatest cook-off, and has to share the pot.',
    genre: 'Animation',
    certificate: 'G',
    runtimeMinutes: 89,
    rating: 7.2,
  },
  'extra-time': {
    title: 'Extra Time',
    plot: 'Twenty years after the penalty that he missed, a keke driver coaches his daughter’s side to a final.',
    genre: 'Sport',
    certificate: 'PG',
    runtimeMinutes: 117,
    rating: 6.9,
  },
  'rain-in-jos': {
    title: 'Rain in Jos',
    plot: 'She came to sell her father’s strawberry farm. The only surveyor in town will not work in the wet.',
    genre: 'Romance',
    certificate: '12',
    runtimeMinutes: 106,
    rating: 7.3,
  },
};

export type MovieSlug = keyof typeof MOVIES;

export async function loadMovies(ctx: Context): Promise<void> {
  const rows = Object.entries(MOVIES).map(async ([slug, movie]) => ({
    ...movie,
    id: demoId(slug),
    posterUrl: await demoMedia(ctx, `posters/${slug}.webp`),
    trailerUrl: await demoMedia(ctx, `trailers/${slug}.mp4`),
  }));
  await ctx.db
    .insertInto('movies')
    .values(await Promise.all(rows))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
