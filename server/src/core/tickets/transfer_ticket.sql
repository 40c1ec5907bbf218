-- Ends the sender's ticket and makes a new one, which waits for `phone` if there is no `recipient`.
-- Returns the new ticket's id; or null, changing nothing, unless the old one was active and its show is ahead.
create or replace function transfer_ticket(
  ticket uuid, sender uuid, recipient uuid, phone text, new_qr_code text, new_short_code text, at timestamptz
) returns uuid language sql as $$
  with ended as (
    update tickets set status = 'transferred'
    where id = ticket and owner_id = sender and status = 'active'
      and exists (select from shows where shows.id = show_id and starts_at > at and not cancelled)
    returning *
  )
  insert into tickets (
    show_id, payment_id, seat, tier, transferred_from, owner_id, recipient_phone, qr_code, short_code, created_at
  )
  select show_id, payment_id, seat, tier, id, recipient, phone, new_qr_code, new_short_code, at from ended
  returning id
$$;
