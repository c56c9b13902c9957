export default `
-- An operator command sets inlay.actor and inlay.now for its transaction. The console does not.
create function get_command_actor() returns text language sql stable as $$
  select nullif(current_setting('inlay.actor', true), '')
$$;

create function get_operator_time() returns timestamptz language sql stable as $$
  select coalesce(nullif(current_setting('inlay.now', true), '')::timestamptz, now())
$$;

-- The audit trail

create table audit_entries (
  id bigint primary key generated always as identity,
  actor text not null default coalesce(get_command_actor(), 'console:' || session_user),
  action text not null,
  user_ids uuid[] not null default '{}',
  -- Ids, states and amounts only. Free text goes in reason, which anonymisation clears.
  details jsonb not null default '{}',
  reason text,
  created_at timestamptz not null default get_operator_time()
);
create index on audit_entries using gin (user_ids);

create function refuse_console_edit() returns trigger language plpgsql as $$
begin
  if get_command_actor() is null then
    raise check_violation using
      message = format('%s can be changed only by the operator commands', tg_table_name);
  end if;
  return null;
end $$;

create trigger refuse_console_edit before update of actor, action, user_ids, details, created_at
  on audit_entries execute function refuse_console_edit();
create trigger refuse_console_edit before update
  on payout_batches execute function refuse_console_edit();
create trigger refuse_console_edit before update of batch_number, worker_id, amount, state
  on payout_transfers execute function refuse_console_edit();
create trigger refuse_console_edit before update
  on payout_items execute function refuse_console_edit();

-- Verification. The commands run the same update as the console, so both have these effects.

create function apply_verification_result() returns trigger language plpgsql as $$
declare
  owner_id uuid := to_jsonb(new) ->> tg_argv[0];
begin
  if exists (select from users where id = owner_id and deleted_at is not null) then
    raise check_violation using message = format('Account %s is deleted', owner_id);
  end if;
  if new.verified = 'approved' then
    new.rejection_reason := null;
  elsif coalesce(btrim(new.rejection_reason), '') = '' then
    raise check_violation using message = 'verified = rejected requires a rejection_reason';
  end if;
  insert into notifications (user_id, type, created_at)
    values (owner_id, 'verification_' || new.verified, get_operator_time());
  insert into audit_entries (action, user_ids, reason)
    values ('verification_' || new.verified, array[owner_id], new.rejection_reason);
  return new;
end $$;

create trigger apply_verification_result before update of verified on worker_profiles for each row
  when (new.verified <> old.verified and new.verified <> 'pending')
  execute function apply_verification_result('user_id');
create trigger apply_verification_result before update of verified on clinics for each row
  when (new.verified <> old.verified and new.verified <> 'pending')
  execute function apply_verification_result('owner_user_id');

-- Pay

create function check_shift_pay() returns trigger language plpgsql as $$
declare
  worked_minutes integer :=
    extract(epoch from new.actual_end - new.actual_start)::integer / 60 - new.actual_break_minutes;
  expected_pay integer := (select wage * worked_minutes / 60 from postings where id = new.posting_id);
begin
  if new.pay <> expected_pay then
    raise check_violation using message =
      format('Shift %s has pay = %s, but its wage and times give %s', new.id, new.pay, expected_pay);
  end if;
  return new;
end $$;

create trigger check_shift_pay before update on shifts for each row
  when ((new.pay, new.actual_start, new.actual_end, new.actual_break_minutes)
    is distinct from (old.pay, old.actual_start, old.actual_end, old.actual_break_minutes))
  execute function check_shift_pay();

create function record_console_payment(shift shifts, paid_change integer) returns void
language plpgsql as $$
begin
  if sum_batched_pay(shift.id, 'open') > 0 then
    raise check_violation using
      message = format('Shift %s is in an open payout batch, which would pay it again', shift.id),
      hint = 'Run "payouts paid N" if the bank has sent the batch, or "payouts cancel N" first.';
  elsif shift.paid_amount < sum_batched_pay(shift.id, 'paid') then
    raise check_violation using
      message = format('Shift %s cannot have a paid_amount below what batches paid', shift.id),
      hint = 'Run "payouts bounce" if the transfer came back.';
  elsif paid_change > 0 and shift.paid_amount > coalesce(shift.pay, 0) then
    raise check_violation using message = format('Shift %s cannot be paid above its pay', shift.id);
  end if;
  insert into notifications (user_id, type, amount, created_at)
    select id, 'payout_paid', paid_change, get_operator_time() from users
    where id = shift.worker_id and deleted_at is null and paid_change > 0;
  insert into audit_entries (action, user_ids, details) values (
    'shift_paid', array[shift.worker_id], jsonb_build_object('shift', shift.id, 'yen', paid_change)
  );
end $$;

create function record_payout_status() returns trigger language plpgsql as $$
begin
  if new.payout_status = 'paid' and old.payout_status <> 'paid' then
    new.paid_amount := greatest(new.pay, new.paid_amount);
  end if;
  if new.payout_status <> get_payout_status(new.pay, new.paid_amount) then
    raise check_violation using message = format(
      'Shift %s cannot have payout_status = %s with pay = %s and paid_amount = %s',
      new.id, new.payout_status, coalesce(new.pay, 0), new.paid_amount
    );
  end if;
  if new.paid_amount <> old.paid_amount and get_command_actor() is null then
    perform record_console_payment(new, new.paid_amount - old.paid_amount);
  end if;
  return new;
end $$;

create trigger record_payout_status before update on shifts for each row
  when ((new.pay, new.paid_amount, new.payout_status)
    is distinct from (old.pay, old.paid_amount, old.payout_status))
  execute function record_payout_status();

-- The queues. Each view has a join, which makes it read-only.

create view waiting_workers as
  select user_id, phone, display_name, legal_name, qualification, licence_number,
    verification_requested_at as waiting_since
  from worker_profiles join users on users.id = user_id
  where verified = 'pending' and licence_image_id is not null and deleted_at is null
  order by waiting_since, user_id;

-- A clinic with open postings comes first: it cannot accept their applicants until it is approved.
create view waiting_clinics as
  select clinics.id as clinic_id, phone, name, prefecture, address_text, lat, lng,
    verification_requested_at as waiting_since, open_posting_count
  from clinics
    join users on users.id = owner_user_id
    cross join lateral (
      select count(*) as open_posting_count from postings
      where clinic_id = clinics.id and status = 'open'
    ) totals
  where verified = 'pending' and deleted_at is null
  order by open_posting_count = 0, waiting_since, clinic_id;

create view shift_contacts as
  select shifts.id as shift_id, shifts.worker_id, display_name as worker_name,
    workers.phone as worker_phone, shifts.clinic_id, clinics.owner_user_id,
    clinics.name as clinic_name, owners.phone as clinic_phone
  from shifts
    join worker_profiles on worker_profiles.user_id = shifts.worker_id
    join users workers on workers.id = shifts.worker_id
    join clinics on clinics.id = shifts.clinic_id
    join users owners on owners.id = clinics.owner_user_id;

create view shifts_awaiting_confirmation as
  select shift_contacts.*, ends_at
  from shifts join shift_contacts on shift_id = shifts.id
  where status = 'booked' and ends_at <= get_operator_time() - interval '24 hours'
  order by ends_at, shift_id;

create view shifts_with_objections as
  select shift_contacts.*, status, objection_note, objected_at
  from shifts join shift_contacts on shift_id = shifts.id
  where objected_at is not null and objection_resolved_at is null
  order by objected_at, shift_id;

create view owed_pay as
  select worker_id, display_name as worker_name, phone as worker_phone, deleted_at,
    owed_amount, unbatched_amount,
    case has_bounced when false then 'registered' when true then 'bounced' else 'missing' end
      as bank_account
  from (
    select worker_id, sum(pay - paid_amount) as owed_amount,
      sum(greatest(pay - paid_amount - sum_batched_pay(id, 'open'), 0)) as unbatched_amount
    from shifts where payout_status = 'pending' group by worker_id
  ) amounts
    join users on users.id = worker_id
    join worker_profiles on user_id = worker_id
    left join bank_accounts using (worker_id)
  order by owed_amount desc, worker_id;

create view pay_without_bank_account as
  select * from owed_pay where bank_account <> 'registered';

create view deletions_with_owed_pay as
  select *, deleted_at + interval '720 hours' as anonymised_by from owed_pay
  where deleted_at is not null
  order by deleted_at, worker_id;

-- Includes what an open batch would overpay, while the batch can still be cancelled.
create view overpayments as
  select shift_contacts.*, coalesce(pay, 0) as pay, paid_amount, batched_amount, overpaid_amount
  from (
    select id from shifts where paid_amount > coalesce(pay, 0)
    union
    select shift_id from payout_items join payout_batches on number = batch_number
    where state = 'open'
  ) candidates
    join shifts using (id)
    cross join sum_batched_pay(id, 'open') as batched_amount
    cross join lateral (
      select paid_amount + batched_amount - coalesce(pay, 0) as overpaid_amount
    ) difference
    join shift_contacts on shift_contacts.shift_id = id
    left join overpayment_write_offs write_offs on write_offs.shift_id = id
  where overpaid_amount > coalesce(write_offs.amount, 0)
  order by starts_at, id;

create view batch_totals as
  select number, transfer_date, batches.state, totals.*
  from payout_batches batches cross join lateral (
    select count(*) as transfer_count, sum(amount) as total_amount,
      coalesce(sum(amount) filter (where state = 'bounced'), 0) as bounced_amount
    from payout_transfers where batch_number = number
  ) totals
  order by number desc;
`;
