import { DAY_MS } from '@respruce/rules';
import { beforeEach, describe, expect, it } from 'vitest';
import { voidShift } from '../../src/features/shifts/staffChanges.js';
import { createLocation } from '../factories/locations.js';
import { completeOrganization } from '../factories/organization.js';
import { createShift } from '../factories/shifts.js';
import { signInAsStaff } from '../support/adminClient.js';
import { importFile, previewImport, readImportFixture } from '../support/adminImports.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const FILES = {
  locations: readImportFixture('locations.csv'),
  people: readImportFixture('people.csv'),
  hours: readImportFixture('hours.csv').replace(/linh|ruth/g, 'robin'),
  ratings: readImportFixture('ratings.json'),
};

const server = setUpTestServer();
let staff;

beforeEach(async () => {
  server.clock.set('2027-01-08T15:00:00-05:00');
  await completeOrganization(server);
  staff = await signInAsStaff(server, { email: 'robin@example.org' });
});

describe.each([
  ['locations', 'locations', 3],
  ['people', 'users', 4],
  ['hours', 'shifts', 3],
  ['ratings', 'placeRatings', 1],
])('the %s import', (key, table, expectedRowCount) => {
  it('doubles nothing when a file is imported twice', async () => {
    await importFile(staff, key, FILES[key]);

    const response = await importFile(staff, key, FILES[key]);

    expect(response.status).toBe(303);
    expect(await server.database(table)).toHaveLength(expectedRowCount);
  });

  it('changes nothing during the preview', async () => {
    const previousRows = await server.database(table);

    await previewImport(staff, key, FILES[key]);

    expect(await server.database(table)).toEqual(previousRows);
  });

  it('reads its own template', async () => {
    const template = await staff.get(`/admin/imports/${key}/template`);

    expect((await previewImport(staff, key, template.text)).text).toContain('To fix 0');
  });
});

it('imports nothing when one row is invalid', async () => {
  const { path, text } = await previewImport(staff, 'people', `${FILES.people}\nEli,eli@,Member`);

  await staff.post(path).expect(422);

  expect(text).toContain('6 E-mail “eli@”: Enter an e-mail address');
  expect(await server.database('users')).toHaveLength(1);
});

it('doubles nothing when two previews of a file are confirmed at once', async () => {
  const previews = [
    await previewImport(staff, 'locations', FILES.locations),
    await previewImport(staff, 'locations', FILES.locations),
  ];

  await Promise.all(previews.map(({ path }) => staff.post(path)));

  expect(await server.database('locations')).toHaveLength(3);
});

it('deletes an abandoned upload after a day', async () => {
  await previewImport(staff, 'people', FILES.people);
  server.clock.advance(DAY_MS + 1);

  await server.runScheduledJob('delete_expired_import_uploads');

  expect(await server.database('importUploads')).toEqual([]);
});

describe('imported locations', () => {
  it('are served by the API when marked live', async () => {
    await importFile(staff, 'locations', FILES.locations);

    expect((await server.api.get('/locations')).body.items).toMatchObject([
      { address: '48 Tidewater Street, Portland, ME 04101', lng: -70.2623 },
      { name: 'Belfast Repair Café', closedDates: ['2027-12-25'] },
    ]);
  });

  it('stay hidden when only their town is known', async () => {
    await importFile(staff, 'locations', 'Name;Address;Hours\nDepot;1 Elm St, Bath, ME 4530;24/7');

    expect(await server.database('locations')).toMatchObject([
      { address: '1 Elm St, Bath, ME 04530', lat: null, active: false },
    ]);
  });

  it('match a stored site whose address is spelled another way', async () => {
    await createLocation(server, { address: '48 tidewater st., Portland' });

    const { text } = await previewImport(staff, 'locations', FILES.locations);

    expect(text).toContain('Ready 2 Skipped 1');
  });

  it('name the column of an unreadable coordinate', async () => {
    const content = FILES.locations.replace('-70.2623', '(70.2623)');

    const { text } = await previewImport(staff, 'locations', content);

    expect(text).toContain('Longitude “(70.2623)”: Write a number');
  });
});

describe('imported people', () => {
  it.each([
    [{}, 0],
    [{ sendEmail: 'on' }, 3],
  ])('with the options %o get %i messages', async (options, messageCount) => {
    await importFile(staff, 'people', FILES.people, options);
    await server.runJobs();

    expect(server.mailbox.getMessages()).toHaveLength(messageCount);
  });

  it('can have first and last names in two columns', async () => {
    await importFile(staff, 'people', 'Last name,First name,Email\nDyer,Eli,eli@example.org');

    const user = await server.database('users').where({ email: 'eli@example.org' }).first();
    expect(user.displayName).toBe('Eli Dyer');
  });

  it('cannot share an address', async () => {
    const { text } = await previewImport(staff, 'people', `${FILES.people}Eli,LINH@example.org,`);

    expect(text).toContain('Row 2 has the same e-mail address with other details.');
  });
});

describe('imported hours', () => {
  it('get the lunch deduction and the date of their start', async () => {
    await importFile(staff, 'hours', FILES.hours);

    const shift = await server.database('shifts').where({ role: 'Front desk' }).first();
    expect(shift).toMatchObject({ localDate: '2026-01-31', netMinutes: 340 });
  });

  it('do not bring back a shift that staff have voided', async () => {
    await importFile(staff, 'hours', FILES.hours);
    const shift = await server.database('shifts').first();
    await voidShift(server, shift, { staffId: staff.user.id, reason: 'Not worked' });

    const { text } = await previewImport(staff, 'hours', FILES.hours);

    expect(text).toContain('Ready 0 Skipped 3');
  });

  it('are all refused when an overlapping shift appears after the preview', async () => {
    const { path } = await previewImport(staff, 'hours', FILES.hours);
    await createShift(server, staff.user.id, {
      clockIn: '2026-03-04T15:00Z',
      clockOut: '2026-03-04T16:00Z',
    });

    await staff.post(path).expect(422);

    expect(await server.database('shifts')).toHaveLength(1);
  });

  it.each([
    ['eli@example.org,5/1/2026,9am,1pm,Sorting', 'No account has this address.'],
    ['robin@example.org,5/1/2026,9:00,3:00,Sorting', 'Add AM or PM to both times.'],
    ['robin@example.org,13/5/2026,9am,1pm,Sorting', 'with the month first'],
    ['robin@example.org,5/1/2027,9am,1pm,Sorting', 'A shift cannot end in the future.'],
    ['robin@example.org,5/1/2026,9am,1pm,Juggling', 'Write one of: Sorting,'],
    ['robin@example.org,3/4/2026,3pm,5pm,Sorting', "the same person's shift in row 2."],
  ])('refuse the row %s', async (row, message) => {
    expect((await previewImport(staff, 'hours', FILES.hours + row)).text).toContain(message);
  });
});

describe('imported ratings', () => {
  it('are marked in the preview when they replace stored ones', async () => {
    await importFile(staff, 'ratings', FILES.ratings);

    expect((await previewImport(staff, 'ratings', FILES.ratings)).text).toContain('Replaces');
  });

  it("replace the site's earlier rating", async () => {
    const { id } = await createLocation(server, { placeId: 'bayside' });
    await importFile(staff, 'ratings', FILES.ratings);

    await importFile(staff, 'ratings', FILES.ratings.replace('4.7', '"4.9"'));

    expect((await server.api.get(`/locations/${id}/rating`)).body).toMatchObject({
      rating: 4.9,
      reviews: [{ author: 'Zoë L.', time: '2026-11-02T15:30:00.000Z' }],
    });
  });

  it.each([
    ['[{', 'not valid JSON'],
    ['[null]', 'must hold a list of objects'],
    ['[{ "placeId": "a", "rating": 7, "count": 1 }]', 'rating: Use a number from 1 to 5.'],
  ])('refuse %s', async (content, message) => {
    expect((await previewImport(staff, 'ratings', content)).text).toContain(message);
  });
});

describe('a last name in the people import', () => {
  it.each([
    ['Null', 'Chris Null'],
    ['NULL', 'Chris'],
    ['N/A', 'Chris'],
  ])('of "%s" gives the name "%s"', async (lastName, expectedName) => {
    const email = 'chris@example.org';

    await importFile(staff, 'people', `First name,Last name,E-mail\nChris,${lastName},${email}`);

    expect(await server.database('users').where({ email })).toMatchObject([
      { displayName: expectedName },
    ]);
  });
});
