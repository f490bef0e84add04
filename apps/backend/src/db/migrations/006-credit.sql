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

create function add_to_ledger() returns trigger language plpgsql as $$
declare
  total integer;
begin
  update subscriptions
  set ledger_cents = ledger_cents + case new.kind when 'spent' then -1 else 1 end * new.amount_cents
  where id = new.subscription_id
  returning ledger_cents into total;

  if new.kind = 'spent' and total < 0 then
    raise check_violation using message = 'more credit was spent than the balance';
  end if;
  return null;
end $$;

create trigger ledger_adds_up after insert on credit_entries
  for each row execute function add_to_ledger();

create function refuse_ledger_edit() returns trigger language plpgsql as $$
begin
  raise check_violation using message = 'the credit ledger is append-only';
end $$;

create trigger ledger_is_append_only
  before delete or update of subscription_id, kind, amount_cents on credit_entries
  for each row execute function refuse_ledger_edit();

create table redeem_tokens (
  id uuid primary key default gen_random_uuid(),
  subscription_id uuid not null references subscriptions on delete cascade,
  establishment_id uuid not null references establishments,
  short_code text not null,
  qr_token text not null,
  expires_at timestamptz not null,
  used boolean not null default false,
  credit_entry_id uuid references credit_entries,
  unique (establishment_id, short_code),
  check (used = (credit_entry_id is not null))
);
create unique index one_unused_token on redeem_tokens (subscription_id) where not used;
