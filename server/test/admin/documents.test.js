import { beforeEach, describe, expect, it } from 'vitest';
import { importDrives } from '../../src/features/documents/drives.js';
import { findValidCertificate, listDrives } from '../../src/features/documents/queries.js';
import { createCertificate, createCertificatePickup } from '../factories/documents.js';
import { completeOrganization } from '../factories/organization.js';
import { getPageText, signInAsStaff } from '../support/adminClient.js';
import { buildDrives } from '../support/documents.js';
import { readPdfText } from '../support/readPdf.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const HEADER = 'Make,Model,Serial number,Media type,Method,Tool,Verification,Technician,Date';
const [DRIVE] = buildDrives(1);

const server = setUpTestServer();
let staff;
let pickup;
let path;

beforeEach(async () => {
  await completeOrganization(server);
  staff = await signInAsStaff(server);
  pickup = await createCertificatePickup(server);
  path = `/admin/documents/certificates/${pickup.id}`;
});

function uploadRows(...rows) {
  return staff.upload(`${path}/import`, {
    file: { content: [HEADER, ...rows].join('\n'), fileName: 'drives.csv' },
  });
}

describe('the document list', () => {
  it('lists a pickup until its certificate is issued', async () => {
    expect(await staff.getText('/admin/documents')).toContain(pickup.number);

    await createCertificate(server, pickup);

    expect(await staff.getText('/admin/documents')).not.toContain(pickup.number);
  });

  it.each([
    ['q=harbor&status=valid', true],
    ['status=void', false],
    ['kind=hours_letter', false],
  ])('applies the filter %s', async (query, isListed) => {
    const { number } = await createCertificate(server, pickup);

    expect((await staff.getText(`/admin/documents?${query}`)).includes(number)).toBe(isListed);
  });
});

it("shows an issued certificate's number on its pickup", async () => {
  const { number } = await createCertificate(server, pickup);

  expect(await staff.getText(`/admin/pickups/${pickup.id}`)).toContain(`certificate ${number}`);
});

describe('voiding a document', () => {
  let documentPath;

  beforeEach(async () => {
    documentPath = `/admin/documents/${(await createCertificate(server, pickup)).id}`;
    await staff.post(`${documentPath}/void`, { reason: 'Wrong name' }).expect(303);
  });

  it('records who did it and why', async () => {
    expect(await staff.getText(documentPath)).toContain('Wrong name Dana Thibodeau');
  });

  it('tells its holder, without the reason', async () => {
    await server.runJobs();

    const [{ to, subject, text }] = server.mailbox.getMessages();
    expect([to, subject]).toEqual([pickup.email, expect.stringMatching(/D-\d+ is void$/)]);
    expect(text).not.toContain('Wrong name');
  });

  it('marks its PDF', async () => {
    expect(await readPdfText((await staff.get(`${documentPath}/pdf`)).body)).toContain(
      'This document is void',
    );
  });
});

describe('the drive form', () => {
  it('adds a result to a drive that was listed without one', async () => {
    await staff.post(`${path}/drives/new`, { ...DRIVE, method: '', sanitizedOn: '' }).expect(303);
    const [{ id }] = await listDrives(server, pickup.id);

    await staff.post(`${path}/drives/${id}`, DRIVE);

    expect(await listDrives(server, pickup.id)).toMatchObject([DRIVE]);
  });

  it('refuses a serial number that differs from a listed one only in case', async () => {
    await importDrives(server, pickup.id, [DRIVE]);

    const response = await staff.post(`${path}/drives/new`, { ...DRIVE, serialNumber: 'z9a1000' });

    expect(getPageText(response)).toContain('Another drive in this pickup has this serial number.');
  });

  it('removes a drive', async () => {
    await importDrives(server, pickup.id, [DRIVE]);
    const [{ id }] = await listDrives(server, pickup.id);

    await staff.post(`${path}/drives/${id}/delete`);

    expect(await listDrives(server, pickup.id)).toEqual([]);
  });

  it('refuses a change once the certificate is issued', async () => {
    await createCertificate(server, pickup);

    const response = await staff.post(`${path}/drives/new`, { ...DRIVE, serialNumber: 'NEW1' });

    expect(getPageText(response)).toContain('Void it to make a change.');
  });
});

describe('the drive import', () => {
  it('reads values as a spreadsheet writes them', async () => {
    await uploadRows('WD,"Blue 3.5""",00417,HDD,Purged,nwipe,PASS,"Peña, M.",12/3/26 2:15 PM');

    expect(await listDrives(server, pickup.id)).toMatchObject([
      {
        model: 'Blue 3.5"',
        serialNumber: '00417',
        method: 'purge',
        verification: 'passed',
        technician: 'Peña, M.',
        sanitizedOn: '2026-12-03',
      },
    ]);
  });

  it('replaces the whole result of a listed serial number', async () => {
    await importDrives(server, pickup.id, [DRIVE]);

    await uploadRows('Seagate,X,Z9A1000,HDD,Destroy,,,,');

    expect(await listDrives(server, pickup.id)).toMatchObject([
      { method: 'destroy', verification: null },
    ]);
  });

  it('keeps a stored result when the row has none', async () => {
    await importDrives(server, pickup.id, [DRIVE]);

    await uploadRows('Seagate,X,Z9A1000,HDD,,,,,');

    expect(await listDrives(server, pickup.id)).toMatchObject([{ ...DRIVE, model: 'X' }]);
  });

  it.each([
    ['WD,Blue,B2,HDD,Formatted,,,,', 'Row 3, Method "Formatted": Write Clear, Purge or Destroy.'],
    ['WD,Blue,,HDD,,,,,', 'Row 3, Serial number: Fill this in.'],
    ['WD,Blue,a1,HDD,,,,,', 'Row 3, Serial number "a1": An earlier row has it too.'],
    ['WD,Blue,1.23E+14,HDD,,,,,', 'The spreadsheet rounded it.'],
    ['WD,Blue,B2,HDD,,,,,25/12/2026', 'Row 3, Date "25/12/2026"'],
    ['WD,Blue,B2,HDD,,,,,2999-01-01', 'That date is in the future.'],
  ])('imports nothing from a file with the row %s', async (row, expectedMessage) => {
    const response = await uploadRows('WD,Blue,A1,HDD,,,,,', row);

    expect(getPageText(response)).toContain(expectedMessage);
    expect(await listDrives(server, pickup.id)).toEqual([]);
  });
});

describe('issuing a certificate', () => {
  beforeEach(() => importDrives(server, pickup.id, [DRIVE]));

  it('uses the name that staff typed', async () => {
    await staff.post(`${path}/issue`, { donorName: 'Harbor Dental, LLC' });

    expect((await findValidCertificate(server, pickup.id)).subjectName).toBe('Harbor Dental, LLC');
  });

  it('succeeds once when the form is sent twice', async () => {
    const postForm = () => staff.post(`${path}/issue`, { donorName: 'Harbor Dental' });

    const responses = await Promise.all([postForm(), postForm()]);

    expect(responses.map(({ status }) => status).sort()).toEqual([303, 409]);
  });
});

describe('a drive file from a spreadsheet', () => {
  it('has its placeholders read as a missing result', async () => {
    await uploadRows('Seagate,ST500,Z9A1,HDD,Purge,N/A,Passed,-,#N/A');

    expect(await listDrives(server, pickup.id)).toMatchObject([
      { tool: null, technician: null, sanitizedOn: null },
    ]);
  });

  it.each(['#REF!', '#N/A'])('imports nothing when a serial number shows %s', async (cell) => {
    await uploadRows(`Seagate,ST500,${cell},HDD`).expect(422);

    expect(await listDrives(server, pickup.id)).toEqual([]);
  });
});
