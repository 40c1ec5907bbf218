create index payments_by_payee on payments (payee, created_at, id) where status <> 'quoted';
