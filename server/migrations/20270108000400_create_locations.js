export async function up(knex) {
  await knex.raw(`
    create table locations (
      id uuid primary key default gen_random_uuid(),
      name text not null check (name <> ''),
      address text not null,
      lat double precision check (lat between -90 and 90),
      lng double precision check (lng between -180 and 180),
      place_id text,
      store_hours jsonb,
      donation_hours jsonb not null default '[]',
      closed_dates jsonb not null default '[]',
      timezone text not null default 'America/New_York',
      active boolean not null default false,
      notes text not null default '',
      constraint locations_active_has_coordinates check (not active or num_nulls(lat, lng) = 0)
    );

    create table place_ratings (
      place_id text primary key,
      rating double precision not null check (rating between 1 and 5),
      count integer not null check (count >= 0),
      reviews jsonb not null default '[]',
      fetched_at timestamptz not null
    );
  `);
}

export async function down(knex) {
  await knex.raw('drop table place_ratings, locations');
}
