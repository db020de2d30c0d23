// These tests read the forms from the pages, so they cover each new field without a change here.
import { once } from 'node:events';
import fc from 'fast-check';
import Papa from 'papaparse';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { loadSampleData } from '../../dev/sampleData/index.js';
import { createApp } from '../../src/app.js';
import { importDrives } from '../../src/features/documents/drives.js';
import { createCertificatePickup } from '../factories/documents.js';
import { signInAsStaff } from '../support/adminClient.js';
import { crawlAdminForms, listDistinctFields, normalizeRoutePath } from '../support/adminForms.js';
import { listAdminRoutes } from '../support/adminRoutes.js';
import { buildDrives } from '../support/documents.js';
import { startTestServer } from '../support/startTestServer.js';

const SEED = 20270108;
const TIMEOUT_MS = 300_000;
const TODAY = '2027-03-10';
const MARKUP = '<b id=injected>';

// No link leads to a sign-in page or an import's preview, and sign-out would end the session.
const UNLINKED_ROUTE_PATTERN = /^\/(sign-(in|out)|imports\/\w+\/:id)/;

// What a blank field is filled with, by name or else by type, so that a form passes validation.
const VALID_VALUES = {
  text: 'Sample text',
  email: 'sample@example.org',
  date: TODAY,
  time: '05:00',
  endTime: '06:00',
  number: '1',
  coordinates: '43.6770, -70.3712',
  link: 'https://youtu.be/aqz-KE-bpKQ',
};

const MALFORMATIONS = [
  ['is missing', () => [undefined]],
  ['is blank', () => [' ', '\u200b']],
  ['is a list or an object', () => [['a', 'b'], { toString: 'a', key: 'b' }]],
  ['is too long', () => ['9'.repeat(30), 'x'.repeat(10_001)]],
  ['holds markup, SQL or template syntax', () => [`">${MARKUP} %_\\'? :a {{ 1 }} $&`, '__proto__']],
  [
    'holds random Unicode',
    (_field, seed) => fc.sample(fc.string({ unit: 'binary' }), { seed, numRuns: 1 }),
  ],
  [
    'is out of range',
    ({ type }) =>
      ({
        date: ['2027-02-30', '0000-01-01', '1900-01-01', '2999-12-31'],
        time: ['00:00', '24:00'],
        number: ['-1', '0', '1.5', '2147483648'],
      })[type] ?? [],
  ],
];

const MALFORMED_FILES = ['', 'null', '[null]', '"a,b', '%PDF-', Buffer.from([0xff, 0xd8, 0xff, 0])];
const MALFORMED_CELLS = [
  '',
  MARKUP,
  'a\0b',
  '\ud83d',
  '9'.repeat(30),
  '0/0/0000',
  '1/1/0001',
  '25:61',
  'constructor',
];

let server;
let transaction;
let httpServer;
let staff;
let forms;

// The app runs inside one transaction, so that each submission can be rolled back.
beforeAll(async () => {
  server = await startTestServer();
  server.clock.set(`${TODAY}T15:00:00-05:00`);
  await loadSampleData(server);
  // The sample data has no certificate that is ready to issue.
  const pickup = await createCertificatePickup(server, { completedDate: TODAY });
  await importDrives(server, pickup.id, buildDrives(1));
  transaction = await server.database.transaction();
  const context = { ...server, database: transaction };
  httpServer = createApp(context).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  staff = await signInAsStaff({ ...context, url: `http://127.0.0.1:${httpServer.address().port}` });
  forms = await crawlAdminForms(staff);
  await transaction.raw('savepoint before_submission');
}, TIMEOUT_MS);

afterAll(async () => {
  httpServer?.close();
  await transaction?.rollback();
  await server?.stop();
});

function undoSubmission() {
  return transaction.raw('rollback to savepoint before_submission');
}

function isFaulty({ status, text }) {
  return status >= 500 || text.includes(MARKUP);
}

function fillForm({ fields }) {
  const textFields = fields.filter(({ type }) => type !== 'file');
  return Object.fromEntries(
    textFields.map(({ name, type, value }) => [
      name,
      value || (VALID_VALUES[name] ?? VALID_VALUES[type] ?? ''),
    ]),
  );
}

/** Submits `form` with one changed field, and returns the page that a browser would then show. */
function submitWithValue(form, fieldName, value) {
  const values = { ...fillForm(form), [fieldName]: value };
  const request =
    form.method === 'post' ? staff.post(form.url, values) : staff.get(form.url).query(values);
  return request.redirects(1);
}

/** Returns copies of an import's CSV or JSON template in which one cell is malformed. */
function listMalformedTemplates({ type, text }) {
  const isCsv = type === 'text/csv';
  const [row] = isCsv ? Papa.parse(text, { header: true }).data : JSON.parse(text);
  // A past shift needs an existing account.
  if (row.Start) row['E-mail'] = staff.user.email;
  const formatRows = isCsv ? Papa.unparse : JSON.stringify;
  return Object.keys(row).flatMap((key) =>
    MALFORMED_CELLS.map((cell) => formatRows([{ ...row, [key]: cell }])),
  );
}

it('finds a form for every route that takes one', () => {
  const foundPaths = forms
    .filter(({ method }) => method === 'post')
    .map(({ url }) => normalizeRoutePath(url));

  const missedPaths = listAdminRoutes(server)
    .filter(({ method }) => method === 'post')
    .map(({ path }) => normalizeRoutePath(path))
    .filter((path) => !foundPaths.includes(path) && !UNLINKED_ROUTE_PATTERN.test(path));

  expect(missedPaths).toEqual([]);
});

it.each(MALFORMATIONS)(
  'gives no 5xx and no unescaped text when a field or filter %s',
  async (_description, listValues) => {
    const failures = [];
    let seed = SEED;

    for (const form of forms) {
      for (const field of listDistinctFields(form)) {
        seed += 1;
        for (const value of listValues(field, seed)) {
          const response = await submitWithValue(form, field.name, value);
          if (isFaulty(response)) failures.push(`${response.status} ${form.url} ${field.name}`);
          await undoSubmission();
        }
      }
    }

    expect(failures).toEqual([]);
  },
  TIMEOUT_MS,
);

it('gives no 5xx for a file of the wrong kind', { timeout: TIMEOUT_MS }, async () => {
  const failures = [];

  for (const form of forms) {
    for (const { name } of form.fields.filter(({ type }) => type === 'file')) {
      for (const content of MALFORMED_FILES) {
        const files = { [name]: { content, fileName: MARKUP } };
        const response = await staff.upload(form.url, files, fillForm(form));
        if (isFaulty(response)) failures.push(`${response.status} ${form.url} ${name}`);
        await undoSubmission();
      }
    }
  }

  expect(failures).toEqual([]);
});

it.each(['locations', 'people', 'hours', 'ratings'])(
  'gives no 5xx and no unescaped text for a malformed cell in an import of %s',
  async (importerKey) => {
    const url = `/admin/imports/${importerKey}`;
    const failures = [];

    for (const content of listMalformedTemplates(await staff.get(`${url}/template`))) {
      const responses = [await staff.upload(url, { file: { content, fileName: MARKUP } })];
      const previewUrl = responses[0].headers.location;
      if (previewUrl)
        responses.push(await staff.get(previewUrl), await staff.post(previewUrl).redirects(1));
      if (responses.some(isFaulty)) failures.push(content.slice(-200));
      await undoSubmission();
    }

    expect(failures).toEqual([]);
  },
  TIMEOUT_MS,
);
