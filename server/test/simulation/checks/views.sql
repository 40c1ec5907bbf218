-- What the checks read, besides `told` and the product's own tables. It all goes when the audit ends.
create index on told (id);

create temp view postings as
  select payment_id, to_account as account, amount_kobo as kobo, created_at from ledger
  union all select payment_id, from_account, -amount_kobo, created_at from ledger;

create temp view balances as select account, sum(kobo) as kobo from postings group by account;

-- Every line of Activity, with the names of its timeline's steps.
create temp table entries as
  select id, user_id, kind, status, direction, request, terms, payee, amount_kobo, fee_kobo, total_kobo, points,
    created_at,
    array(select step ->> 'step' from jsonb_array_elements(timeline) step) as steps,
    exists (select from told where told.id = payments.id and what = 'asked to undo') as undo_asked
  from payments where status <> 'quoted';

-- The entries that a customer confirmed, as against refunds, prizes and the like.
create temp view purchases as select * from entries where request is not null;

create temp view calls as select left(reference, 36)::uuid as payment_id, * from dev.acts;

create temp view live_tickets as select * from tickets where status in ('active', 'used');

analyze told, entries;
