import type { Me } from '@faaji/contract/api/identity';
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
  /** A PIN that was hashed with one of these still works, and moves to `pinPepper` when it is next used. */
  oldPinPeppers?: string[];
  /** The addresses and ranges whose `X-Forwarded-` headers are believed. */
  trustedProxies?: string[];
  /** Cookies are `Secure` on every host but loopback, whatever a proxy says of the protocol. */
  httpsOnly?: boolean;
  /** Where customers open the app. */
  publicUrl: string;
  support: Me['support'];
  logLevel: LevelWithSilent;
  /** The built web app, when this server is to serve it. */
  webDirectory?: string;
}
