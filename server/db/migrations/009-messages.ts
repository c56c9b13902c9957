export default `
create table messages (
  id uuid primary key,
  thread_shift_id uuid not null references shifts,
  sender_user_id uuid not null references users,
  body text not null check (char_length(body) between 1 and 1000),
  sent_at timestamptz not null,
  read_at timestamptz
);
create index on messages (thread_shift_id);
create index on messages (sender_user_id);
`;
