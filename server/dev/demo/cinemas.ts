import type { Format } from '@faaji/contract/api/movies';
import { naira } from '@faaji/contract/money';
import type { SeatMap } from '@faaji/contract/seats';
import type { MovieSlug } from './movies.ts';

export interface DemoScreen {
  seatMap: SeatMap;
  format: Format;
  priceKobo: number;
  /** What it shows every day, in order. */
  movies: MovieSlug[];
}

const rows = (count: number, row: string): SeatMap => Array.from({ length: count }, () => row);

const STUDIO = [...rows(7, 'oooo|oooo'), 'wwoo|ooww'];
const HALL = [
  '.oo|oooooo|oo.',
  ...rows(4, 'ooo|oooooo|ooo'),
  '',
  'ww.|oooooo|.ww',
  ...rows(4, 'ooo|oooooo|ooo'),
];
/** 300 seats. */
const IMAX = [
  ...rows(2, '..oo|oooooooooooo|oo..'),
  ...rows(3, '.ooo|oooooooooooo|ooo.'),
  ...rows(2, 'oooo|oooooooooooo|oooo'),
  '',
  'www.|oooooooooooo|.www',
  ...rows(7, 'oooo|oooooooooooo|oooo'),
  'oooo|oooo....oooo|oooo',
];

const screen = (seatMap: SeatMap, format: Format, priceNaira: number, movies: MovieSlug[]): DemoScreen => ({
  seatMap,
  format,
  priceKobo: naira(priceNaira),
  movies,
});

export const CINEMAS = [
  {
    name: 'Atupa Cinema',
    city: 'Lagos',
    area: 'Lekki',
    screens: [
      screen(STUDIO, '2D', 2000, ['extra-time', 'harbour-lights', 'harbour-lights', 'harbour-lights']),
      screen(IMAX, 'IMAX', 8500, ['orbit-nine', 'harmattan', 'orbit-nine', 'harmattan']),
      screen(HALL, '2D', 5000, ['jollof-wars', 'the-bronze-caster', 'aunty-bisis-will', 'last-bus-to-epe']),
    ],
  },
  {
    name: 'Oke Osupa Screens',
    city: 'Lagos',
    area: 'Yaba',
    screens: [
      screen(HALL, '2D', 3500, ['harbour-lights', 'aunty-bisis-will', 'harbour-lights', 'last-bus-to-epe']),
      screen(STUDIO, '2D', 4000, ['rain-in-jos', 'extra-time', 'the-bronze-caster', 'rain-in-jos']),
      screen(STUDIO, '3D', 4500, ['jollof-wars', 'jollof-wars', 'jollof-wars', 'orbit-nine']),
    ],
  },
  {
    name: 'Tauraro Cinemas',
    city: 'Abuja',
    area: 'Wuse',
    screens: [
      screen(IMAX, 'IMAX', 8000, ['harmattan', 'orbit-nine', 'harmattan', 'orbit-nine']),
      screen(HALL, '2D', 4500, ['rain-in-jos', 'harbour-lights', 'aunty-bisis-will', 'the-bronze-caster']),
    ],
  },
  {
    name: 'Creekside Pictures',
    city: 'Port Harcourt',
    area: 'Old GRA',
    screens: [
      screen(HALL, '2D', 3500, ['jollof-wars', 'extra-time', 'harbour-lights', 'last-bus-to-epe']),
      screen(STUDIO, '2D', 3000, ['aunty-bisis-will', 'harmattan', 'aunty-bisis-will', 'harbour-lights']),
    ],
  },
];
