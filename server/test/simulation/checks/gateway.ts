/** Our books against the gateway's own records, `dev.acts`, in both directions. */
export const GATEWAY_CHECKS = {
  'each charge and vend belongs to exactly one payment': `
    select payment_id, array_agg(reference) from calls left join purchases on id = payment_id
    group by payment_id, type = 'charge' having count(*) > 1 or count(id) = 0`,

  'each charge is in the ledger once, for the total and on the payer’s card': `
    select payment_id, charge.amount_kobo as charged_kobo, taken.kobo, total_kobo
    from (select * from calls where type = 'charge' and status = 'success') charge
    full join (
      select payment_id, sum(amount_kobo) as kobo from ledger
      where from_account = 'cards' and step <> 'opening' group by 1) taken using (payment_id)
    left join payments on payments.id = payment_id
    left join cards on cards.user_id = payments.user_id and gateway_token = target
    where (charge.amount_kobo = taken.kobo and taken.kobo = total_kobo and cards.id is not null) is not true`,

  'each vend was paid for, and each sale by a provider was vended': `
    select id, kind, purchases.status, vend.amount_kobo as vended_kobo from purchases
    left join calls vend on payment_id = id and type <> 'charge' and vend.status = 'success'
    where case when purchases.status = 'success' and payee = 'providers'
      then vend.amount_kobo is distinct from purchases.amount_kobo
      else vend.reference is not null and not undo_asked end`,

  'each vend went to the number that was asked for': `
    select id, target, request from purchases join calls on payment_id = id and type <> 'charge'
    where strpos(target, coalesce(request ->> 'phone', request ->> 'accountNumber')) = 0`,

  'a vend that succeeds after its refund is flagged': `
    select id from purchases join calls on payment_id = id and type <> 'charge' and calls.status = 'success'
    where not 'delivered' = any(steps)
      and not exists (select from flags where flags.payment_id = purchases.id and reason = 'late_success')`,

  'a call is repeated only after the gateway says it never saw it': `
    select reference, calls, denied from dev.acts
    left join (select reference, count(*) as denied from dev.denials group by 1) denials using (reference)
    where calls > 1 + coalesce(denied, 0)`,
};
