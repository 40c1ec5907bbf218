create table data_plans (
  id uuid primary key default gen_random_uuid(),
  network text not null,
  code text not null,
  name text not null,
  price_kobo bigint not null check (price_kobo > 0),
  on_sale boolean not null default true,
  constraint one_data_plan_per_code unique (network, code)
);
create index on data_plans (network, price_kobo, id);

-- Plans to start from. An admin gives them the provider's own codes and prices.
insert into data_plans (network, code, name, price_kobo) values
  ('MTN', 'mtn-100mb-1d', '100 MB for 1 day', 10000),
  ('MTN', 'mtn-1gb-1d', '1 GB for 1 day', 50000),
  ('MTN', 'mtn-1_5gb-7d', '1.5 GB for 7 days', 100000),
  ('MTN', 'mtn-2gb-30d', '2 GB for 30 days', 150000),
  ('MTN', 'mtn-7gb-30d', '7 GB for 30 days', 350000),
  ('MTN', 'mtn-20gb-30d', '20 GB for 30 days', 750000),
  ('Airtel', 'airtel-100mb-1d', '100 MB for 1 day', 10000),
  ('Airtel', 'airtel-1gb-1d', '1 GB for 1 day', 50000),
  ('Airtel', 'airtel-1_5gb-7d', '1.5 GB for 7 days', 100000),
  ('Airtel', 'airtel-3gb-30d', '3 GB for 30 days', 200000),
  ('Airtel', 'airtel-10gb-30d', '10 GB for 30 days', 400000),
  ('Airtel', 'airtel-25gb-30d', '25 GB for 30 days', 800000),
  ('Glo', 'glo-125mb-1d', '125 MB for 1 day', 10000),
  ('Glo', 'glo-1_5gb-2d', '1.5 GB for 2 days', 50000),
  ('Glo', 'glo-2_5gb-30d', '2.5 GB for 30 days', 100000),
  ('Glo', 'glo-6gb-7d', '6 GB for 7 days', 150000),
  ('Glo', 'glo-10gb-30d', '10 GB for 30 days', 300000),
  ('Glo', 'glo-28gb-30d', '28 GB for 30 days', 800000),
  ('9mobile', '9mobile-100mb-1d', '100 MB for 1 day', 10000),
  ('9mobile', '9mobile-650mb-3d', '650 MB for 3 days', 50000),
  ('9mobile', '9mobile-2gb-30d', '2 GB for 30 days', 100000),
  ('9mobile', '9mobile-4_5gb-30d', '4.5 GB for 30 days', 250000),
  ('9mobile', '9mobile-8gb-30d', '8 GB for 30 days', 400000),
  ('9mobile', '9mobile-11gb-30d', '11 GB for 30 days', 500000);
