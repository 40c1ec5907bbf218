-- Takes a payment's total from a wallet and returns the balance left. It goes straight to the payee,
-- or to 'clearing' when a provider must deliver first.
create or replace function debit_wallet(
  payment uuid, customer uuid, payee text, amount_kobo bigint, fee_kobo bigint, points bigint, at timestamptz
) returns bigint language plpgsql as $$
begin
  if payee = 'clearing' then
    perform move_money(payment, 'intake', 'wallet:' || customer, payee, amount_kobo + fee_kobo, at);
  else
    perform settle_sale(payment, customer, 'wallet:' || customer, payee, amount_kobo, fee_kobo, points, at);
  end if;
  return (select balance_kobo from wallets where user_id = customer);
end $$;
