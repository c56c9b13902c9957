export default `
create table bank_accounts (
  worker_id uuid primary key references users,
  encrypted_details bytea not null,
  -- Set when a transfer to this account comes back, and cleared when the account is saved again.
  has_bounced boolean not null default false,
  -- The owner is anonymised, and the row stays only until the owed pay is transferred.
  is_awaiting_erasure boolean not null default false,
  updated_at timestamptz not null
);
create index bank_accounts_to_erase on bank_accounts (worker_id) where is_awaiting_erasure;

create table payout_batches (
  number integer primary key check (number > 0),
  transfer_date date not null,
  state text not null check (state in ('open', 'paid', 'cancelled')),
  -- The Zengin header, frozen so that an export does not depend on later settings.
  header_record text not null,
  created_at timestamptz not null,
  closed_at timestamptz,
  constraint only_closed_batch_has_closed_at check ((state = 'open') = (closed_at is null))
);

create table payout_transfers (
  batch_number integer not null references payout_batches,
  worker_id uuid not null references users,
  amount integer not null check (amount > 0),
  state text not null check (state in ('open', 'paid', 'cancelled', 'bounced')),
  -- The account as it was when the batch was created. Null once the worker's data is erased.
  encrypted_details bytea,
  primary key (batch_number, worker_id),
  constraint open_transfer_has_details check (state <> 'open' or encrypted_details is not null)
);
create index on payout_transfers (worker_id);

-- The part of a transfer that pays for one shift.
create table payout_items (
  batch_number integer not null,
  worker_id uuid not null,
  shift_id uuid not null references shifts,
  amount integer not null check (amount > 0),
  primary key (batch_number, worker_id, shift_id),
  foreign key (batch_number, worker_id) references payout_transfers
);
create index on payout_items (shift_id);

-- Overpayments that the operator has seen, which takes them off the attention list.
create table overpayment_write_offs (
  shift_id uuid primary key references shifts,
  amount integer not null check (amount > 0)
);

create index shifts_with_owed_pay on shifts (worker_id) where payout_status = 'pending';
create index shifts_with_overpayment on shifts (id) where paid_amount > coalesce(pay, 0);

-- The SQL form of getPayoutStatus in core/rules/pay.ts.
create function get_payout_status(pay integer, paid_amount integer) returns text
language sql immutable as $$
  select case when pay > paid_amount then 'pending' when paid_amount > 0 then 'paid' else 'none' end
$$;

-- The yen of one shift that are in transfers with the given state.
create function sum_batched_pay(shift_id uuid, transfer_state text) returns integer
language sql stable as $$
  select coalesce(sum(items.amount), 0)::integer from payout_items items
  where items.shift_id = $1 and $2 = (
    select state from payout_transfers
    where batch_number = items.batch_number and worker_id = items.worker_id
  )
$$;
`;
