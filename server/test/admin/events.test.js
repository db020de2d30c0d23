import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createEvent } from '../factories/content.js';
import { getPageText } from '../support/adminClient.js';
import { setUpContentAdmin } from '../support/contentAdmin.js';

const { server, staff, subscriber, getPublicItems } = setUpContentAdmin();
const EVENT_ID = randomUUID();
const EVENT_PATH = `/admin/events/${EVENT_ID}`;
const DRAFT = {
  title: 'Bangor collection day',
  date: '2100-04-17',
  startTime: '09:00',
  endTime: '13:00',
  address: '300 Log Drive Road, Bangor, ME 04401',
  coordinates: '44.7906, -68.7793',
};

function publishEvent(overrides) {
  return staff.post(EVENT_PATH, { ...DRAFT, publish: 'on', ...overrides });
}

describe('saving an event', () => {
  it('reads its times in Maine time', async () => {
    await publishEvent();

    expect(await getPublicItems('/events')).toMatchObject([
      { startsAt: '2100-04-17T13:00:00.000Z', endsAt: '2100-04-17T17:00:00.000Z' },
    ]);
  });

  it('ends it on its last day', async () => {
    await publishEvent({ endDate: '2100-04-18', endTime: '08:00' });

    expect(await getPublicItems('/events')).toMatchObject([{ endsAt: '2100-04-18T12:00:00.000Z' }]);
  });

  it.each([
    [{ endTime: '09:00' }, 'The event must end after it starts.'],
    [{ date: '2020-04-17' }, 'That time has already passed.'],
    [{ coordinates: '' }, "We couldn't find this exact address."],
  ])('refuses %o and saves nothing', async (overrides, expectedMessage) => {
    const response = await publishEvent(overrides);

    expect(getPageText(response)).toContain(expectedMessage);
    expect(await server.database('events')).toEqual([]);
  });

  it('refuses to move a published event into the past', async () => {
    await publishEvent();

    const response = await staff.post(EVENT_PATH, { ...DRAFT, date: '2010-04-17' });

    expect(getPageText(response)).toContain('That time has already passed.');
  });

  it('keeps its point while the address is unchanged', async () => {
    await publishEvent();

    await staff.post(EVENT_PATH, { ...DRAFT, title: 'Renamed', coordinates: '' });

    expect(await getPublicItems('/events')).toMatchObject([{ title: 'Renamed', lat: 44.7906 }]);
  });

  it('does not reuse its point for a new address', async () => {
    await publishEvent();

    const response = await publishEvent({ address: '1 Unlisted Lane, Orono, ME', coordinates: '' });

    expect(getPageText(response)).toContain('Paste its coordinates from a map.');
  });
});

describe('publishing an event', () => {
  it('does not happen when a draft is saved', async () => {
    await staff.post(EVENT_PATH, DRAFT).expect(303);

    expect(await getPublicItems('/events')).toEqual([]);
    expect(await server.database('notifications')).toEqual([]);
  });

  it('notifies those who opted in once, even from two simultaneous submissions', async () => {
    await Promise.all([publishEvent().expect(303), publishEvent().expect(303)]);

    expect(await server.database('notifications')).toMatchObject([
      {
        userId: subscriber.id,
        kind: 'events',
        title: 'New event: Bangor collection day',
        path: 'events',
      },
    ]);
  });

  it('is recorded in its history', async () => {
    await publishEvent();

    expect(await staff.getText(EVENT_PATH)).toContain(
      'History Published the event “Bangor collection day”',
    );
  });
});

describe('withdrawing an event', () => {
  it('notifies subscribers of a cancellation once', async () => {
    await createEvent(server, { id: EVENT_ID });

    await staff.post(`${EVENT_PATH}/cancel`).expect(303);
    await staff.post(`${EVENT_PATH}/cancel`).expect(409);

    expect(await server.database('notifications').pluck('title')).toEqual([
      'Canceled: Portland collection day',
    ]);
  });

  it('refuses to change a cancelled event', async () => {
    await createEvent(server, { id: EVENT_ID, status: 'cancelled' });

    const response = await publishEvent();

    expect(response.status).toBe(409);
  });

  it.each([
    ['draft', 0],
    ['published', 1],
  ])('leaves a %s event with %i rows after Delete', async (status, expectedRowCount) => {
    await createEvent(server, { id: EVENT_ID, status });

    await staff.post(`${EVENT_PATH}/delete`);

    expect(await server.database('events')).toHaveLength(expectedRowCount);
  });
});

describe('the event list', () => {
  it.each(['q=augusta', 'status=past', 'to=2020-12-31'])('filters by %s', async (queryString) => {
    await createEvent(server);
    await createEvent(server, { title: 'Augusta drive', startsAt: '2020-05-02T13:00:00Z' });

    const text = await staff.getText(`/admin/events?${queryString}`);

    expect(text).toContain('Augusta drive');
    expect(text).not.toContain('Portland collection day');
  });
});
