export default `
create table postings (
  id uuid primary key default gen_random_uuid(),
  clinic_id uuid not null references clinics,
  role qualification not null,
  date date not null,
  start_time time not null,
  end_time time not null,
  starts_at timestamptz not null
    generated always as ((date + start_time) at time zone 'Asia/Tokyo') stored,
  ends_at timestamptz not null
    generated always as ((date + end_time) at time zone 'Asia/Tokyo') stored,
  break_minutes smallint not null default 0,
  wage integer not null check (wage between 1000 and 20000),
  headcount smallint not null check (headcount between 1 and 10),
  duties text not null check (char_length(duties) <= 2000),
  status text not null default 'open' check (status in ('open', 'filled', 'closed', 'cancelled')),
  revision integer not null default 1,
  -- Copied from the clinic so that matching reads one index. Null only for a former user.
  prefecture smallint not null,
  lat double precision,
  lng double precision,
  created_at timestamptz not null,
  constraint minimum_length check (end_time - start_time >= interval '60 minutes'),
  constraint break_fits
    check (break_minutes >= 0 and break_minutes * interval '1 minute' < end_time - start_time)
);
create index on postings (clinic_id, ends_at, id);
create index postings_to_close on postings (starts_at) where status = 'open';

-- Makes a retried POST /postings return the postings that the first attempt created.
create table posting_requests (
  clinic_id uuid not null references clinics,
  request_id text not null,
  body_hash bytea not null,
  posting_ids uuid[] not null,
  expires_at timestamptz not null,
  primary key (clinic_id, request_id)
);
create index on posting_requests (expires_at);

create function copy_clinic_location() returns trigger language plpgsql as $$
begin
  update postings set prefecture = new.prefecture, lat = new.lat, lng = new.lng
  where id in (select id from postings where clinic_id = new.id order by id for no key update);
  return null;
end $$;

create trigger copy_clinic_location after update on clinics for each row
  when ((old.prefecture, old.lat, old.lng) is distinct from (new.prefecture, new.lat, new.lng))
  execute function copy_clinic_location();
`;
