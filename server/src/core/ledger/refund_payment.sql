-- Sends what the ledger received for a payment from its holder to the receiver, and takes its points back.
-- Points that are already redeemed come out of the wallet instead; the result is what they cost.
create or replace function refund_payment(
  payment uuid, customer uuid, holder text, receiver text, at timestamptz
) returns bigint language plpgsql as $$
declare
  paid ledger;
  fee ledger;
  earned ledger;
  unspent_kobo bigint;
begin
  select * into strict paid from ledger
  where payment_id = payment and step = case holder when 'clearing' then 'intake' else 'sale' end;
  perform move_money(payment, 'refund', holder, receiver, paid.amount_kobo, at);

  select * into fee from ledger where payment_id = payment and step = 'fee';
  if found then perform move_money(payment, 'fee_refund', 'fees', receiver, fee.amount_kobo, at); end if;

  select * into earned from ledger where payment_id = payment and step = 'points';
  if not found then return 0; end if;

  -- The refund above has locked the wallet, so no redemption can slip in after this read.
  select least(points * point_kobo(), earned.amount_kobo) into unspent_kobo from wallets where user_id = customer;
  perform
    move_money(payment, 'points_back', earned.to_account, earned.from_account, unspent_kobo, at),
    move_money(payment, 'points_spent', receiver, earned.from_account, earned.amount_kobo - unspent_kobo, at);
  return earned.amount_kobo - unspent_kobo;
end $$;
