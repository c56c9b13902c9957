export default `
create extension if not exists btree_gist;

create table shifts (
  id uuid primary key default gen_random_uuid(),
  application_id uuid not null references applications,
  posting_id uuid not null references postings,
  worker_id uuid not null references worker_profiles,
  clinic_id uuid not null references clinics,
  -- The posted times, which cannot change once someone has applied.
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  status text not null
    check (status in ('booked', 'completed', 'cancelled_worker', 'cancelled_clinic', 'no_show')),
  actual_start time,
  actual_end time,
  actual_break_minutes smallint check (actual_break_minutes >= 0),
  cancel_reason text check (char_length(cancel_reason) <= 500),
  cancelled_at timestamptz,
  pay integer check (pay >= 0),
  payout_status text not null default 'none' check (payout_status in ('none', 'pending', 'paid')),
  -- Yen transferred so far. It differs from pay after a change to a paid shift.
  paid_amount integer not null default 0 check (paid_amount >= 0),
  -- The worker's own account of the hours: actualStart, actualEnd and breakMinutes.
  hour_report jsonb,
  objection_note text check (char_length(objection_note) <= 500),
  objected_at timestamptz,
  objection_resolved_at timestamptz,
  worker_reminded_at timestamptz,
  clinic_reminded_at timestamptz,
  created_at timestamptz not null,
  constraint actual_times_are_ordered check (actual_start < actual_end),
  constraint only_completed_shift_has_pay check (
    num_nonnulls(actual_start, actual_end, actual_break_minutes, pay)
      = case when status = 'completed' then 4 else 0 end
  ),
  -- A backstop: the booking locks refuse an overlap first.
  constraint worker_has_no_overlap
    exclude using gist (worker_id with =, tstzrange(starts_at, ends_at) with &&)
    where (status in ('booked', 'completed'))
);
create unique index one_uncancelled_shift_per_application on shifts (application_id)
  where status in ('booked', 'completed', 'no_show');
create index on shifts (posting_id);
create index on shifts (worker_id, starts_at, id) include (status);
create index on shifts (clinic_id, starts_at, id) include (status);
create index completed_shifts_by_pair on shifts (worker_id, clinic_id) where status = 'completed';
create index shifts_to_remind on shifts (starts_at)
  where status = 'booked' and worker_reminded_at is null;
create index unconfirmed_shifts on shifts (ends_at) where status = 'booked';
create index open_objections on shifts (objected_at)
  where objected_at is not null and objection_resolved_at is null;

create table change_requests (
  id uuid primary key default gen_random_uuid(),
  -- Orders a shift's requests even when their created_at is equal.
  sequence_number bigint not null generated always as identity,
  shift_id uuid not null references shifts,
  proposed jsonb not null,
  state text not null check (state in ('pending', 'accepted', 'correction_requested')),
  worker_note text check (char_length(worker_note) <= 500),
  created_at timestamptz not null,
  -- Set when it is accepted, replaced, closed by the clinic or settled by the operator.
  closed_at timestamptz
);
create index on change_requests (shift_id, sequence_number);
create index open_change_requests on change_requests (shift_id, state) where closed_at is null;
create unique index one_pending_request_per_shift on change_requests (shift_id)
  where state = 'pending';
`;
