export async function up(knex) {
  await knex.raw(`
    create extension if not exists btree_gist;

    create table shifts (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users,
      role text not null check (role <> ''),
      status text not null check (status in ('open', 'closed', 'auto_closed')),
      source text not null check (source in ('clock', 'staff', 'correction', 'import')),
      clock_in timestamptz not null,
      clock_out timestamptz check (clock_out >= clock_in),
      -- The date of clock_in in the organization's timezone.
      local_date date not null,
      gross_minutes integer not null,
      lunch_minutes integer not null,
      net_minutes integer not null check (net_minutes >= 0),
      in_lat double precision,
      in_lng double precision,
      out_lat double precision,
      out_lng double precision,
      auto_close_notified_at timestamptz,
      reviewed_at timestamptz,
      needs_review boolean generated always as (status = 'auto_closed' and reviewed_at is null) stored,
      -- Raised by each update, so that a form cannot overwrite a change that it did not show.
      revision integer not null default 1,
      constraint shifts_open_until_clock_out check ((status = 'open') = (clock_out is null)),
      constraint shifts_net_is_gross_minus_lunch check (net_minutes = gross_minutes - lunch_minutes),
      constraint shifts_no_overlap
        exclude using gist (user_id with =, tstzrange(clock_in, clock_out) with &&)
    );
    create unique index shifts_one_open_per_user on shifts (user_id) where status = 'open';
    create index on shifts (user_id, local_date) include (role, net_minutes, status);
    create index on shifts (local_date) include (net_minutes);
    create index on shifts (clock_in, id);
    create index on shifts (role, clock_in, id);
    create index on shifts (clock_in) where needs_review;

    create table clock_actions (
      id uuid primary key,
      user_id uuid not null references users,
      shift_id uuid not null references shifts,
      type text not null check (type in ('clock_in', 'clock_out')),
      occurred_at timestamptz not null,
      received_at timestamptz not null,
      request_hash text
    );
    create index on clock_actions (shift_id);
    create index on clock_actions (user_id);

    create table shift_changes (
      id bigint primary key generated always as identity,
      shift_id uuid not null references shifts,
      staff_id uuid not null references users,
      type text not null check (type in ('added', 'edited', 'confirmed', 'voided')),
      reason text not null check (reason <> ''),
      old_values jsonb,
      new_values jsonb not null,
      created_at timestamptz not null
    );
    create index on shift_changes (shift_id);

    create table correction_requests (
      id uuid primary key,
      user_id uuid not null references users,
      -- Null when the request is for a shift that was never recorded.
      shift_id uuid references shifts,
      request_hash text,
      role text not null check (role <> ''),
      clock_in timestamptz not null,
      clock_out timestamptz not null check (clock_out > clock_in),
      reason text not null check (reason <> ''),
      status text not null default 'pending' check (status in ('pending', 'approved', 'declined')),
      created_at timestamptz not null,
      decided_at timestamptz,
      decided_by uuid references users,
      decision_note text,
      constraint correction_requests_pending_until_decided
        check ((status = 'pending') = (decided_at is null))
    );
    create index on correction_requests (user_id, created_at, id);
    create index on correction_requests (status, created_at);
    create index on correction_requests (decided_at desc, created_at, id);
    create index on correction_requests (shift_id);
  `);
}

export async function down(knex) {
  await knex.raw('drop table correction_requests, shift_changes, clock_actions, shifts');
}
