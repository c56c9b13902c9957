export default `
create table offers (
  id uuid primary key default gen_random_uuid(),
  clinic_id uuid not null references clinics,
  worker_id uuid not null references worker_profiles,
  type text not null check (type in ('full_time', 'part_time')),
  note text not null check (char_length(note) <= 1000),
  state text not null check (state in ('sent', 'accepted', 'declined', 'withdrawn')),
  created_at timestamptz not null,
  -- Identifies a pair's latest offer when two have the same created_at.
  sequence_number bigint generated always as identity
);
create index on offers (worker_id, clinic_id, sequence_number);
create index on offers (clinic_id, created_at, id);
create unique index one_open_offer_per_pair on offers (clinic_id, worker_id) where state = 'sent';
`;
