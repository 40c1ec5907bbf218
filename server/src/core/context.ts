import type { Readable } from 'node:stream';
import type { ParamName } from '@faaji/contract/api';
import type { Endpoint } from '@faaji/contract/api/endpoint';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Expression } from 'kysely';
import type { z } from 'zod';
import type { EventStreams } from '../platform/event-streams.ts';
import type { Scope, Within } from '../platform/scope.ts';
import type { Sweep } from '../platform/sweeps.ts';
import type { Topics } from '../platform/topics.ts';
import type { Ports } from '../ports.ts';
import type { Settings } from '../settings.ts';
import type { Kinds } from './checkout/kind.ts';
import type { PaymentRow, Step } from './checkout/tables.ts';
import type { PersonalData } from './identity/personal-data.ts';

/** Everything that server code may use. It is every function's first argument. */
export interface Context extends Scope, Ports {
  settings: Settings;
  topics: Topics;
  streams: EventStreams;
  modules: Module[];
  kinds: Kinds;
}

export type Transaction = Within<Context>;

export interface Caller {
  id: string;
  phone: string;
  displayName: string | null;
  isAdmin: boolean;
  sessionId: string;
}

type Read<Spec, Part extends keyof Endpoint> =
  Spec extends Record<Part, z.ZodType> ? z.output<Spec[Part]> : void;

/** A request that has passed its endpoint's access rule and schemas. */
interface Call<Route, Spec> {
  caller: Spec extends { access: 'anyone' } ? undefined : Caller;
  params: Record<ParamName<Route>, string>;
  query: Read<Spec, 'query'>;
  body: Read<Spec, 'body'>;
  /** The path of the file that was sent. It is deleted when the handler ends. */
  file: Spec extends { file: object } ? string : void;
  request: FastifyRequest;
  reply: FastifyReply;
}

type Answer<Spec> = Spec extends { produces: string } ? Readable : Read<Spec, 'answer'>;

/** One handler for each endpoint of a table, so a missing one fails to compile. */
export type Handlers<Table> = {
  [Route in keyof Table]: (
    ctx: Context,
    call: Call<Route, Table[Route]>,
  ) => Answer<Table[Route]> | Promise<Answer<Table[Route]>>;
};

/** What one folder adds to the server. The hooks let core code reach features without importing them. */
export interface Module {
  handlers: Record<string, (ctx: Context, call: never) => unknown>;
  sweeps?: Sweep<Context>[];
  personal?: PersonalData;
  /** A number has just opened its account: hand over whatever was waiting for it. */
  onSignUp?: (tx: Transaction, user: { id: string; phone: string }) => Promise<void>;
  /** A payment has just taken this step of its timeline. */
  onPaymentStep?: (tx: Transaction, payment: PaymentRow, step: Step['step']) => Promise<void> | void;
  /** For a row of `shows`, how many places this module keeps for the box office. */
  blockedPlaces?: Expression<number>;
  /** What this module has in the ledger's `held` account, by payment. */
  heldMoney?: Expression<{ id: string; kobo: number }>;
}
