create table subscriptions (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid references profiles on delete set null,
  establishment_id uuid not null references establishments,
  spot_id uuid not null references spots,
  number text,
  -- For subscribers whom staff entered, and who may have no account.
  holder_name text,
  holder_email text,
  holder_phone text,
  season_start date not null,
  season_end date not null,
  status text not null check (status in ('pending', 'confirmed', 'rejected', 'ended')),
  rejection_reason text,
  -- Earned minus spent, kept by a trigger on credit_entries. Below zero, credit is owed.
  ledger_cents integer not null default 0,
  decided_by uuid references profiles on delete set null,
  decided_at timestamptz,
  created_at timestamptz not null,
  check (season_start <= season_end),
  constraint one_subscriber_per_spot exclude using gist (
    spot_id with =,
    daterange(season_start, season_end, '[]') with &&
  ) where (status = 'confirmed')
);
create index on subscriptions (user_id);
create index on subscriptions (establishment_id, status, spot_id)
  include (id, season_start, season_end);

create table released_days (
  id uuid primary key default gen_random_uuid(),
  subscription_id uuid not null references subscriptions,
  establishment_id uuid not null references establishments,
  date date not null,
  status text not null check (status in ('released', 'resold', 'withdrawn')),
  released_at timestamptz not null,
  unique (subscription_id, date) include (status)
);
create index on released_days (establishment_id, date) include (subscription_id, status);
