import Papa from 'papaparse';
import { beforeEach, describe, expect, it } from 'vitest';
import { hoursImporter } from '../../src/admin/imports/hours.js';
import { locationImporter } from '../../src/admin/imports/locations.js';
import { peopleImporter } from '../../src/admin/imports/people.js';
import { planImport } from '../../src/admin/imports/planImport.js';
import { completeOrganization } from '../factories/organization.js';
import { createUser } from '../factories/users.js';
import { signInAsStaff } from '../support/adminClient.js';
import { previewImport, readImportFixture } from '../support/adminImports.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();

const SPREADSHEET_CHANGES = {
  'US dates': (text) => text.replace(/(\d{4})-0?(\d+)-0?(\d+)/g, '$2/$3/$1'),
  'ZIP codes without their leading zero': (text) => text.replace(/,0(\d{4}),/g, ',$1,'),
  'upper-case headers': (text) => text.replace(/.*/, (header) => header.toUpperCase()),
  semicolons: (text) => Papa.unparse(Papa.parse(text).data, { delimiter: ';', newline: '\n' }),
  'empty rows': (text) => text.replaceAll('\n', '\n\n'),
  'a title row': (text) => `Our list, January 2027\n${text}`,
  'Windows line ends': (text) => text.replaceAll('\n', '\r\n'),
  'a byte-order mark': (text) => `\uFEFF${text}`,
};

function applyAllChanges(text) {
  return Object.values(SPREADSHEET_CHANGES).reduce((result, change) => change(result), text);
}

describe.each([locationImporter, peopleImporter, hoursImporter])('a $key file', (importer) => {
  const cleanText = readImportFixture(`${importer.key}.csv`);

  async function planRecords(text) {
    const { rows } = await planImport(server, importer, Buffer.from(text));
    return rows.flatMap(({ record }) => record ?? []);
  }

  beforeEach(async () => {
    await completeOrganization(server);
    if (importer !== hoursImporter) return;
    await createUser(server, { email: 'linh@example.org' });
    await createUser(server, { email: 'ruth@example.org' });
  });

  const changes = Object.entries({ ...SPREADSHEET_CHANGES, 'all of these': applyAllChanges });

  it.each(changes.filter(([, change]) => change(cleanText) !== cleanText))(
    'reads the same with %s',
    async (_description, change) => {
      const records = await planRecords(change(cleanText));

      expect(records).toHaveLength(3);
      expect(records).toEqual(await planRecords(cleanText));
    },
  );
});

it.each([
  [
    'Windows-1252 text',
    Buffer.from('Name,E-mail\nPeña,a@example.org', 'latin1'),
    'Save it as "CSV UTF-8"',
  ],
  ['UTF-16 text', Buffer.from('Name,E-mail', 'utf16le'), 'Save it as "CSV UTF-8"'],
  ['no header', 'Robin,robin@example.org', 'No header row was found.'],
  ['a missing column', 'Name,Role\nRobin,Member', 'has no column named "E-mail"'],
  ['a repeated column', 'Name,Email,E-mail\na,b,c', 'two columns for "E-mail"'],
  ['no rows', 'Name,E-mail\n,\n', 'no rows under its header'],
  ['an unclosed quotation mark', 'Name,E-mail\n"Robin,a@example.org', 'Row 2 has a quotation mark'],
  ['an unquoted comma', 'Name,E-mail\nPeña, Pepe,a@example.org', 'Row 2 has more cells'],
  ['25,001 rows', `Name,E-mail\n${'a,b\n'.repeat(25_001)}`, 'more than 25,000 rows'],
  ['11 MB', Buffer.alloc(11 * 1024 * 1024, 'a'), 'The limit is 10 MB.'],
  ['33 MB', Buffer.alloc(33 * 1024 * 1024, 'a'), 'That file is too large.'],
])('names the cause when a file has %s', async (_description, content, message) => {
  const { text } = await previewImport(await signInAsStaff(server), 'people', content);

  expect(text).toContain(message);
});
