create table flags (
  id uuid primary key default gen_random_uuid(),
  payment_id uuid not null references payments,
  reason text not null,
  detail text not null,
  created_at timestamptz not null,
  resolved_at timestamptz,
  resolution text,
  constraint flagged_once unique (payment_id, reason),
  check ((resolved_at is null) = (resolution is null))
);
create index flags_open on flags (created_at, id) where resolved_at is null;
create index flags_resolved on flags (resolved_at, id) where resolved_at is not null;

create index on cards (fingerprint);

-- What support looks a payment up by.
create index payments_newest on payments (created_at, id) where status <> 'quoted';
create index payments_troubled on payments (status, created_at, id) where status in ('pending', 'failed', 'reversed');
create index payments_by_reference on payments (right(id::text, 12) text_pattern_ops) where status <> 'quoted';

-- Words without their case, accents, spaces and punctuation.
create function folded(words text) returns text language sql immutable parallel safe
return regexp_replace(lower(normalize(words, nfkd)), '[\u0300-\u036f\s''‘’.,:!?-]', '', 'g');

create extension if not exists pg_trgm;
create index users_by_name on users using gin (folded(display_name) gin_trgm_ops);
