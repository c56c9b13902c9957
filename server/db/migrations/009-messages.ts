export default `
-- Orders messages and threads. Timestamps cannot: they tie, and clocks differ between servers.
create sequence message_sequence;

create table threads (
  shift_id uuid primary key references shifts on delete cascade,
  -- Copied from the shift, so that each side's list is one index scan.
  worker_user_id uuid not null,
  clinic_user_id uuid not null,
  last_sequence bigint not null default nextval('message_sequence')
);
create index on threads (worker_user_id, last_sequence);
create index on threads (clinic_user_id, last_sequence);

create function create_threads() returns trigger language plpgsql as $$
begin
  insert into threads (shift_id, worker_user_id, clinic_user_id)
  select new_rows.id, new_rows.worker_id, clinics.owner_user_id
  from new_rows join clinics on clinics.id = new_rows.clinic_id;
  return null;
end $$;

create trigger create_threads after insert on shifts referencing new table as new_rows
  execute function create_threads();

create table messages (
  id uuid primary key,
  thread_shift_id uuid not null references threads,
  sequence bigint not null,
  sender_user_id uuid not null references users,
  recipient_user_id uuid not null,
  body text not null check (char_length(body) between 1 and 1000),
  sent_at timestamptz not null,
  read_at timestamptz
);
create index on messages (thread_shift_id, sequence);
create index on messages (sender_user_id);
create index unread_messages on messages (recipient_user_id, thread_shift_id) where read_at is null;

-- The thread's row lock makes the sequence order within a thread equal the commit order.
create function append_message_to_thread() returns trigger language plpgsql as $$
begin
  update threads set last_sequence = nextval('message_sequence')
  where shift_id = new.thread_shift_id
  returning
    last_sequence,
    case new.sender_user_id when worker_user_id then clinic_user_id else worker_user_id end
  into new.sequence, new.recipient_user_id;
  return new;
end $$;

create trigger append_message_to_thread before insert on messages for each row
  execute function append_message_to_thread();
`;
