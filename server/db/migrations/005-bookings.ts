export default `
create table applications (
  id uuid primary key default gen_random_uuid(),
  posting_id uuid not null references postings,
  worker_id uuid not null references worker_profiles,
  status text not null
    check (status in ('applied', 'accepted', 'declined', 'withdrawn', 'expired')),
  expires_at timestamptz not null,
  expiry_cause text check (expiry_cause in ('deadline', 'filled', 'closed')),
  created_at timestamptz not null,
  unique (posting_id, worker_id)
);
create index on applications (worker_id, status);
create index applications_to_expire on applications (expires_at) where status = 'applied';
`;
