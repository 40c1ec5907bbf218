create table stores (
  id uuid primary key default gen_random_uuid(),
  kind text not null check (kind in ('cinema', 'organiser', 'restaurant', 'retail', 'charity')),
  name text not null,
  city text not null,
  area text not null,
  about text not null default '',
  image_url text,
  discount_pct integer not null default 0 check (discount_pct between 0 and 99),
  code text unique,
  suspended boolean not null default false
);
create index on stores (kind, name, id);
create index on stores (name, id);

create table store_members (
  user_id uuid not null references users,
  store_id uuid not null references stores,
  role text not null check (role in ('owner', 'staff')),
  primary key (user_id, store_id)
);
create index on store_members (store_id);

-- A place on the staff that waits for its number to open an account.
create table store_invitations (
  phone text not null,
  store_id uuid not null references stores,
  role text not null check (role in ('owner', 'staff')),
  primary key (phone, store_id)
);
create index on store_invitations (store_id);
