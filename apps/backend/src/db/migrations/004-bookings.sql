create table orders (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  establishment_id uuid not null references establishments,
  user_id uuid references profiles on delete set null,
  status text not null check (status in ('held', 'capturing', 'confirmed', 'expired')),
  status_changed_at timestamptz not null,
  end_reason text check (end_reason in ('ran_out', 'refused', 'abandoned')),
  refusal_reason text,
  total_cents integer not null check (total_cents > 0),
  credit_percent smallint not null check (credit_percent between 0 and 100),
  expires_at timestamptz not null,
  -- Anything but 'online' is a desk sale, whose customer has no account.
  paid_with text not null default 'online' check (paid_with in ('online', 'cash', 'card', 'later')),
  paid_at timestamptz,
  sold_by uuid references profiles on delete set null,
  customer_name text,
  customer_phone text,
  note text,
  created_at timestamptz not null,
  check ((status = 'expired') = (end_reason is not null))
);
create index on orders (user_id, seq);
create index orders_unpaid on orders (user_id, created_at) where status <> 'confirmed';
create index orders_held on orders (expires_at) where status = 'held';
create index orders_at_desk on orders (establishment_id) where paid_with <> 'online';
create index on orders (sold_by) where sold_by is not null;

create table bookings (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  order_id uuid not null references orders,
  establishment_id uuid not null references establishments,
  user_id uuid references profiles on delete set null,
  spot_id uuid not null references spots,
  date date not null,
  amount_cents day_price not null,
  status text not null
    check (status in ('held', 'confirmed', 'checked_in', 'cancelled', 'expired')),
  -- Set only while the hold can still run out, so that the plan needs no look at the order.
  held_until timestamptz,
  cancellable_until timestamptz not null,
  payment_ref text,
  source text not null check (source in ('direct', 'resale')),
  subscription_day_id uuid references released_days,
  -- How often it was moved to another spot. Each stop may earn a subscriber credit once.
  moves smallint not null default 0,
  -- Once moved, the spot that was booked. It ties the days of a stay together.
  first_spot_id uuid references spots,
  qr_token text not null,
  short_code text not null,
  checked_in_at timestamptz,
  cancelled_at timestamptz,
  -- Given when the beach cancels; a traveller needs none.
  cancel_reason text,
  -- True for a pay-later sale that was cancelled before it was paid: nothing is to be given back.
  cancelled_unpaid boolean not null default false,
  -- A cancelled desk sale's money stays in the till until staff record that they handed it back.
  handed_back_at timestamptz,
  handed_back_with text check (handed_back_with in ('cash', 'card')),
  created_at timestamptz not null,
  unique (establishment_id, short_code),
  check (held_until is null or status = 'held'),
  check ((handed_back_at is null) = (handed_back_with is null)),
  check ((source = 'resale') = (subscription_day_id is not null))
);
create unique index one_booking_per_spot_and_date on bookings (spot_id, date)
  where status in ('held', 'confirmed', 'checked_in');
create index bookings_of_day on bookings (establishment_id, date, spot_id)
  include (status, held_until);
create index on bookings (order_id);
create index on bookings (user_id, seq);
create index on bookings (subscription_day_id) where subscription_day_id is not null;
