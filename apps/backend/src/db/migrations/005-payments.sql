create table payments (
  -- Also the gateway's id for it, stored before the gateway is first called.
  id text primary key,
  order_id uuid not null unique references orders,
  establishment_id uuid not null references establishments,
  payout_account text not null,
  amount_cents integer not null check (amount_cents > 0),
  card_page_url text,
  authorised boolean not null default false,
  captured_cents integer not null default 0 check (captured_cents >= 0),
  next_try_at timestamptz,
  created_at timestamptz not null
);
create index on payments (next_try_at) where next_try_at is not null;

create table refunds (
  id uuid primary key default gen_random_uuid(),
  payment_id text not null references payments,
  establishment_id uuid not null references establishments,
  amount_cents integer not null check (amount_cents > 0),
  -- 'no_booking' returns money that was captured although the order was not confirmed.
  cause text not null default 'cancellation' check (cause in ('cancellation', 'no_booking')),
  status text not null check (status in ('queued', 'sending', 'accepted', 'done', 'failed')),
  deferred boolean not null default false,
  -- The gateway's id for the latest attempt. A refused attempt needs a new one.
  gateway_id text,
  attempts smallint not null default 0,
  sent_at timestamptz,
  next_try_at timestamptz,
  created_at timestamptz not null
);
create index on refunds (payment_id);
create index on refunds (next_try_at) where next_try_at is not null;
create index refunds_failed on refunds (establishment_id) where status = 'failed';
create unique index one_queued_refund on refunds (payment_id) where status = 'queued';
create unique index one_refund_on_its_way on refunds (payment_id) where status = 'sending';
create unique index one_refund_without_booking on refunds (payment_id) where cause = 'no_booking';

alter table bookings add column refund_id uuid references refunds;

-- What the server could not settle by itself, kept for the network's operator.
create table payment_problems (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  payment_id text not null references payments,
  refund_id uuid references refunds,
  reason text not null,
  detail text,
  created_at timestamptz not null,
  resolved_at timestamptz
);
create unique index one_open_problem on payment_problems (payment_id, refund_id, reason)
  nulls not distinct where resolved_at is null;

create table gateway_events (
  id text primary key,
  created_at timestamptz not null
);
