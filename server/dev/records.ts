import { type Generated, type Kysely, sql } from 'kysely';
import { openDatabase } from '../src/platform/database.ts';
import { openLog } from '../src/platform/log.ts';
import type { GatewayCard } from '../src/ports.ts';

interface RecordTables {
  clock: { offsetMs: number };
  acts: {
    reference: string;
    /** `charge`, or the type of a vend. */
    type: string;
    target: string;
    amountKobo: number;
    status: 'success' | 'failed';
    arrivesAt: Date;
    settlesAt: Date;
    calls: Generated<number>;
  };
  cardForms: {
    reference: string;
    returnUrl: string;
    declined: Generated<boolean>;
    card: GatewayCard | null;
  };
}

export type Records = Kysely<RecordTables>;

/** What the stand-ins remember across restarts: in their own schema, over their own connections. */
export async function openRecords(databaseUrl: string): Promise<Records> {
  const records = openDatabase<RecordTables>(databaseUrl, 3, openLog('silent'));
  await sql`
    select pg_advisory_xact_lock(hashtextextended('dev', 0));
    create schema if not exists dev;
    create table if not exists dev.clock as select 0::bigint as offset_ms;
    create table if not exists dev.acts (
      reference text primary key, type text not null, target text not null, amount_kobo bigint not null,
      status text not null, arrives_at timestamptz not null, settles_at timestamptz not null,
      calls integer not null default 1
    );
    create table if not exists dev.card_forms (
      reference text primary key, return_url text not null, declined boolean not null default false, card jsonb
    )`.execute(records);
  return records.withSchema('dev');
}
