create table profiles (
  id uuid primary key default gen_random_uuid(),
  email text not null unique check (email = lower(email)),
  -- Verified, in international form.
  phone text unique,
  display_name text not null,
  -- True while the display name is still the one guessed from the address.
  needs_name boolean not null default false,
  language text not null default 'en',
  notifications_enabled boolean not null default true,
  push_token text,
  push_platform text,
  -- The token_hash of the sign-in that registered the push token.
  push_session bytea,
  created_at timestamptz not null
);
create unique index on profiles (push_token) where push_token is not null;

-- Kept for a day after they expire, because the limits on asking count them.
create table sign_in_codes (
  id bigint generated always as identity primary key,
  address_hash bytea not null,
  recipient_hash bytea not null,
  ip_hash bytea not null,
  code_hash bytea not null,
  guesses smallint not null default 0,
  used boolean not null default false,
  created_at timestamptz not null
);
create index on sign_in_codes (address_hash, id);
create index on sign_in_codes (recipient_hash, created_at);
create index on sign_in_codes (ip_hash, created_at);

create table sessions (
  token_hash bytea primary key,
  user_id uuid not null references profiles on delete cascade,
  last_used_at timestamptz not null,
  created_at timestamptz not null
);
create index on sessions (user_id);

create table idempotency_keys (
  user_id uuid not null references profiles on delete cascade,
  key text not null,
  request_hash bytea not null,
  outcome json not null,
  created_at timestamptz not null,
  primary key (user_id, key)
);

create table wrong_scans (
  user_id uuid not null references profiles on delete cascade,
  created_at timestamptz not null
);
create index on wrong_scans (user_id, created_at);
