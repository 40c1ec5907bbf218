create table rate_counts (
  key text primary key,
  count integer not null,
  expires_at timestamptz not null
);
create index on rate_counts (expires_at);

create table users (
  id uuid primary key default gen_random_uuid(),
  phone text not null unique,
  display_name text,
  is_admin boolean not null default false,
  pin_hash text,
  pin_failures integer not null default 0,
  pin_locked_until timestamptz,
  pin_reset_at timestamptz,
  created_at timestamptz not null
);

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
create index on sessions (user_id);
create index on sessions (refreshed_at);
