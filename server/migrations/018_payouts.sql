-- A bank transfer to a store. The ledger files its money under the same id.
create table payouts (
  id uuid primary key default gen_random_uuid(),
  store_id uuid not null references stores,
  amount_kobo bigint not null check (amount_kobo > 0),
  bank_reference text not null,
  created_at timestamptz not null,
  constraint transfer_counts_once unique (store_id, bank_reference)
);
create index on payouts (store_id, created_at, id);
