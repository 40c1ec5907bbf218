export const GOODS_CHECKS = {
  'each customer has the goods or the money, never both': `
    select id, kind, status, goods from purchases left join (
      select id, count(*) as goods from (
        select payment_id as id from live_tickets
        union all select payment_id from lottery_entries
        union all select id from food_orders where status <> 'cancelled'
        union all select id from transfers where status <> 'refunded') delivered
      group by id) counted using (id)
    where coalesce(goods, 0) <> case
      when status <> 'success' then 0
      when kind = 'movie' then jsonb_array_length(terms -> 'seats')
      when kind = 'event' then (request ->> 'quantity')::int
      when kind = 'lottery' then jsonb_array_length(request -> 'entries')
      when kind in ('food', 'send') then 1
      else 0 end`,

  'no seat is oversold': `
    select show_id, seat from live_tickets where seat is not null group by 1, 2 having count(*) > 1`,

  'nobody loses a seat that they hold': `select id from told where what = 'refused' and detail = 'seat_taken'`,

  'no tier is oversold': `
    select tiers.id, capacity, count(*) from tiers join live_tickets on show_id = event_id and tier = name
    group by tiers.id having count(*) > capacity`,

  'no seat or place is kept from sale without a ticket': `
    select payment_id, seat from (
      select payment_id, seat, 1 as taken from taken_seats where hold_id is null
      union all select payment_id, null, 1 from places where payment_id is not null
      union all select payment_id, seat, -1 from live_tickets) stock
    group by 1, 2 having sum(taken) <> 0`,

  'a cancelled show has refunded every ticket': `
    select live_tickets.id from live_tickets join shows on shows.id = show_id where cancelled`,

  'no ticket is admitted twice, or both admitted and passed on': `
    select id from told where what = 'admitted' group by id
    having count(distinct detail) > 1 or exists (select from tickets where transferred_from = told.id)`,

  'an order only moves forward': `
    select id, history from (
      select id, history, rank - lag(rank) over (partition by id order by position) as gain
      from food_orders, jsonb_array_elements(history) with ordinality moves (move, position),
        array_position('{placed,accepted,preparing,dispatched,delivered,cancelled}', move ->> 'status') rank) moves
    where gain <= 0`,
};
