-- The scan that admitted a ticket. Its key lets each ticket in once.
create table scans (
  ticket_id uuid primary key references tickets,
  scan_id uuid not null,
  -- No foreign key: it would share-lock one person's row for every guest at their door.
  scanned_by uuid not null,
  scanned_at timestamptz not null
);

create index on shows (store_id, ends_at);

-- An offline admission that a door with a network would have refused.
create table scan_conflicts (
  id uuid primary key default gen_random_uuid(),
  store_id uuid not null references stores,
  scan_id uuid not null,
  show_id uuid not null references shows on delete cascade,
  -- Null if the code no longer belongs to any ticket.
  ticket_id uuid references tickets,
  result text not null,
  scanned_by uuid not null references users,
  scanned_at timestamptz not null,
  constraint reported_once unique (store_id, scan_id)
);
create index on scan_conflicts (store_id, scanned_at, id);

-- Each ticket and show names the transaction that last changed it, so scanners can ask for only what is new.
create function this_transaction() returns bigint language sql
  return pg_current_xact_id()::text::bigint;

create function stamp_change() returns trigger language plpgsql as $$
begin
  new.changed_in := this_transaction();
  return new;
end
$$;

alter table shows add changed_in bigint not null default this_transaction();
create trigger stamp_change before update on shows for each row execute function stamp_change();

alter table tickets add changed_in bigint not null default this_transaction();
create trigger stamp_change before update of status, qr_code, short_code, seat, tier on tickets
  for each row execute function stamp_change();
create index on tickets (show_id, changed_in, id);
