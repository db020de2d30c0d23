import { beforeEach, describe, expect, it } from 'vitest';
import { createLocation } from '../factories/locations.js';
import { getReply } from '../support/assistantRequests.js';
import { buildWeeklyHours } from '../support/hours.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const FRIDAY_MORNING = '2027-01-08T10:00:00-05:00';
const FRIDAY_NIGHT = '2027-01-08T22:00:00-05:00';
const PORTLAND = { lat: 43.66, lng: -70.26 };

const server = setUpTestServer();
let portlandSite;
let bangorSite;

beforeEach(async () => {
  server.clock.set(FRIDAY_MORNING);
  portlandSite = await createLocation(server, {
    donationHours: buildWeeklyHours('09:00', '17:00', [1, 2, 3, 4, 5]),
    closedDates: ['2027-01-18'],
  });
  bangorSite = await createLocation(server, {
    name: 'Queen City Tech Hub',
    address: '400 Lumbermans Way, Bangor, ME 04401',
    lat: 44.8,
    lng: -68.78,
    donationHours: buildWeeklyHours('10:00', '14:00'),
  });
});

describe('the site in an answer', () => {
  it('is the closest one to the position, with its closing time', async () => {
    const reply = await getReply(server, 'Where is the nearest drop-off?', PORTLAND);

    expect(reply.locationIds).toEqual([portlandSite.id]);
    expect(reply.answer).toContain('open for donations until 5 PM today');
  });

  it.each([
    'Anything near Orono?',
    'closest site to 04401',
    'drop-off near Millinockett',
    'Where is Queen City?',
  ])('follows the location named in "%s" over the position', async (question) => {
    expect((await getReply(server, question, PORTLAND)).locationIds).toEqual([bangorSite.id]);
  });

  it.each([
    'Any drop-off in Bangor, Pennsylvania?',
    'Any drop-off in Bangor, PA?',
    'nearest site to lincoln nh',
    'Is there a site in Lincoln County?',
    'Where can I drop off in New York?',
    'closest site to 03801',
  ])('is not looked up by a Maine town for "%s"', async (question) => {
    const { answer } = await getReply(server, question, PORTLAND);

    expect(answer).toMatch(/^Our sites are all in Maine.* The closest site to you is Bayside/);
  });

  it('follows a Maine town that is named beside another state', async () => {
    const question = "I'm moving to Florida. Where can I drop off in Bangor?";

    expect((await getReply(server, question, PORTLAND)).locationIds).toEqual([bangorSite.id]);
  });

  it('is followed by the closest open site when it is closed that day', async () => {
    const reply = await getReply(server, 'Are you open on Sundays?', PORTLAND);

    expect(reply.locationIds).toEqual([portlandSite.id, bangorSite.id]);
    expect(reply.answer).toContain('10 AM – 2 PM on Sunday, January 10');
  });

  it('is never an inactive one', async () => {
    await server.database('locations').where({ id: portlandSite.id }).update({ active: false });

    expect((await getReply(server, 'Nearest site?', PORTLAND)).locationIds).toEqual([
      bangorSite.id,
    ]);
  });

  it('is replaced by a request for a town when there is no position', async () => {
    const reply = await getReply(server, 'Where is the nearest drop-off?');

    expect(reply.locationIds).toEqual([]);
    expect(reply.answer).toContain('a Maine town or ZIP code');
  });

  it('comes with the item when a question names both', async () => {
    const { answer } = await getReply(
      server,
      'Can I drop off a broken printer near Portland today?',
    );

    expect(answer).toMatch(/^We take printers.*Bayside Hardware.*9 AM – 5 PM today/s);
  });
});

describe('the hours in an answer', () => {
  it.each([
    ['Is Bayside open on Friday?', '9 AM – 5 PM today'],
    ['Is Bayside open on wendesday?', '9 AM – 5 PM on Wednesday, January 13'],
    ['Is Bayside open on January 18?', 'is closed on Monday, January 18'],
    ['Is Bangor open the day after tomorrow?', '10 AM – 2 PM on Sunday, January 10'],
    ['Is Bangor open in 3 days?', '10 AM – 2 PM on Monday, January 11'],
    ['Is Bangor open this weekend?', 'tomorrow, and takes donations 10 AM – 2 PM on Sunday'],
  ])('are those of the day in "%s"', async (question, expectedText) => {
    expect((await getReply(server, question)).answer).toContain(expectedText);
  });

  it('count "tomorrow" from the local date late in the evening', async () => {
    server.clock.set(FRIDAY_NIGHT);

    expect((await getReply(server, 'Is Bangor open tomorrow?')).answer).toContain('2 PM tomorrow');
  });

  it("give the next opening once today's hours are over", async () => {
    server.clock.set(FRIDAY_NIGHT);

    const { answer } = await getReply(server, 'Is Bayside open today?');

    expect(answer).toContain('is closed now and opens at 9 AM on Monday, January 11');
  });
});

describe('the answer about a holiday', () => {
  it('names the weekdays on which the site is always closed', async () => {
    const { answer } = await getReply(server, 'Is Bayside open on Easter?');

    expect(answer).toContain('It is closed every Saturday and Sunday.');
  });

  it('lists every closed date of the next year', async () => {
    const closedDates = ['01-18', '02-15', '05-31', '07-05', '12-25'].map((day) => `2027-${day}`);
    await createLocation(server, {
      name: 'Katahdin Gear Swap',
      lat: 45.66,
      lng: -68.71,
      closedDates,
    });

    const { answer } = await getReply(server, 'Is Katahdin Gear Swap open on Christmas?');

    expect(answer).toContain('December 25');
  });
});
