import type { z } from 'zod';
import type { FileRule } from '../files.ts';
import type { RATES } from '../limits.ts';

/** Who may call. `staff` and `owner` are members of the store that the path's `:storeId` names. */
export type Access = 'anyone' | 'customer' | 'staff' | 'owner' | 'admin';

export interface Endpoint {
  summary: string;
  access: Access;
  /** Each well-formed call counts against this rate, for its signed-in caller. */
  rate?: keyof typeof RATES;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** In place of a JSON body: the raw bytes of one file. */
  file?: FileRule;
  /** The JSON answer. With neither this nor `produces`, the answer is a 204. */
  answer?: z.ZodType;
  /** The media type of an answer that is streamed. */
  produces?: string;
}

/** Endpoints keyed like `'POST /holds'`. A path parameter named `id` or `…Id` is a UUID. */
export type Endpoints = Record<`${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`, Endpoint>;

/** A schema's type as it travels, which is what the app sees. The server sees `z.output`. */
export type Wire<Schema extends z.ZodType> = z.input<Schema>;
