export default `
create table users (
  id uuid primary key default gen_random_uuid(),
  role text not null check (role in ('worker', 'clinic')),
  phone text check (phone ~ '^\\+81[0-9]{10}$'),
  password_hash text,
  -- Stored only once it is verified.
  email text,
  language text not null default 'ja' check (language in ('ja', 'en')),
  created_at timestamptz not null,
  suspended_at timestamptz,
  deleted_at timestamptz,
  anonymised_at timestamptz,
  constraint active_user_has_credentials
    check (deleted_at is not null or (phone is not null and password_hash is not null))
);
-- Partial, so that PostgreSQL does not treat phone as a key. Updating a key conflicts with every
-- insert that references the user, which can deadlock with a booking.
create unique index one_user_per_phone on users (phone) where phone is not null;
create index users_to_anonymise on users (deleted_at)
  where deleted_at is not null and anonymised_at is null;

create table sessions (
  id uuid primary key default gen_random_uuid(),
  token_hash bytea not null unique,
  user_id uuid not null references users,
  created_at timestamptz not null,
  last_used_at timestamptz not null,
  expires_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (expires_at);

create table sms_challenges (
  id uuid primary key,
  phone text not null,
  purpose text not null
    check (purpose in ('sign_in', 'reset_password', 'change_password', 'change_phone')),
  user_id uuid references users,
  requester_hash bytea not null,
  code_hash bytea not null,
  attempt_count integer not null default 0,
  is_used boolean not null default false,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  unique (phone, purpose, requester_hash)
);

-- One-time codes that travel by e-mail or through the operator.
create table account_codes (
  user_id uuid not null references users,
  kind text not null check (kind in ('email_verification', 'email_recovery', 'operator_recovery')),
  email text,
  code_hash bytea not null,
  attempt_count integer not null,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  primary key (user_id, kind)
);

-- A row is deleted as soon as its gateway accepts it.
create table security_notices (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  type text not null,
  channel text not null check (channel in ('sms', 'mail')),
  recipient text not null,
  language text not null,
  retry_at timestamptz not null,
  expires_at timestamptz not null
);
create index on security_notices (retry_at);

create table auth_tickets (
  ticket_hash bytea primary key,
  phone text not null,
  purpose text not null check (purpose in ('sign_in', 'reset_password')),
  expires_at timestamptz not null
);

create table rate_limits (
  key_hash bytea primary key,
  use_count integer not null,
  expires_at timestamptz not null
);
create index on rate_limits (expires_at);
`;
