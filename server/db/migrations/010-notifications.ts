export default `
-- Rows hold references only. Names and dates are joined when the text is rendered.
create table notifications (
  id bigint primary key generated always as identity,
  user_id uuid not null references users,
  type text not null,
  posting_id uuid references postings,
  shift_id uuid references shifts,
  offer_id uuid references offers,
  -- Yen, for a payout.
  amount integer,
  created_at timestamptz not null,
  read_at timestamptz
);
create index on notifications (user_id, id);

create table device_tokens (
  token text primary key,
  user_id uuid not null references users,
  -- A device stops receiving pushes when its session ends.
  session_id uuid not null references sessions on delete cascade,
  platform text not null check (platform in ('ios', 'android'))
);
create index on device_tokens (user_id);
create index on device_tokens (session_id);
`;
