import type { Generated, Selectable } from 'kysely';

interface Songs {
  id: Generated<string>;
  title: string;
  artist: string;
  notes: string;
  releaseAt: Date;
  audioFile: string;
  durationMs: number;
  coverFile: string | null;
  withdrawn: Generated<boolean>;
  /** The admin who last added or edited it. */
  savedBy: string | null;
}

export type SongRow = Selectable<Songs>;

declare module '../../platform/database.ts' {
  interface Tables {
    songs: Songs;
  }
}
