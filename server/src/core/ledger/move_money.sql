-- The only writer of the ledger and of balances. A wallet's checks refuse an overdraft,
-- and the ledger's key refuses a step that has been taken before.
create or replace function move_money(
  payment uuid, step text, payer text, payee text, kobo bigint, at timestamptz
) returns void language plpgsql as $$
declare
  account text;
  change bigint;
begin
  if kobo = 0 then return; end if;

  insert into ledger (payment_id, step, from_account, to_account, amount_kobo, created_at)
  values (payment, step, payer, payee, kobo, at);

  -- In sorted order, so that two people paying each other cannot deadlock.
  -- Other accounts have no row to update, so their payers never meet.
  foreach account in array array[least(payer, payee), greatest(payer, payee)] loop
    change := case when account = payee then kobo else -kobo end;
    if account ^@ 'wallet:' then
      update wallets set balance_kobo = balance_kobo + change, updated_at = at
      where user_id = split_part(account, ':', 2)::uuid;
    elsif account ^@ 'points:' then
      update wallets set points = points + change / point_kobo(), updated_at = at
      where user_id = split_part(account, ':', 2)::uuid;
    end if;
  end loop;
end $$;
