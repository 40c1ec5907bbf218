create extension if not exists btree_gist;

create table movies (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  plot text not null,
  genre text not null,
  certificate text not null,
  runtime_minutes integer not null check (runtime_minutes > 0),
  rating real check (rating between 0 and 10),
  imdb_id text,
  poster_url text,
  trailer_url text,
  is_imax boolean not null default false,
  withdrawn boolean not null default false,
  -- The cinema that listed it, until another schedules it. Admins can edit any film.
  editor_id uuid references stores
);
create index on movies (title, id);

create table screens (
  id uuid primary key default gen_random_uuid(),
  store_id uuid not null references stores,
  name text not null,
  seat_map text[] not null,
  withdrawn boolean not null default false,
  constraint one_screen_per_name unique (store_id, name)
);

alter table shows add unique (id, starts_at, ends_at, cancelled);

create table showtimes (
  id uuid primary key,
  movie_id uuid not null references movies,
  screen_id uuid not null references screens,
  format text not null check (format in ('2D', '3D', 'IMAX')),
  price_kobo bigint not null check (price_kobo > 0),
  -- A constraint sees only one table, so the foreign key keeps these three in step with the show.
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  cancelled boolean not null default false,
  foreign key (id, starts_at, ends_at, cancelled)
    references shows (id, starts_at, ends_at, cancelled) on update cascade,
  constraint one_showtime_at_a_time
    exclude using gist (screen_id with =, tstzrange(starts_at, ends_at) with &&) where (not cancelled)
);
create index on showtimes (movie_id, starts_at, id);
create index on showtimes (screen_id, starts_at);

-- Neither table below has a foreign key to showtimes: it would share-lock that row for every buyer.
create table holds (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  showtime_id uuid not null,
  payment_id uuid,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index on holds (user_id, expires_at);
create index on holds (expires_at);

-- A seat is held until `expires_at`, or sold to a payment, or with neither is blocked for the box office.
create table taken_seats (
  showtime_id uuid not null,
  seat text not null,
  hold_id uuid references holds on delete cascade,
  expires_at timestamptz,
  payment_id uuid,
  constraint one_holder_per_seat primary key (showtime_id, seat),
  check ((hold_id is null) = (expires_at is null)),
  check (hold_id is null or payment_id is null)
);
create index on taken_seats (hold_id) where hold_id is not null;
create index on taken_seats (expires_at) where expires_at is not null;
