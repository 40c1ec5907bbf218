-- Each customer's own record of a number's network, since numbers get ported.
create table airtime_numbers (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  phone text not null,
  network text not null check (network in ('MTN', 'Airtel', 'Glo', '9mobile')),
  used_at timestamptz not null,
  unique (user_id, phone)
);
create index on airtime_numbers (user_id, used_at, id);

-- A rule's network is its number's, so one override corrects every rule for that number.
create table airtime_rules (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null,
  phone text not null,
  amount_kobo bigint not null check (amount_kobo > 0),
  frequency text not null check (frequency in ('daily', 'weekly', 'monthly')),
  starts_at timestamptz not null,
  status text not null check (status in ('active', 'paused', 'failed')),
  -- A failed rule has one only between a funding and its retry.
  next_run_at timestamptz check (status = 'failed' or (status = 'paused') = (next_run_at is null)),
  failure text check ((status = 'failed') = (failure is not null)),
  created_at timestamptz not null,
  foreign key (user_id, phone) references airtime_numbers (user_id, phone) on delete cascade,
  constraint no_twin_rules unique (user_id, phone, amount_kobo, frequency, starts_at)
);
create index on airtime_rules (user_id, created_at, id);
create index airtime_rules_due on airtime_rules (next_run_at) where next_run_at is not null;

create table airtime_runs (
  id uuid primary key default gen_random_uuid(),
  rule_id uuid not null references airtime_rules on delete cascade,
  due_at timestamptz not null,
  ran_at timestamptz not null,
  amount_kobo bigint not null,
  payment_id uuid unique references payments,
  failure text check ((failure is null) <> (payment_id is null)),
  constraint one_run_per_due_time unique (rule_id, due_at)
);
