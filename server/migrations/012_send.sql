create table transfers (
  id uuid primary key references payments,
  sender_id uuid not null references users,
  phone text not null,
  amount_kobo bigint not null check (amount_kobo > 0),
  -- Money for someone who has an account is claimed as it is sent.
  status text not null check (status in ('held', 'claimed', 'refunded')),
  -- The recipient's own line in Activity.
  entry_id uuid references payments,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  check (status = 'refunded' or (status = 'held') = (entry_id is null))
);
create index on transfers (sender_id, created_at);
create index transfers_held_by_sender on transfers (sender_id, created_at, id) where status = 'held';
create index on transfers (phone);
create index transfers_due on transfers (expires_at) where status = 'held';
