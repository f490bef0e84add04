create table credit_entries (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  subscription_id uuid not null references subscriptions,
  establishment_id uuid not null references establishments,
  kind text not null check (kind in ('earned', 'spent')),
  -- An earned entry below zero reverses an earning.
  amount_cents integer not null check (amount_cents <> 0),
  booking_id uuid references bookings,
  booking_moves smallint not null default 0,
  redeemed_by uuid references profiles on delete set null,
  created_at timestamptz not null,
  check (kind = 'earned' or amount_cents > 0),
  check ((kind = 'earned') = (booking_id is not null))
);
create index on credit_entries (subscription_id, seq);
create index on credit_entries (establishment_id, created_at);
create index on credit_entries (redeemed_by) where redeemed_by is not null;
create unique index one_earning_and_one_reversal
  on credit_entries (booking_id, booking_moves, (amount_cents > 0));

create table redeem_tokens (
  id uuid primary key default gen_random_uuid(),
  subscription_id uuid not null references subscriptions,
  expires_at timestamptz not null,
  used boolean not null default false
);
