const STREET_IDENTITY = 'street_key, city_key, municipality_key, postcode';

export async function createStagingTable({ database }) {
  await database.raw(`
    create temporary table staged_points (
      row_number integer,
      house_number text collate "C",
      street_key text collate "C",
      city_key text collate "C",
      municipality_key text collate "C",
      postcode text collate "C",
      base_key text,
      name text,
      city text,
      municipality text,
      lat double precision,
      lng double precision
    ) on commit drop;
  `);
}

export async function stagePoints({ database }, points) {
  await database.raw(
    `insert into staged_points select * from json_to_recordset(?) as points (
       "rowNumber" integer, "houseNumber" text, "streetKey" text, "cityKey" text,
       "municipalityKey" text, postcode text, "baseKey" text, name text, city text,
       municipality text, lat double precision, lng double precision
     )`,
    [JSON.stringify(points)],
  );
}

/** Adds the staged streets and points. Of rows with the same address, the first one is kept. */
export async function mergeStagedPoints({ database }) {
  await database.raw(`
    insert into streets (${STREET_IDENTITY}, base_key, name, city)
    select distinct on (${STREET_IDENTITY}) ${STREET_IDENTITY}, base_key, name, city
    from staged_points
    order by ${STREET_IDENTITY}, row_number
    on conflict (${STREET_IDENTITY}) do nothing;

    analyze staged_points, streets;

    insert into address_points as points (house_number, street_key, street_id, lat, lng)
    select distinct on (house_number, street_key, id) house_number, street_key, id, lat, lng
    from staged_points
    join streets using (${STREET_IDENTITY})
    order by house_number, street_key, id, row_number
    on conflict (house_number, street_key, street_id) do update
      set lat = excluded.lat, lng = excluded.lng
      where (points.lat, points.lng) <> (excluded.lat, excluded.lng);

    update streets set point_count = counts.point_count
    from (select street_id, count(*) as point_count from address_points group by street_id) as counts
    where id = street_id and streets.point_count <> counts.point_count;
  `);
}

/** Adds each staged city and municipality, centered on the points of the largest import to name it. */
export async function refreshLocalities({ database }) {
  await database.raw(`
    insert into localities (name_key, postcode, name, lat, lng, point_count)
    select name_key, postcode, min(town_name), avg(lat), avg(lng), count(*)
    from (
      select city_key as name_key, city as town_name, postcode, lat, lng from staged_points
      union all
      select municipality_key, municipality, postcode, lat, lng from staged_points
      where municipality_key not in (city_key, '')
    ) as town_points
    group by name_key, postcode
    on conflict (name_key, postcode) do update
      set lat = excluded.lat, lng = excluded.lng, point_count = excluded.point_count
      where excluded.point_count >= localities.point_count;

    analyze localities, streets, address_points;
  `);
}
