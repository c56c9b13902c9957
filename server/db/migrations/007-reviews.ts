export default `
create table reviews (
  id uuid primary key default gen_random_uuid(),
  shift_id uuid not null references shifts,
  author_user_id uuid not null references users,
  target_type text not null check (target_type in ('worker', 'clinic')),
  stars smallint not null check (stars between 1 and 5),
  text text not null check (char_length(text) <= 500),
  created_at timestamptz not null,
  -- Set by the operator. A hidden review is neither listed nor rated.
  hidden_at timestamptz,
  unique (shift_id, target_type) include (id, stars, created_at, hidden_at)
);
`;
