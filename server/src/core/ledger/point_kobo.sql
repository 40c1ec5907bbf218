-- What a reward point is worth. Points sit in the ledger at this value, so they add up as money does.
create or replace function point_kobo() returns bigint language sql immutable return 100;
