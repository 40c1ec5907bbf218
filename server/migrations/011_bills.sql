create table billers (
  id uuid primary key default gen_random_uuid(),
  code text not null constraint one_biller_per_code unique,
  name text not null,
  area text not null,
  service text not null check (service in ('prepaid', 'postpaid', 'internet')),
  category text not null generated always as (
    case service when 'internet' then 'internet' else 'electricity' end
  ) stored,
  min_kobo bigint not null check (min_kobo > 0),
  max_kobo bigint not null check (max_kobo >= min_kobo),
  on_sale boolean not null default true
);
create index on billers (name, id);

create table biller_plans (
  id uuid primary key default gen_random_uuid(),
  biller_id uuid not null references billers,
  code text not null,
  name text not null,
  price_kobo bigint not null check (price_kobo > 0),
  on_sale boolean not null default true,
  constraint one_plan_per_code unique (biller_id, code)
);

-- What a biller last said of a number that this customer asked about. Paying for it makes it a saved one.
create table bill_accounts (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  biller_id uuid not null references billers,
  account_number text not null,
  customer_name text not null,
  checked_at timestamptz not null,
  saved_at timestamptz,
  -- What was last paid for.
  amount_kobo bigint,
  plan_code text,
  constraint one_row_per_account unique (user_id, biller_id, account_number)
);
create index on bill_accounts (user_id, saved_at, id) where saved_at is not null;
create index on bill_accounts (checked_at) where saved_at is null;

-- The entries that can have moved reward points.
create index payments_with_points on payments (user_id, created_at, id)
  where status <> 'quoted' and (points > 0 or kind in ('reward', 'reversal'));
