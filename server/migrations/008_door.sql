-- The scan that admitted a ticket. Its key lets each ticket in once.
create table scans (
  ticket_id uuid primary key references tickets,
  scan_id uuid not null,
  -- No foreign key: it would share-lock one person's row for every guest at their door.
  scanned_by uuid not null,
  scanned_at timestamptz not null
);

create index on shows (store_id, ends_at);
