-- Deleting a quote, a ticket or a show looks for the rows that refer to it.
create index on lottery_entries (payment_id);
create index on transfers (entry_id);
create index on scan_conflicts (ticket_id);
create index on scan_conflicts (show_id);
