/** The database against `told`: what clients asked for, and what they heard. */
export const ANSWER_CHECKS = {
  'a payment stays as its customer was told, at the total they were shown': `
    select told.*, status, total_kobo from told left join purchases using (id)
    where what = 'paid'
      and (total_kobo = coalesce(kobo, total_kobo) and (detail = 'pending' or status in (detail, 'reversed'))) is not true`,

  'a refused payment was not made': `select id, status from told join purchases using (id) where what = 'refused'`,

  'a success is undone only on request, or when nobody claims or accepts it': `
    select id, kind from purchases
    where status = 'reversed' and 'delivered' = any(steps) and not undo_asked
      and not exists (select from told
        where what = 'asked to cancel' and told.id = coalesce(terms ->> 'showtimeId', terms ->> 'eventId')::uuid)
      and not exists (select from food_orders where id = purchases.id and jsonb_array_length(history) = 2)`,

  'whatever else a client was told had succeeded is still there': `
    select * from told where not case what
      when 'admitted' then exists (select from scans where ticket_id = told.id and scan_id::text = detail)
      when 'redeemed' then exists (select from payments where id = told.id and amount_kobo = kobo)
      when 'paid out' then exists (select from payouts where id = told.id and amount_kobo = kobo)
      when 'cancelled' then exists (select from shows where id = told.id and cancelled)
      when 'took back' then not exists (select from tickets where id = told.id)
      when 'order moved' then exists (select from food_orders
        where id = told.id and history @> jsonb_build_array(jsonb_build_object('status', detail)))
      when 'transferred' then
        exists (select from tickets where transferred_from = told.id and recipient_phone = detail)
        or exists (select from told later where later.id = told.id and later.what = 'asked for a ticket back')
      else true end`,

  'no server answers 500, logs an error or crashes': `select detail from told where what = 'complaint'`,
};
