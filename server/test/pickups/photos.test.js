import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createPickup } from '../factories/pickups.js';
import { buildGuest, createSignedInUser } from '../factories/users.js';
import { buildPhoto } from '../support/buildPhoto.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
const guest = buildGuest();
const PHOTO_PATH = `/photos/${randomUUID()}`;
const JPEG_BYTES = await buildPhoto({ width: 800, height: 600 }).toBuffer();

function putPhoto(bytes = JPEG_BYTES, caller = guest) {
  return server.api.put(PHOTO_PATH).set(caller.headers).type('image/jpeg').send(bytes);
}

function getPhoto(caller = guest) {
  return server.api.get(PHOTO_PATH).set(caller.headers);
}

async function getStoredMetadata() {
  return sharp((await getPhoto()).body).metadata();
}

describe('PUT /photos/:id', () => {
  it('stores a rotated 4032×3024 photo upright at 1200×1600 without its GPS tags', async () => {
    const cameraPhoto = buildPhoto({ width: 4032, height: 3024 })
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '43/1 39/1 0/1' } });

    await putPhoto(await cameraPhoto.toBuffer());

    const { width, height, exif } = await getStoredMetadata();
    expect({ width, height, exif }).toEqual({ width: 1200, height: 1600, exif: undefined });
  });

  it('does not enlarge an 800×600 photo', async () => {
    await putPhoto();

    expect(await getStoredMetadata()).toMatchObject({ width: 800, height: 600 });
  });

  it.each([
    ['a non-image', Buffer.from('%PDF-1.7'), 422, 'invalid_image'],
    ['an empty body', Buffer.alloc(0), 400, 'invalid_request'],
    ['a truncated image', JPEG_BYTES.subarray(0, JPEG_BYTES.length / 2), 422, 'invalid_image'],
    ['more than 8 MB', Buffer.alloc(8 * 1024 * 1024 + 1), 413, 'payload_too_large'],
  ])('refuses %s', async (_fault, bytes, status, code) => {
    expect((await putPhoto(bytes)).body).toMatchObject({ status, code });
  });

  it('refuses more than 40 megapixels', async () => {
    const bytes = await buildPhoto({ width: 8000, height: 5001 }).toBuffer();

    expect((await putPhoto(bytes)).body).toMatchObject({ status: 413, code: 'image_too_large' });
  });

  it('stores one file for concurrent copies of an upload', async () => {
    const responses = await Promise.all([putPhoto(), putPhoto()]);

    expect(responses.map(({ ok }) => ok)).toEqual([true, true]);
    expect(await server.database('files')).toHaveLength(1);
  });

  it("refuses the id of another guest's photo", async () => {
    await putPhoto();

    expect((await putPhoto(JPEG_BYTES, buildGuest())).body.code).toBe('id_conflict');
  });

  it("limits a guest's uploads to 60 an hour", async () => {
    for (let count = 0; count < 60; count += 1) await putPhoto();

    expect((await putPhoto()).status).toBe(429);
  });
});

describe('GET /photos/:id', () => {
  it('hides a photo from another guest', async () => {
    await putPhoto();

    expect((await getPhoto(buildGuest())).status).toBe(404);
  });

  it.each([
    [200, { role: 'staff' }],
    [404, { role: 'staff', accountStatus: 'closed' }],
    [404, { role: 'volunteer' }],
  ])('answers %i to another account with %j', async (expectedStatus, profile) => {
    await putPhoto();

    const response = await getPhoto(await createSignedInUser(server, profile));

    expect(response.status).toBe(expectedStatus);
  });
});

describe('delete_unattached_photos', () => {
  async function countFilesAfterJob(instant) {
    server.clock.set('2027-03-10T12:00:00Z');
    await createPickup(server);
    await putPhoto();
    server.clock.set(instant);
    await server.runScheduledJob('delete_unattached_photos');
    return (await server.database('files')).length;
  }

  it('keeps an unattached photo for a day', async () => {
    expect(await countFilesAfterJob('2027-03-11T11:59:00Z')).toBe(2);
  });

  it('deletes only the unattached photo after a day', async () => {
    expect(await countFilesAfterJob('2027-03-11T12:01:00Z')).toBe(1);
    expect((await getPhoto()).status).toBe(404);
  });
});
