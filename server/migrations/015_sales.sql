-- A store's totals can be summed from this index alone.
create index payments_by_payee on payments (payee, created_at, id) include (kind, status, amount_kobo)
  where status <> 'quoted';
create index payments_by_payable_day on payments (payee, payable_at) include (amount_kobo, points)
  where status = 'success' and payable_at is not null;

-- A store's ledger, summed for each Lagos day that has closed. It is derived: delete a store's rows,
-- and every answer stays the same while a sweep makes them again.
create table store_days (
  store_id uuid not null references stores,
  day timestamptz not null,
  orders bigint not null,
  refunds bigint not null,
  sales_kobo bigint not null,
  refunds_kobo bigint not null,
  points_kobo bigint not null,
  payouts_kobo bigint not null,
  closing_kobo bigint not null,
  primary key (store_id, day)
);
