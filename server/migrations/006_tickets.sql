-- Whatever a ticket admits to. A showtime or an event shares its id with its row here.
create table shows (
  id uuid primary key default gen_random_uuid(),
  kind text not null check (kind in ('movie', 'event')),
  store_id uuid not null references stores,
  title text not null,
  venue text not null,
  room text,
  image_url text,
  capacity integer not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  cancelled boolean not null default false,
  cancel_reason text not null default '',
  -- From its cancellation until its last ticket is refunded.
  refunding boolean not null default false
);
create index on shows (store_id, starts_at, id);
create index shows_refunding on shows (store_id) where refunding;

create table tickets (
  id uuid primary key default gen_random_uuid(),
  -- No foreign key: it would share-lock the show's row for every buyer.
  show_id uuid not null,
  payment_id uuid not null references payments,
  owner_id uuid references users,
  seat text,
  tier text not null,
  status text not null default 'active' check (status in ('active', 'transferred', 'used', 'refunded')),
  qr_code text not null unique,
  short_code text not null unique,
  transferred_from uuid references tickets,
  recipient_phone text,
  created_at timestamptz not null,
  constraint held_or_waiting check (owner_id is not null or recipient_phone is not null)
);
create unique index one_live_ticket_per_seat on tickets (show_id, seat) where status in ('active', 'used');
create unique index passed_on_once on tickets (transferred_from) where transferred_from is not null;
create index on tickets (payment_id);
create index on tickets (owner_id, created_at, id);
create index tickets_waiting on tickets (recipient_phone) where owner_id is null;
