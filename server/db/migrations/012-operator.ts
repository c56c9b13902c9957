export default `
create table audit_entries (
  id bigint primary key generated always as identity,
  actor text not null,
  action text not null,
  details jsonb not null,
  created_at timestamptz not null
);
`;
