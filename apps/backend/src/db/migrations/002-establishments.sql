create extension if not exists btree_gist;

create domain day_price as integer check (value between 100 and 1000000);

create table establishments (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity unique,
  name text not null,
  town text not null,
  address text not null,
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  time_zone text not null default 'Europe/Rome',
  season_start date not null,
  season_end date not null,
  photos text[] not null default '{}',
  description text,
  phone text,
  opening_hours text,
  amenities text[] not null default '{}',
  osm_id text,
  -- Listed and selling online: approved by the operator, and not suspended.
  active boolean not null default false,
  approved_at timestamptz,
  network_status text not null generated always as (
    case when active then 'active' when approved_at is null then 'waiting' else 'suspended' end
  ) stored,
  payout_account text,
  credit_percent smallint not null default 50 check (credit_percent between 0 and 100),
  layout_version integer not null default 0,
  created_at timestamptz not null,
  check (season_start <= season_end),
  check (not active or payout_account is not null)
);
create index on establishments (network_status, seq);

create table photos (
  id uuid primary key default gen_random_uuid(),
  establishment_id uuid not null references establishments,
  content_type text not null,
  bytes bytea not null,
  created_at timestamptz not null
);

create table manager_roles (
  user_id uuid not null references profiles on delete cascade,
  establishment_id uuid not null references establishments,
  role text not null check (role in ('owner', 'manager', 'staff')),
  primary key (user_id, establishment_id)
);
create index on manager_roles (establishment_id);

create table spots (
  id uuid primary key default gen_random_uuid(),
  establishment_id uuid not null references establishments,
  label text not null,
  label_key text not null,
  row integer not null check (row >= 1),
  col integer not null check (col >= 1),
  loungers integer not null default 2 check (loungers >= 0),
  day_price_cents day_price not null,
  sold_online boolean not null,
  retired_at timestamptz,
  -- Deferred, so that two spots can swap labels in one save.
  exclude (establishment_id with =, label_key with =) where (retired_at is null)
    deferrable initially deferred
);
create index spots_on_plan on spots (establishment_id, row, col)
  include (id, label, loungers, day_price_cents, sold_online)
  where retired_at is null;

-- On Saturdays and Sundays a weekend period wins over an everyday one.
create table price_periods (
  id uuid primary key default gen_random_uuid(),
  establishment_id uuid not null references establishments,
  name text not null,
  starts_on date not null,
  ends_on date not null,
  weekends_only boolean not null default false,
  -- One price for each row, from the sea. Spots in a row without one keep their own price.
  row_prices_cents integer[] not null,
  check (starts_on <= ends_on),
  check (100 <= all (row_prices_cents) and 1000000 >= all (row_prices_cents)),
  constraint price_periods_do_not_clash exclude using gist (
    establishment_id with =,
    weekends_only with =,
    daterange(starts_on, ends_on, '[]') with &&
  )
);
create index on price_periods (establishment_id, weekends_only, ends_on)
  include (starts_on, row_prices_cents);

create table spot_blocks (
  id uuid primary key default gen_random_uuid(),
  establishment_id uuid not null references establishments,
  spot_id uuid not null references spots,
  starts_on date not null,
  ends_on date not null,
  reason text not null,
  check (starts_on <= ends_on)
);
create unique index on spot_blocks (establishment_id, spot_id, starts_on, ends_on, reason);

create table closures (
  id uuid not null unique default gen_random_uuid(),
  establishment_id uuid not null references establishments,
  date date not null,
  reason text not null,
  closed_by uuid references profiles on delete set null,
  -- Set until all of the day's bookings are cancelled.
  next_try_at timestamptz,
  created_at timestamptz not null,
  primary key (establishment_id, date)
);
create index on closures (next_try_at) where next_try_at is not null;

create table favourites (
  user_id uuid not null references profiles on delete cascade,
  establishment_id uuid not null references establishments,
  created_at timestamptz not null,
  primary key (user_id, establishment_id)
);

-- Details hold ids and amounts, never a person's name, so deleting an account leaves no trace here.
create table change_log (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  establishment_id uuid not null references establishments,
  actor_id uuid references profiles on delete set null,
  action text not null,
  subject_id uuid,
  details jsonb not null default '{}',
  created_at timestamptz not null
);
create index on change_log (establishment_id, seq);
create index on change_log (subject_id);
create index on change_log (actor_id);
