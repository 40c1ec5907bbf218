create table cards (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  gateway_token text not null,
  fingerprint text not null,
  brand text not null,
  last4 text not null,
  expiry text not null,
  created_at timestamptz not null,
  unique (user_id, fingerprint)
);

create table card_setups (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  created_at timestamptz not null
);
create index on card_setups (created_at);

-- A kind of payment with no row here is free, and on sale.
create table services (
  kind text primary key,
  fee_kobo bigint not null check (fee_kobo >= 0),
  switched_off boolean not null default false
);

create table payments (
  id uuid primary key,
  user_id uuid not null references users,
  kind text not null,
  status text not null check (status in ('quoted', 'pending', 'success', 'failed', 'reversed')),
  direction text not null check (direction in ('in', 'out')),
  request jsonb,
  terms jsonb,
  title text not null,
  subtitle text not null,
  image_url text,
  lines jsonb not null default '[]',
  facts jsonb not null default '[]',
  amount_kobo bigint not null check (amount_kobo > 0),
  fee_kobo bigint not null default 0,
  total_kobo bigint not null generated always as (amount_kobo + fee_kobo) stored,
  points bigint not null default 0,
  payee text collate "C" not null,
  payee_name text not null,
  sources text[] not null default '{}',
  paid_with text,
  card_token text,
  -- The gateway call whose outcome is not known yet.
  awaiting text check (awaiting in ('charge', 'vend')),
  attempts integer not null default 0,
  next_attempt_at timestamptz,
  external_ref text,
  tokens text[] not null default '{}',
  timeline jsonb not null default '[]',
  cause_id uuid,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  payable_at timestamptz,
  constraint awaited_is_scheduled check ((awaiting is null) = (next_attempt_at is null))
);
create index payments_activity on payments (user_id, created_at, id) where status <> 'quoted';
create index payments_activity_by_kind on payments (user_id, kind, created_at, id) where status <> 'quoted';
create index payments_due on payments (next_attempt_at) where next_attempt_at is not null;
create index payments_quoted on payments (expires_at) where status = 'quoted';
