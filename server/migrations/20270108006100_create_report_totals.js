// report_totals lets reports read a few rows a day or month instead of every record. Triggers only
// append differences to it, so concurrent writers never wait for each other, and a total is the sum
// of its rows. The compact_report_totals job merges them.

const CREATION_DATE = "(created_at at time zone 'America/New_York')::date";

// Each query gives (metric, local_date, label, detail, amount) for the source row in scope.
const CONTRIBUTION_QUERIES = {
  shifts: `select 'minutes_by_role', local_date, role, '', net_minutes where net_minutes > 0`,
  receipts: `
    select 'items_by_source', donation_date, source, '', item_count where voided_at is null
    union all
    select 'items_by_site', donation_date, site_name, site_address, item_count
    where voided_at is null and source <> 'pickup'
    union all
    select 'items_by_site', donation_date, 'Pickups', '', item_count
    where voided_at is null and source = 'pickup'
    union all
    select 'items_by_category', donation_date, category, '', sum(qty)
    from jsonb_to_recordset(items) as item (category text, qty integer)
    where voided_at is null group by category`,
  pickups: `select 'pickups_by_status', ${CREATION_DATE}, status, '', 1`,
  equipment_requests: `
    select 'equipment_by_status', ${CREATION_DATE}, status, '', qty
    union all
    select 'fulfilled_by_item_type', ${CREATION_DATE}, item_type, '', qty where status = 'fulfilled'`,
};

function buildTriggerSql(table, contributionQuery) {
  const addedRows = 'select 1 as sign, * from new_rows';
  const removedRows = 'select -1 as sign, * from old_rows';
  const buildInsert = (changedRows) => `
    insert into report_totals
    select part.metric, period.name, period.start_date, part.label, part.detail,
      sum(sign), sum(sign * part.amount)
    from (${changedRows}) as changed_row,
      lateral (${contributionQuery}) as part (metric, local_date, label, detail, amount),
      lateral (values ('day', part.local_date), ('month', date_trunc('month', part.local_date)::date))
        as period (name, start_date)
    group by 1, 2, 3, 4, 5
    having sum(sign) <> 0 or sum(sign * part.amount) <> 0;`;
  const action = `for each statement execute function append_${table}_totals()`;

  return `
    create function append_${table}_totals() returns trigger language plpgsql as $$
    begin
      case tg_op
        when 'INSERT' then ${buildInsert(addedRows)}
        when 'UPDATE' then ${buildInsert(`${addedRows} union all ${removedRows}`)}
        when 'DELETE' then ${buildInsert(removedRows)}
      end case;
      return null;
    end $$;

    create trigger totals_after_insert after insert on ${table}
      referencing new table as new_rows ${action};
    create trigger totals_after_update after update on ${table}
      referencing new table as new_rows old table as old_rows ${action};
    create trigger totals_after_delete after delete on ${table}
      referencing old table as old_rows ${action};

    ${buildInsert(`select 1 as sign, * from ${table}`)}`;
}

export async function up(knex) {
  await knex.raw(`
    create table report_totals (
      metric text collate "C" not null,
      period text collate "C" not null check (period in ('day', 'month')),
      start_date date not null,
      label text collate "C" not null,
      detail text collate "C" not null,
      record_count integer not null,
      amount integer not null
    );
    create index on report_totals (metric, period, start_date)
      include (label, detail, record_count, amount);

    -- The hours report also lists deleted accounts.
    create index users_report_order on users (lower(display_name), id);
  `);
  for (const [table, query] of Object.entries(CONTRIBUTION_QUERIES)) {
    await knex.raw(buildTriggerSql(table, query));
  }
}

export async function down(knex) {
  for (const table of Object.keys(CONTRIBUTION_QUERIES)) {
    await knex.raw(`drop function append_${table}_totals cascade`);
  }
  await knex.raw('drop table report_totals; drop index users_report_order');
}
