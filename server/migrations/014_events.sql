create table events (
  id uuid primary key references shows,
  city text not null,
  about text not null,
  withdrawn boolean not null
);
create index events_by_start on shows (starts_at, id) where kind = 'event';

create table tiers (
  id uuid primary key,
  event_id uuid not null references events,
  name text not null,
  perks text not null,
  price_kobo bigint not null check (price_kobo > 0),
  capacity integer not null check (capacity > 0),
  withdrawn boolean not null
);
create unique index one_tier_per_name on tiers (event_id, lower(name));

-- A row for each ticket that a tier can sell, numbered from 1 to its capacity, so that buyers share no counter.
create table places (
  -- No foreign key: it would share-lock the tier's row for every buyer.
  tier_id uuid not null,
  number integer not null,
  payment_id uuid references payments,
  -- Set until the payment succeeds.
  reserved_until timestamptz check (reserved_until is null or payment_id is not null),
  primary key (tier_id, number)
);
create index places_free on places (tier_id, number) where payment_id is null;
create index places_taken on places (tier_id, number) where payment_id is not null;
create index places_reserved on places (tier_id, reserved_until) where reserved_until is not null;
create index places_by_payment on places (payment_id) where payment_id is not null;
