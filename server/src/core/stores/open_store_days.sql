-- The days that `store_days` does not have yet, summed from the ledger up to `until`.
-- A long ledger tempts the planner to start workers, which takes far longer than summing a day.
create or replace function open_store_days(store uuid, until timestamptz)
returns setof store_days language plpgsql stable rows 2 set max_parallel_workers_per_gather = 0 as $$
declare
  account text collate "C" := 'store:' || store;
  closed store_days;
  since timestamptz;
begin
  select * into closed from store_days where store_id = store order by day desc limit 1;
  since := coalesce(closed.day + interval '24 hours', '-infinity');

  return query
  select
    store,
    day,
    count(*) filter (where step = 'sale'),
    count(*) filter (where step = 'refund'),
    coalesce(sum(kobo) filter (where step = 'sale'), 0)::bigint,
    coalesce(-sum(kobo) filter (where step = 'refund'), 0)::bigint,
    coalesce(-sum(kobo) filter (where step ^@ 'points'), 0)::bigint,
    coalesce(-sum(kobo) filter (where step = 'payout'), 0)::bigint,
    (coalesce(closed.closing_kobo, 0) + sum(sum(kobo)) over (order by day))::bigint
  from (
    select created_at, step, amount_kobo as kobo from ledger where to_account = account
    union all
    select created_at, step, -amount_kobo from ledger where from_account = account
  ) moves, lateral (select date_bin('24 hours', created_at, '2000-01-01 00:00+01') as day) lagos
  where created_at >= since and created_at < until
  group by day;
end $$;
