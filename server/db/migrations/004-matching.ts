export default `
create table availabilities (
  worker_id uuid not null references users,
  date date not null,
  -- Both null when the worker is free all day.
  start_time time,
  end_time time,
  primary key (worker_id, date) include (start_time, end_time),
  constraint hours_are_ordered
    check ((start_time is null and end_time is null) or coalesce(start_time < end_time, false))
);

-- The prefectures that match whatever the distance. Without a location, home replaces the radius.
alter table worker_profiles add column prefectures smallint[] not null generated always as (
  array_remove(array[case when lat is null then home_prefecture end, selected_prefecture], null)
) stored;

create function distance_km(lat1 float8, lng1 float8, lat2 float8, lng2 float8) returns float8
language sql immutable parallel safe as $$
  select 2 * 6371.0088::float8 * asin(sqrt(least(1,
    sin(radians(lat2 - lat1) / 2) ^ 2
    + cos(radians(lat1)) * cos(radians(lat2)) * sin(radians(lng2 - lng1) / 2) ^ 2
  )))
$$;

-- "lat is not null" keeps the planner from choosing this index for the prefecture branch.
create index postings_by_location on postings (role, date, lat, lng)
  include (starts_at, start_time, end_time, id, clinic_id, wage, prefecture)
  where status = 'open' and lat is not null;
create index postings_by_prefecture on postings (prefecture, role, date)
  include (lat, lng, starts_at, start_time, end_time, id, clinic_id, wage) where status = 'open';

-- For the reverse direction: the workers who match a posting.
create index availabilities_by_date on availabilities (date, worker_id)
  include (start_time, end_time);
create index workers_by_location on worker_profiles (qualification, lat, lng)
  include (user_id, radius_km, prefectures, verified, desired_wage);
create index workers_by_prefecture on worker_profiles using gin (prefectures);

-- Index-only scans need a current visibility map.
alter table postings set (
  autovacuum_vacuum_scale_factor = 0.002,
  autovacuum_vacuum_insert_scale_factor = 0.002
);
`;
