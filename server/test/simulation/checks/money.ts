/** Each check selects the rows that break its promise. None uses the product's own queries or constants. */
export const MONEY_CHECKS = {
  'every wallet equals its ledger': `
    select user_id, balance_kobo, kobo from wallets left join balances on account = 'wallet:' || user_id
    where balance_kobo <> coalesce(kobo, 0)`,

  'no wallet is negative, or was seen to be': `
    select account, kobo from balances where account ~ '^(wallet|points):' and kobo < 0
    union all select 'wallet:' || id, kobo from told where what = 'saw balance' and kobo < 0`,

  'every wallet equals what its Activity shows': `
    select user_id, balance_kobo, shown from wallets left join (
      select user_id, sum(case
        when direction = 'in' and steps && '{credited,delivered}' then amount_kobo
        when direction = 'in' and kind = 'reversal' then amount_kobo
        when direction = 'out' and (kind = 'reversal' or 'debited' = any(steps)) then -total_kobo end) as shown
      from entries group by user_id) activity using (user_id)
    where balance_kobo <> coalesce(shown, 0)`,

  'nothing is left pending': `select id, kind, awaiting from payments where status = 'pending'`,

  'clearing is empty': `
    select payment_id, sum(kobo) from postings where account = 'clearing' group by 1 having sum(kobo) <> 0`,

  'held money is exactly the transfers that wait': `
    select * from (select payment_id as id, sum(kobo) as kobo from postings where account = 'held' group by 1) held
    full join (select id, amount_kobo from transfers where status = 'held') waiting using (id)
    where coalesce(kobo, 0) <> coalesce(amount_kobo, 0)`,

  // A customer's card, wallet and points count as one party, since a refund moves money between them.
  'a success pays each party its due, and anything else costs nobody anything': `
    with due as (
      select purchases.id, purchases.user_id, share.* from purchases
      left join transfers on transfers.id = purchases.id and transfers.status = 'claimed'
      left join users recipient on recipient.phone = transfers.phone,
      lateral (values
        ('cards', points * 100 - total_kobo),
        ('fees', fee_kobo),
        (coalesce('wallet:' || recipient.id, payee), purchases.amount_kobo),
        (case when payee like 'store:%' then payee else 'rewards' end, -points * 100)) share (account, kobo)
      where purchases.status = 'success'
      union all
      select id, user_id, account, -kobo from purchases join postings on payment_id = id)
    select id, case when account in ('cards', 'wallet:' || user_id, 'points:' || user_id)
      then 'customer' else account end as party, sum(kobo) as short_kobo
    from due group by 1, 2 having sum(kobo) <> 0`,

  'no money moves without a payment': `
    select * from ledger where step <> 'payout'
      and not exists (select from payments where id = payment_id and status <> 'quoted')`,

  'each payout leaves its store’s account once': `
    select * from payouts full join (select * from ledger where step = 'payout') paid on payment_id = id
    where (paid.amount_kobo = payouts.amount_kobo and from_account = 'store:' || store_id) is not true`,

  // A refund that raced a payout may fairly leave a debt, so only those answered beforehand count against it.
  'no store is paid more than was payable': `
    with rounds as (
      select store_id, asked.turn, sum(amount_kobo) over so_far as paid_kobo,
        date_trunc('day', max(created_at) over so_far, 'Africa/Lagos') as day
      from payouts join told paid on paid.id = payouts.id and paid.what = 'paid out'
      join told asked on asked.id::text = paid.detail
      window so_far as (partition by store_id order by asked.turn)),
    sales as materialized (
      select payee, amount_kobo - points * 100 as kobo,
        coalesce((terms ->> 'startsAt')::timestamptz, created_at) as enjoyed_at,
        (select min(turn) from told where told.id = purchases.id and detail in ('reversed', 'cancelled')) as undone
      from purchases where payee like 'store:%' and 'delivered' = any(steps))
    select * from rounds where paid_kobo > (
      select coalesce(sum(kobo), 0) from sales
      where enjoyed_at < day and payee = 'store:' || store_id and (undone < turn) is not true)`,

  'points add up': `
    select user_id as id from wallets left join balances on account = 'points:' || user_id
    where points * 100 <> coalesce(kobo, 0)
    union all
    select id from purchases where points <> case when kind in ('fund', 'send') then 0 else total_kobo / 10000 end
    union all
    select id from payments left join postings on payment_id = id and account = 'points:' || user_id
    where kind = 'reward' and kobo is distinct from -amount_kobo`,

  'nobody sends more than ₦200,000 in a Lagos day': `
    select user_id, (created_at at time zone 'Africa/Lagos')::date::text as day, sum(amount_kobo) from purchases
    where kind = 'send' and status = 'success' group by 1, 2 having sum(amount_kobo) > 20000000`,

  'an auto-recharge runs once for each time that it is due': `
    select * from (
      select rule_id, due_at, lag(ran_at) over (partition by rule_id order by due_at, ran_at) as last_ran_at
      from airtime_runs) runs
    where due_at <= last_ran_at`,

  'each winning lottery entry is paid once': `
    select * from (
      select 'wallet:' || user_id as account, sum(prize_kobo - tax_kobo) as won_kobo
      from lottery_entries entry join lottery_draws draw on draw.id = draw_id
      where draw.numbers @> entry.numbers group by 1) won
    full join (select to_account as account, sum(amount_kobo) as paid_kobo from ledger where step = 'prize' group by 1)
      paid using (account)
    where won_kobo is distinct from paid_kobo`,
};
