export default `
create table bank_accounts (
  worker_id uuid primary key references users,
  encrypted_details bytea not null,
  updated_at timestamptz not null
);
`;
