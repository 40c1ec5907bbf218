import type { Format } from '@faaji/contract/api/movies';
import type { SeatMap } from '@faaji/contract/seats';
import type { ColumnType, Generated, GeneratedAlways } from 'kysely';

/** Follows the column of the same name in `shows`, which is the one to change. */
type Mirrored<Value> = ColumnType<Value, Value, never>;

declare module '../../platform/database.ts' {
  interface Tables {
    movies: {
      id: Generated<string>;
      title: string;
      plot: string;
      genre: string;
      certificate: string;
      runtimeMinutes: number;
      rating: number | null;
      imdbId: string | null;
      posterUrl: string | null;
      trailerUrl: string | null;
      isImax: Generated<boolean>;
      withdrawn: Generated<boolean>;
      /** The one cinema that may edit it. */
      editorId: string | null;
    };
    screens: {
      id: Generated<string>;
      storeId: string;
      name: string;
      seatMap: SeatMap;
      withdrawn: Generated<boolean>;
    };
    showtimes: {
      id: string;
      movieId: string;
      screenId: string;
      format: Format;
      priceKobo: number;
      startsAt: Mirrored<Date>;
      endsAt: Mirrored<Date>;
      cancelled: GeneratedAlways<boolean>;
    };
    holds: {
      id: Generated<string>;
      userId: string;
      showtimeId: string;
      /** The payment that has bought its seats, or is waiting for a bank to. */
      paymentId: string | null;
      createdAt: Date;
      expiresAt: Date;
    };
    takenSeats: {
      showtimeId: string;
      seat: string;
      holdId: string | null;
      expiresAt: Date | null;
      paymentId: string | null;
    };
  }
}
