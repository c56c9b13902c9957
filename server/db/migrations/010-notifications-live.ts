export default `
-- Required by @socket.io/postgres-adapter, for messages too large for NOTIFY.
create table socket_io_attachments (
  id bigserial primary key,
  created_at timestamptz default now(),
  payload bytea
);

-- Publishes to the socket.io adapter of every server, as an external emitter. PostgreSQL delivers
-- the message on commit, and once if a transaction repeats it. message_type is a value of
-- MessageType in socket.io-adapter: 3 BROADCAST, 6 DISCONNECT_SOCKETS or 9 SERVER_SIDE_EMIT.
create function publish_to_adapter(message_type integer, data jsonb) returns void
language sql as $$
  select pg_notify('socket.io#/', jsonb_build_object(
    'uid', 'emitter', 'nsp', '/', 'type', message_type, 'data', data
  )::text)
$$;

-- A room is named by a user id or a session id. 150 of them fit NOTIFY's 8,000 bytes.
create function publish_to_rooms(message_type integer, room_ids uuid[], data jsonb) returns void
language plpgsql as $$
begin
  perform publish_to_adapter(message_type, data || jsonb_build_object(
    'opts', jsonb_build_object('rooms', jsonb_agg(id), 'except', '[]'::jsonb)
  ))
  from unnest(room_ids) with ordinality as room (id, room_number)
  group by (room_number - 1) / 150;
end $$;

create function publish_refresh(topic text, user_ids uuid[]) returns void language sql as $$
  select publish_to_rooms(3, user_ids, jsonb_build_object('packet', jsonb_build_object(
    'type', 2, 'nsp', '/', 'data', jsonb_build_array('refresh', topic)
  )))
$$;

create function publish_disconnect(room_ids uuid[]) returns void language sql as $$
  select publish_to_rooms(6, room_ids, '{"close": true}')
$$;

-- Sessions

create function disconnect_deleted_sessions() returns trigger language plpgsql as $$
begin
  perform publish_disconnect(array(select id from old_rows));
  return null;
end $$;

create trigger disconnect_sockets after delete on sessions referencing old table as old_rows
  execute function disconnect_deleted_sessions();

create function disconnect_user() returns trigger language plpgsql as $$
begin
  perform publish_disconnect(array[new.id]);
  return null;
end $$;

create trigger disconnect_sockets after update of suspended_at, deleted_at on users for each row
  when (new.suspended_at is not null or new.deleted_at is not null)
  execute function disconnect_user();

-- Rows that name their users. The arguments are the topic, then the columns that hold user ids.

create function refresh_row_users() returns trigger language plpgsql as $$
begin
  perform publish_refresh(tg_argv[0], array(
    select (to_jsonb(new) ->> column_name)::uuid from unnest(tg_argv[1:]) column_name
  ));
  return null;
end $$;

create trigger refresh_on_change after insert or update of read_at on messages for each row
  execute function refresh_row_users('messages', 'sender_user_id', 'recipient_user_id');
create trigger refresh_on_read after update of read_at on notifications for each row
  execute function refresh_row_users('notifications', 'user_id');
create trigger refresh_on_verification after update on worker_profiles for each row
  when (old.verified <> new.verified) execute function refresh_row_users('all', 'user_id');
create trigger refresh_on_verification after update on clinics for each row
  when (old.verified <> new.verified) execute function refresh_row_users('all', 'owner_user_id');

-- Notifications. The two frequent types have topics of their own; any other refreshes everything.

create function refresh_notified_users() returns trigger language plpgsql as $$
begin
  perform publish_refresh(topic, array_agg(distinct user_id))
  from (
    select
      user_id,
      case when type in ('message', 'new_posting') then 'notifications' else 'all' end as topic
    from new_rows
  ) recipients
  group by topic;
  return null;
end $$;

create trigger refresh_on_insert after insert on notifications referencing new table as new_rows
  execute function refresh_notified_users();

-- Applications, shifts and offers

create function refresh_application_parties() returns trigger language plpgsql as $$
begin
  perform publish_refresh('bookings', array(
    select distinct unnest(array[new_rows.worker_id, clinics.owner_user_id])
    from new_rows
    join postings on postings.id = new_rows.posting_id
    join clinics on clinics.id = postings.clinic_id
  ));
  return null;
end $$;

create trigger refresh_on_insert after insert on applications referencing new table as new_rows
  execute function refresh_application_parties();
create trigger refresh_on_update after update on applications referencing new table as new_rows
  execute function refresh_application_parties();

create function refresh_worker_and_clinic() returns trigger language plpgsql as $$
begin
  perform publish_refresh('bookings', array(
    select distinct unnest(array[new_rows.worker_id, clinics.owner_user_id])
    from new_rows join clinics on clinics.id = new_rows.clinic_id
  ));
  return null;
end $$;

create trigger refresh_on_update after update on shifts referencing new table as new_rows
  execute function refresh_worker_and_clinic();
create trigger refresh_on_update after update on offers referencing new table as new_rows
  execute function refresh_worker_and_clinic();

-- Postings. Each server finds which of its connected workers have the posting in their area.

create function publish_posting_changes() returns trigger language plpgsql as $$
begin
  perform publish_refresh('bookings', array(
    select owner_user_id from clinics where id in (select clinic_id from changed_rows)
  ));
  perform publish_to_adapter(9, jsonb_build_object(
    'packet', jsonb_build_array('posting_changed', to_jsonb(posting))
  ))
  from (
    select distinct on (role, prefecture, lat, lng)
      role, prefecture, lat, lng, status, date, starts_at
    from changed_rows
    where status = 'open'
    -- The size of a sweep's batch. Only a data load changes more.
    limit 1000
  ) posting;
  return null;
end $$;

create trigger refresh_on_insert after insert on postings referencing new table as changed_rows
  execute function publish_posting_changes();
create trigger refresh_old_areas after update on postings referencing old table as changed_rows
  execute function publish_posting_changes();
create trigger refresh_new_areas after update on postings referencing new table as changed_rows
  execute function publish_posting_changes();
`;
