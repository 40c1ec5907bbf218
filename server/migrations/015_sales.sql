-- A store's totals can be summed from this index alone.
create index payments_by_payee on payments (payee, created_at, id) include (kind, status, amount_kobo)
  where status <> 'quoted';
