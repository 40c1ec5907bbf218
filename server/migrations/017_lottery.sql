-- Our copy of the provider's draws.
create table lottery_draws (
  id uuid primary key default gen_random_uuid(),
  ref text not null unique,
  name text not null,
  closes_at timestamptz not null,
  draws_at timestamptz not null,
  price_kobo bigint not null check (price_kobo > 0),
  prizes jsonb not null,
  tax_pct double precision not null check (tax_pct >= 0 and tax_pct < 100),
  numbers integer[]
);
create index on lottery_draws (closes_at);

create table lottery_entries (
  id uuid primary key,
  user_id uuid not null references users,
  -- No foreign key: it would share-lock the draw's row for every buyer.
  draw_id uuid not null,
  payment_id uuid not null references payments,
  numbers integer[] not null,
  -- What it stands to win, and the tax on that, as they were when it was bought.
  prize_kobo bigint not null,
  tax_kobo bigint not null,
  status text not null default 'pending' check (status in ('pending', 'won', 'lost'))
);
create index on lottery_entries (user_id, id);
create index on lottery_entries (user_id, draw_id);
create index lottery_entries_pending on lottery_entries (draw_id, user_id) where status = 'pending';

create table age_confirmations (
  user_id uuid primary key references users,
  confirmed_at timestamptz not null
);
