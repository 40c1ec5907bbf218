create table audit_log (
  id uuid primary key default gen_random_uuid(),
  admin_id uuid not null references users,
  action text not null,
  subject text not null,
  reason text not null,
  created_at timestamptz not null
);
create index on audit_log (created_at, id);

create trigger append_only before update or delete or truncate on audit_log
  for each statement execute function refuse_change();

-- One row, so that a page can show the books without reading the whole ledger.
create table last_book_check (
  single boolean primary key default true check (single),
  books jsonb not null,
  checked_at timestamptz not null
);
