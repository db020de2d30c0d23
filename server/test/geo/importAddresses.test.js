import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';
import { afterAll, describe, expect, it } from 'vitest';
import { streamCsvFile } from '../../src/csv/streamCsvFile.js';
import { ADDRESS_COLUMNS } from '../../src/features/geo/addressRows.js';
import { importAddresses } from '../../src/features/geo/importAddresses.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const COMMAND_PATH = path.join(import.meta.dirname, '../../src/commands/importAddresses.js');
const HEADER = 'LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE';
const ROW = '-70.26,43.66,14,Quill Road,,Portland,Cumberland,ME,04101';
const CLEAN_FILE = `${HEADER}\n${ROW}\n`;
const EXPECTED_POINT = {
  houseNumber: '14',
  name: 'Quill Road',
  city: 'Portland',
  postcode: '04101',
  lat: 43.66,
  lng: -70.26,
};

const server = setUpTestServer();
const inputDirectory = await mkdtemp(path.join(tmpdir(), 'respruce-addresses-'));
afterAll(() => rm(inputDirectory, { recursive: true }));

async function writeInputFile(content, fileName = 'addresses.csv') {
  const filePath = path.join(inputDirectory, fileName);
  await writeFile(filePath, content);
  return filePath;
}

async function importFile(content) {
  return importAddresses(server, streamCsvFile(await writeInputFile(content), ADDRESS_COLUMNS));
}

function runCommand(...args) {
  const env = { DATABASE_URL: server.config.databaseUrl };
  return promisify(execFile)(process.execPath, [COMMAND_PATH, ...args], { env });
}

function listPoints() {
  return server
    .database('addressPoints')
    .join('streets', 'id', 'streetId')
    .select(Object.keys(EXPECTED_POINT));
}

function buildRows(rowCount, unit = '') {
  return Array.from({ length: rowCount }, (_, index) =>
    ROW.replace(',14,Quill Road,', `,${index + 1},Quill Road,${unit}`),
  );
}

describe('address import', () => {
  it.each([
    ['a byte-order mark and CRLF', `\uFEFF${HEADER}\r\n${ROW}\r\n`],
    ['a title row and empty rows', `Maine addresses\n\n${HEADER}\n,,,\n${ROW}\n\n`],
    ['semicolons and decimal commas', CLEAN_FILE.replaceAll(',', ';').replaceAll('.', ',')],
    ['lower-case headers and upper-case names', `${HEADER.toLowerCase()}\n${ROW.toUpperCase()}`],
    ['a ZIP code without its leading zero', CLEAN_FILE.replace('04101', '4101')],
    ['a period after the state', CLEAN_FILE.replace(',ME,', ',Me.,')],
    ['a repeated header and a repeated address', CLEAN_FILE.repeat(2)],
  ])('reads a file with %s', async (_variant, content) => {
    await importFile(content);

    expect(await listPoints()).toEqual([EXPECTED_POINT]);
  });

  it('reads quoted line breaks across batches', async () => {
    await importFile([HEADER, ...buildRows(2500, '"rear\ndoor"')].join('\n'));

    expect(await listPoints()).toHaveLength(2500);
  });

  it('doubles nothing when a file is imported again', async () => {
    await importFile(CLEAN_FILE);

    await importFile(CLEAN_FILE);

    expect(await listPoints()).toEqual([EXPECTED_POINT]);
  });

  it('moves an existing address to its new coordinates', async () => {
    await importFile(CLEAN_FILE);

    await importFile(CLEAN_FILE.replace('43.66', '43.7'));

    expect(await listPoints()).toEqual([{ ...EXPECTED_POINT, lat: 43.7 }]);
  });

  it('stores nothing when a late row is malformed', async () => {
    const content = [HEADER, ...buildRows(4500), ROW.replace('43.66', 'north')].join('\n');

    await expect(importFile(content)).rejects.toThrow('Row 4502: LAT must be decimal degrees');
    expect(await listPoints()).toEqual([]);
  });

  it('reports the rows that it skips', async () => {
    const content = [HEADER, ROW, ROW.replace('ME', 'NH'), ROW.replace(',14,', ',,')].join('\n');

    expect(await importFile(content)).toEqual({
      importedRowCount: 1,
      warnings: [
        'Skipped 1 row outside Maine, first at row 3.',
        'Skipped 1 row without a house number, street or town, first at row 4.',
      ],
    });
  });

  it.each([
    ['a missing column', CLEAN_FILE.replace('STREET', 'ROAD'), 'no column named "STREET"'],
    ['an unclosed quotation mark', CLEAN_FILE.replace('Quill', '"Quill'), 'Row 2: Quoted field'],
    ['swapped coordinates', CLEAN_FILE.replace('LON,LAT', 'LAT,LON'), '1 row outside Maine'],
    ['no content', '', 'No header row'],
  ])('names the cause for a file with %s', async (_fault, content, expectedMessage) => {
    await expect(importFile(content)).rejects.toThrow(expectedMessage);
  });
});

describe('import-addresses command', () => {
  it('imports a gzipped file', async () => {
    const filePath = await writeInputFile(gzipSync(CLEAN_FILE), 'addresses.csv.gz');

    const { stdout } = await runCommand(filePath);

    expect(stdout).toBe('Imported 1 row.\n');
    expect(await listPoints()).toEqual([EXPECTED_POINT]);
  });

  it.each([
    ['truncated.csv.gz', gzipSync(CLEAN_FILE).subarray(0, -10), 'The gzip file is truncated'],
    ['latin1.csv', Buffer.from(CLEAN_FILE.replace('Quill', 'Côté'), 'latin1'), 'not UTF-8'],
  ])('exits with the cause for %s', async (fileName, content, expectedMessage) => {
    const filePath = await writeInputFile(content, fileName);

    await expect(runCommand(filePath)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining(expectedMessage),
    });
  });

  it('exits with the cause for a missing file', async () => {
    await expect(runCommand(path.join(inputDirectory, 'missing.csv'))).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('no such file'),
    });
  });
});
