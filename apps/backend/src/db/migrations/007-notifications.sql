-- An e-mail that is owed. It is written when it is sent, so the row holds only ids.
create table outgoing_mail (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references profiles on delete cascade,
  kind text not null,
  details jsonb not null,
  next_try_at timestamptz not null,
  created_at timestamptz not null
);
create index on outgoing_mail (next_try_at);
create index on outgoing_mail (user_id);

create table notifications (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references profiles on delete cascade,
  establishment_id uuid not null references establishments,
  type text not null,
  details jsonb not null,
  is_read boolean not null default false,
  -- Set while a push is owed.
  next_try_at timestamptz,
  created_at timestamptz not null
);
create index on notifications (user_id, seq);
create index on notifications (next_try_at) where next_try_at is not null;
create index notifications_unread on notifications (user_id) where is_read is false;
