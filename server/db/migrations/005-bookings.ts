export default `
create table applications (
  id uuid primary key default gen_random_uuid(),
  posting_id uuid not null references postings,
  worker_id uuid not null references worker_profiles,
  status text not null
    check (status in ('applied', 'accepted', 'declined', 'withdrawn', 'expired')),
  expires_at timestamptz not null,
  expiry_cause text check (expiry_cause in ('deadline', 'filled', 'closed')),
  -- When to remind the clinic that the application will expire. Null once it has been reminded.
  remind_at timestamptz,
  created_at timestamptz not null,
  unique (posting_id, worker_id)
);
create index on applications (worker_id, status);
create index applications_to_expire on applications (expires_at) where status = 'applied';
create index applications_to_remind on applications (remind_at)
  where status = 'applied' and remind_at is not null;

-- A row is deleted when its worker is booked or declined, or its posting is closed or cancelled.
create table invitations (
  posting_id uuid not null references postings,
  worker_id uuid not null,
  clinic_id uuid not null,
  created_at timestamptz not null,
  primary key (posting_id, worker_id),
  foreign key (clinic_id, worker_id) references favourites on delete cascade
);
create index on invitations (worker_id);
create index on invitations (clinic_id, worker_id);

-- An invitation books its worker only while they are a favourite of an approved clinic.
create view active_invitations as
  select invitations.posting_id, invitations.worker_id
  from invitations
  join favourites using (clinic_id, worker_id)
  join clinics on clinics.id = invitations.clinic_id
  where favourites.removed_at is null and clinics.verified = 'approved';

-- For the market figures on the posting form.
create index inactive_users on users (id) where suspended_at is not null or deleted_at is not null;
create index verified_workers_by_home on worker_profiles (qualification, home_prefecture)
  include (desired_wage, user_id) where verified = 'approved';
create index verified_workers_with_prefectures on worker_profiles (qualification)
  include (lat, lng, user_id, desired_wage, radius_km, prefectures)
  where verified = 'approved' and cardinality(prefectures) > 0;
-- The expressions must equal the bounding box in server/matching/predicates.ts.
create index verified_workers_by_bounds on worker_profiles (
  qualification,
  (lat - radius_km::float8 / 111),
  (lat + radius_km::float8 / 111),
  (lng - radius_km::float8 / 111 / cos(radians(lat))),
  (lng + radius_km::float8 / 111 / cos(radians(lat)))
) include (lat, lng, user_id, desired_wage, radius_km)
  where verified = 'approved' and prefectures = '{}';
`;
