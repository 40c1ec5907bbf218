-- A restaurant has no row here until its owner first saves one.
create table delivery_settings (
  store_id uuid primary key references stores,
  delivery_fee_kobo bigint not null check (delivery_fee_kobo >= 0),
  hours jsonb not null
);

create table menu_sections (
  id uuid primary key default gen_random_uuid(),
  store_id uuid not null references stores,
  name text not null,
  position integer not null,
  unique (store_id, id)
);

create table menu_items (
  id uuid primary key default gen_random_uuid(),
  store_id uuid not null,
  section_id uuid not null,
  position bigint not null generated always as identity,
  name text not null,
  about text not null,
  price_kobo bigint not null check (price_kobo > 0),
  image_url text,
  sold_out boolean not null default false,
  withdrawn boolean not null,
  foreign key (store_id, section_id) references menu_sections (store_id, id)
);
create index on menu_items (section_id, position);
create unique index one_menu_item_per_name on menu_items (store_id, lower(name));

-- An order changes only under the lock of its payment.
create table food_orders (
  id uuid primary key references payments,
  user_id uuid not null references users,
  store_id uuid not null references stores,
  items jsonb not null,
  delivery_fee_kobo bigint not null,
  address text not null,
  note text not null,
  status text not null
    check (status in ('placed', 'accepted', 'preparing', 'dispatched', 'delivered', 'cancelled')),
  live boolean not null generated always as (status not in ('delivered', 'cancelled')) stored,
  history jsonb not null,
  placed_at timestamptz not null
);
create index on food_orders (user_id, placed_at, id);
create index on food_orders (store_id, placed_at, id);
create index food_orders_live on food_orders (store_id, placed_at, id) where live;
create index food_orders_unaccepted on food_orders (placed_at) where status = 'placed';

create table favourite_stores (
  user_id uuid not null references users,
  store_id uuid not null references stores,
  primary key (user_id, store_id)
);

create table addresses (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  address text not null,
  used_at timestamptz not null,
  unique (user_id, address)
);
