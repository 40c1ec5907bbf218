-- Spare room on each page lets a balance change in place, without touching the index.
create table wallets (
  user_id uuid primary key references users,
  balance_kobo bigint not null default 0 constraint wallet_not_overdrawn check (balance_kobo >= 0),
  points bigint not null default 0 constraint points_not_overdrawn check (points >= 0),
  updated_at timestamptz not null
) with (fillfactor = 70);

-- No foreign keys: each would share-lock its row, and a cinema's buyers would meet there.
create table ledger (
  payment_id uuid not null,
  step text collate "C" not null,
  from_account text collate "C" not null,
  to_account text collate "C" not null,
  amount_kobo bigint not null check (amount_kobo > 0),
  created_at timestamptz not null,
  check (from_account <> to_account),
  constraint step_happens_once primary key (payment_id, step)
);
create index on ledger (from_account, created_at);
create index on ledger (to_account, created_at);

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '% is append-only', tg_table_name;
end $$;

create trigger append_only before update or delete or truncate on ledger
  for each statement execute function refuse_change();
