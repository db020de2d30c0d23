import { execFileSync } from 'node:child_process';
import { SERVICE_STATE } from '@respruce/rules';
import { getNameKey } from '../src/features/geo/nameKeys.js';

// Loading zipcodes adds about 85 MB to a process for the rest of its life, so a child loads it.
function readStateZipCodes() {
  const expression = `JSON.stringify(require('zipcodes').lookupByState('${SERVICE_STATE.code}'))`;
  return JSON.parse(
    execFileSync(process.execPath, ['--print', expression], { cwd: import.meta.dirname }),
  );
}

async function insertBundledLocalities(knex) {
  const localities = readStateZipCodes().map((entry) => ({
    nameKey: getNameKey(entry.city),
    postcode: entry.zip,
    name: entry.city,
    lat: entry.latitude,
    lng: entry.longitude,
    isBundled: true,
  }));
  await knex('localities').insert(localities);
}

export async function up(knex) {
  await knex.raw(`
    -- Keys are in the "C" collation so that a prefix search is a B-tree range scan.
    create table localities (
      name_key text collate "C" not null,
      postcode text collate "C" not null,
      name text not null,
      lat double precision not null,
      lng double precision not null,
      is_bundled boolean not null default false,
      point_count integer not null default 0,
      primary key (name_key, postcode)
    );
    create index on localities (postcode);

    -- One row for each part of a street that has its own city, municipality and ZIP code.
    create table streets (
      id integer generated always as identity primary key,
      street_key text collate "C" not null,
      city_key text collate "C" not null,
      municipality_key text collate "C" not null,
      postcode text collate "C" not null,
      base_key text not null,
      name text not null,
      city text not null,
      point_count integer not null default 0,
      unique (street_key, city_key, municipality_key, postcode)
    );
    create index on streets (city_key);
    create index on streets (municipality_key);
    create index on streets (postcode);
    create index on streets using gin (base_key gin_trgm_ops) with (fastupdate = off);

    -- street_key is repeated here so that "120 Congr" is one range scan of the primary key.
    create table address_points (
      house_number text collate "C" not null,
      street_key text collate "C" not null,
      street_id integer not null references streets,
      lat double precision not null,
      lng double precision not null,
      primary key (house_number, street_key, street_id)
    );
    create index on address_points (street_id);
  `);
  await insertBundledLocalities(knex);
}

export async function down(knex) {
  await knex.raw('drop table address_points, streets, localities');
}
