import type { LevelWithSilent } from 'pino';

export interface Settings {
  host: string;
  port: number;
  databaseUrl: string;
  /** Written into a database when it is first set up. A server refuses one marked otherwise. */
  databaseMark: string;
  poolSize: number;
  /** Signs access tokens and keys the hashes of codes and refresh tokens. */
  tokenSecret: string;
  pinPepper: string;
  logLevel: LevelWithSilent;
  /** The built web app, when this server is to serve it. */
  webDirectory?: string;
}
