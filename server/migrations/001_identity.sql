create table rate_counts (
  key text primary key,
  count integer not null,
  expires_at timestamptz not null
);
create index on rate_counts (expires_at);

create table users (
  id uuid primary key default gen_random_uuid(),
  -- Empty once the account has closed.
  phone text not null,
  display_name text,
  is_admin boolean not null default false,
  pin_hash text,
  pin_failures integer not null default 0,
  pin_locked_until timestamptz,
  pin_reset_at timestamptz,
  -- Spending counts against the cap from here: the first of any resets that follow each other closely.
  capped_since timestamptz,
  frozen_by_customer boolean not null default false,
  frozen_by_admin boolean not null default false,
  frozen_by text generated always as (
    case when frozen_by_admin then 'admin' when frozen_by_customer then 'customer' end
  ) stored,
  created_at timestamptz not null,
  closed_at timestamptz
);
-- The second part is null for closed accounts, so they never clash.
create unique index one_open_account_per_phone on users (phone, nullif(closed_at is null, false));
create index on users (created_at, id);
create index users_frozen on users (created_at, id) where frozen_by is not null;
create index users_closed on users (created_at, id) where closed_at is not null;

create table codes (
  id bigint generated always as identity primary key,
  phone text not null,
  code_hash text not null,
  tries integer not null default 0,
  used boolean not null default false,
  created_at timestamptz not null
);
create index on codes (phone, id);
create index on codes (created_at);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  device text not null,
  family_hash text not null unique,
  token_hash text not null,
  created_at timestamptz not null,
  refreshed_at timestamptz not null
);
create index on sessions (user_id, created_at, id);
create index on sessions (refreshed_at);
