export async function up(knex) {
  await knex.raw(`
    create table organization (
      -- The key admits one value, so the table holds one row.
      id boolean primary key default true check (id),
      name text not null,
      legal_name text,
      address text,
      ein text check (ein ~ '^[0-9]{2}-[0-9]{7}$'),
      email text,
      phone text,
      website text,
      story text not null default '',
      impact jsonb not null default '[]',
      volunteer_contact_name text,
      volunteer_contact_title text,
      warehouse_name text,
      warehouse_address text,
      warehouse_lat double precision check (warehouse_lat between -90 and 90),
      warehouse_lng double precision check (warehouse_lng between -180 and 180),
      shift_roles text[] not null check (cardinality(shift_roles) > 0),
      constraint organization_warehouse_complete
        check (num_nulls(warehouse_name, warehouse_lat, warehouse_lng) in (0, 3))
    );

    insert into organization (name, shift_roles)
    values ('Respruce', array['Sorting', 'Refurbishing', 'Data wiping', 'Front desk', 'Driving']);
  `);
}

export async function down(knex) {
  await knex.raw('drop table organization');
}
