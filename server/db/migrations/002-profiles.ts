export default `
create type qualification as enum ('hygienist', 'dentist', 'assistant', 'technician');
create domain verification_state as text check (value in ('pending', 'approved', 'rejected'));

create table worker_profiles (
  user_id uuid primary key references users,
  -- Null for a former user.
  display_name text check (char_length(display_name) between 1 and 50),
  qualification qualification not null,
  photo_id uuid,
  verified verification_state not null default 'pending',
  rejection_reason text check (char_length(rejection_reason) <= 500),
  verification_requested_at timestamptz,
  legal_name text check (char_length(legal_name) between 1 and 100),
  licence_number text check (char_length(licence_number) between 1 and 30),
  licence_image_id uuid,
  desired_wage integer not null check (desired_wage between 1000 and 20000),
  home_prefecture smallint not null check (home_prefecture between 1 and 47),
  selected_prefecture smallint check (selected_prefecture between 1 and 47),
  radius_km smallint not null check (radius_km between 1 and 100),
  lat double precision check (lat between 20 and 46),
  lng double precision check (lng between 122 and 154),
  rating_avg double precision not null default 0 check (rating_avg between 0 and 5),
  rating_count integer not null default 0 check (rating_count >= 0),
  favourite_count integer not null default 0 check (favourite_count >= 0),
  constraint location_is_complete check ((lat is null) = (lng is null))
);

create table clinics (
  id uuid primary key default gen_random_uuid(),
  owner_user_id uuid not null unique references users,
  -- The name, address and location are null for a former user.
  name text check (char_length(name) between 1 and 100),
  prefecture smallint not null check (prefecture between 1 and 47),
  address_text text check (char_length(address_text) between 1 and 200),
  lat double precision check (lat between 20 and 46),
  lng double precision check (lng between 122 and 154),
  verified verification_state not null default 'pending',
  rejection_reason text check (char_length(rejection_reason) <= 500),
  verification_requested_at timestamptz not null,
  rating_avg double precision not null default 0 check (rating_avg between 0 and 5),
  rating_count integer not null default 0 check (rating_count >= 0),
  constraint details_are_complete check (num_nulls(name, address_text, lat, lng) in (0, 4))
);

create table images (
  id uuid primary key default gen_random_uuid(),
  owner_user_id uuid not null references users,
  kind text not null check (kind in ('worker_photo', 'clinic_photo', 'licence')),
  -- Always a JPEG without metadata.
  content bytea not null,
  created_at timestamptz not null,
  -- The order of a clinic's photos.
  sequence_number bigint generated always as identity
);
create index on images (owner_user_id);
-- JPEG is already compressed.
alter table images alter column content set storage external;

create table profile_views (
  worker_id uuid not null references worker_profiles,
  clinic_id uuid not null references clinics,
  viewed_at timestamptz not null
);
create index on profile_views (worker_id, viewed_at);

create table favourites (
  clinic_id uuid not null references clinics,
  worker_id uuid not null references worker_profiles,
  created_at timestamptz not null,
  -- The row stays after removal, because favourite_count counts each clinic once for all time.
  removed_at timestamptz,
  primary key (clinic_id, worker_id)
);
`;
