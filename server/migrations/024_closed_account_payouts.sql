-- A payout can also go to the former holder of a closed account, for a refund that came after it closed.
alter table payouts
  alter store_id drop not null,
  add user_id uuid references users,
  add constraint one_payee check (num_nonnulls(store_id, user_id) = 1),
  add constraint transfer_to_customer_counts_once unique (user_id, bank_reference);
