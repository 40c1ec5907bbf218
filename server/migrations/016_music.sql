create table songs (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  artist text not null,
  notes text not null,
  release_at timestamptz not null,
  audio_file text not null,
  duration_ms bigint not null check (duration_ms > 0),
  cover_file text,
  withdrawn boolean not null default false,
  saved_by uuid references users,
  constraint one_song_per_title unique (artist, title)
);
create index on songs (release_at, id);
