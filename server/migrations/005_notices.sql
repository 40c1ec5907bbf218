create table notices (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  user_id uuid not null references users,
  type text not null,
  title text not null,
  body text not null,
  link text not null,
  read boolean not null default false,
  created_at timestamptz not null
);
create index on notices (user_id, position, id);

-- A token goes with its sign-in, however that ends.
create table device_tokens (
  session_id uuid primary key constraint device_is_signed_in references sessions on delete cascade,
  user_id uuid not null references users,
  platform text not null,
  token text not null unique
);
create index on device_tokens (user_id);

-- Texts waiting to be sent. Each is written with its cause, so a crash loses none.
create table texts (
  id uuid primary key default gen_random_uuid(),
  phone text not null,
  body text not null,
  next_attempt_at timestamptz not null,
  expires_at timestamptz not null
);
create index on texts (next_attempt_at);
