import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { deletePickupData } from '../../src/features/pickups/service.js';
import { createPickup } from '../factories/pickups.js';
import { buildGuest, createSignedInUser } from '../factories/users.js';
import { buildPhoto } from '../support/buildPhoto.js';
import { buildPickupRequest } from '../support/pickupRequests.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
const guest = buildGuest();

beforeEach(() => {
  server.clock.set('2027-01-08T19:30:00-05:00');
});

async function uploadPhotos(photoCount, caller = guest) {
  const bytes = await buildPhoto().toBuffer();
  const photoIds = Array.from({ length: photoCount }, () => randomUUID());
  for (const id of photoIds) {
    await server.api.put(`/photos/${id}`).set(caller.headers).type('image/jpeg').send(bytes);
  }
  return photoIds;
}

async function postPickup(overrides = {}, caller = guest) {
  const photos = overrides.photos ?? (await uploadPhotos(1, caller));
  const body = buildPickupRequest(server, { photos, ...overrides });
  return server.api.post('/pickups').set(caller.headers).send(body);
}

async function listPickupIds(caller) {
  const response = await server.api.get('/pickups').set(caller.headers);
  return response.body.items.map(({ id }) => id);
}

describe('POST /pickups', () => {
  it("stores a guest's request as submitted, with its photos in order", async () => {
    const photos = (await uploadPhotos(6)).reverse();

    const response = await postPickup({ photos, wantsCertificate: true });

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({ status: 'submitted', photos, wantsCertificate: true });
  });

  it('accepts 10 January at 19:30 on 8 January', async () => {
    const response = await postPickup({ preferredDate: '2027-01-10' });

    expect(response.body.preferredDate).toBe('2027-01-10');
  });

  it('stores the address as typed', async () => {
    const response = await postPickup({ address: '100 Middle St Ste 210, Portland ME' });

    expect(response.body.address).toBe('100 Middle St Ste 210, Portland ME');
  });

  it.each([
    ['+1 207.555.0142', '(207) 555-0142'],
    ['\u202d(207) 555\u20110142\u202c', '(207) 555-0142'],
    ['2075550142 x12', '(207) 555-0142 ext. 12'],
  ])('normalizes the phone number %j', async (contactPhone, expectedPhone) => {
    expect((await postPickup({ contactPhone })).body.contactPhone).toBe(expectedPhone);
  });

  it('treats a blank name and e-mail address as absent', async () => {
    const response = await postPickup({ donorName: ' ', email: '' });

    expect(response.body).toMatchObject({ donorName: null, email: null });
  });

  it.each([
    [{ photos: [] }, 'invalid_request'],
    [{ description: ' ' }, 'invalid_request'],
    [{ preferredDate: '2027-01-09' }, 'invalid_pickup_date'],
    [{ preferredDate: '2028-01-09' }, 'invalid_pickup_date'],
    [{ address: '1 Main St, Portland, OR' }, 'outside_state'],
    [{ address: '1 Main St' }, 'address_not_found'],
    [{ contactPhone: '555-0142' }, 'invalid_phone'],
    [{ email: 'alex@' }, 'invalid_email'],
  ])('refuses %j with %s', async (overrides, expectedCode) => {
    expect((await postPickup(overrides)).body.code).toBe(expectedCode);
  });

  it('refuses seven photos', async () => {
    expect((await postPickup({ photos: await uploadPhotos(7) })).status).toBe(400);
  });

  it("stores nothing when one photo is another guest's", async () => {
    const photos = [...(await uploadPhotos(1)), ...(await uploadPhotos(1, buildGuest()))];

    const response = await postPickup({ photos });

    expect(response.body.code).toBe('unknown_photo');
    expect(await server.database('pickups')).toEqual([]);
  });

  it('refuses a photo of another pickup', async () => {
    const { photos } = (await postPickup()).body;

    expect((await postPickup({ photos })).body.code).toBe('unknown_photo');
  });

  it('stores one pickup for concurrent copies of a request', async () => {
    const request = { id: randomUUID(), photos: await uploadPhotos(2) };

    const responses = await Promise.all([postPickup(request), postPickup(request)]);

    expect(responses.map(({ body }) => body)).toMatchObject([request, request]);
  });

  it('answers a repeated request even after its date has become too soon', async () => {
    const { id, photos, preferredDate } = (await postPickup()).body;
    server.clock.set('2027-01-10T09:00:00-05:00');

    expect((await postPickup({ id, photos, preferredDate })).status).toBe(200);
  });

  it('refuses a known id with another body', async () => {
    const { id, photos } = (await postPickup()).body;

    expect((await postPickup({ id, photos, description: 'A TV' })).body.code).toBe('id_conflict');
  });
});

describe('reading pickups', () => {
  it("does not list another guest's pickup", async () => {
    await postPickup();

    expect(await listPickupIds(buildGuest())).toEqual([]);
  });

  it("does not open another guest's pickup", async () => {
    const { id } = (await postPickup()).body;

    const response = await server.api.get(`/pickups/${id}`).set(buildGuest().headers);

    expect(response.status).toBe(404);
  });

  it("lists a user's pickups with the installation's only while the user is signed in", async () => {
    const { headers } = await createSignedInUser(server);
    const signedInCaller = { headers: { ...guest.headers, ...headers } };
    const guestPickup = (await postPickup()).body;
    server.clock.set('2027-01-08T19:31:00-05:00');
    const userPickup = (await postPickup({}, signedInCaller)).body;

    expect(await listPickupIds(signedInCaller)).toEqual([userPickup.id, guestPickup.id]);
    expect(await listPickupIds(guest)).toEqual([guestPickup.id]);
  });

  it('gives a photo uploaded before sign-in to the owner of its pickup', async () => {
    const photos = await uploadPhotos(1);
    const { headers } = await createSignedInUser(server);

    await postPickup({ photos }, { headers: { ...guest.headers, ...headers } });

    const response = await server.api.get(`/photos/${photos[0]}`).set(guest.headers);
    expect(response.status).toBe(404);
  });
});

describe('deletePickupData', () => {
  it('declines an open pickup and empties its personal columns', async () => {
    const caller = await createSignedInUser(server);
    await postPickup({ donorName: 'Alex Morin', email: 'alex@example.org' }, caller);

    await deletePickupData(server, caller.user.id);

    const pickup = await server.database('pickups').first();
    expect(pickup).toMatchObject({ status: 'declined', userId: null, lat: null, lng: null });
    expect(JSON.stringify(pickup)).not.toMatch(/alex|juniper|555-0142|desktops/i);
  });

  it("deletes the user's attached and unattached photos, and nobody else's", async () => {
    const caller = await createSignedInUser(server);
    await postPickup({}, caller);
    await uploadPhotos(1, caller);
    const otherPickup = await createPickup(server);

    await deletePickupData(server, caller.user.id);

    expect(await server.database('photos').pluck('id')).toEqual(otherPickup.photoIds);
    expect(await server.database('files')).toHaveLength(1);
  });
});
