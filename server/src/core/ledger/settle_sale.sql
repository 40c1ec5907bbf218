-- Pays for a sale from a wallet or from clearing: the price to the payee, the fee to the operator,
-- and points to the customer. A store pays for the points on its own sales.
create or replace function settle_sale(
  payment uuid, customer uuid, payer text, payee text,
  amount_kobo bigint, fee_kobo bigint, points bigint, at timestamptz
) returns void language plpgsql as $$
declare
  sponsor text := case when payee ^@ 'store:' then payee else 'rewards' end;
begin
  perform
    move_money(payment, 'sale', payer, payee, amount_kobo, at),
    move_money(payment, 'fee', payer, 'fees', fee_kobo, at),
    move_money(payment, 'points', sponsor, 'points:' || customer, points * point_kobo(), at);
end $$;
