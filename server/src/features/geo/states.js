import { readFileSync } from 'node:fs';

/** The lowercase names, and abbreviations such as "n h", of US states and Canadian provinces. */
export const NAMES_BY_STATE_CODE = JSON.parse(
  readFileSync(new URL('states.json', import.meta.url)),
);
