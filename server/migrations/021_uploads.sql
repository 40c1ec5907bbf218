-- `id` is what other rows hold: a public file's address, or a private one's `folder/name`.
create table uploads (
  id text primary key,
  in_use boolean not null,
  check_at timestamptz not null
);
create index on uploads (check_at);

-- The large tables that are searched for an upload's uses.
create index on payments (image_url) where image_url is not null;
create index on shows (image_url);
create index on menu_items (image_url);
