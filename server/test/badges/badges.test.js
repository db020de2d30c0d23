import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { closeAccount, replaceBadge } from '../../src/features/accounts/service.js';
import { createSignedInUser, createUser } from '../factories/users.js';
import { buildPhoto } from '../support/buildPhoto.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();

async function scanCode(code) {
  const { headers } = await createSignedInUser(server, { role: 'staff' });
  return (await server.api.post('/badge-scans').set(headers).send({ code }).expect(200)).body;
}

function buildCameraPhoto() {
  return buildPhoto({ width: 1600, height: 1200 })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '43/1 40/1 37/1' } })
    .toBuffer();
}

async function putPhoto(headers, bytes) {
  return server.api
    .put('/me/photo')
    .set(headers)
    .type('image/jpeg')
    .send(bytes ?? (await buildCameraPhoto()));
}

describe('scanning a badge', () => {
  it("returns the holder's name, role and photo for an active badge", async () => {
    const { headers } = await createSignedInUser(server);
    const { body: user } = await putPhoto(headers);

    expect(await scanCode(user.badgeCode)).toEqual({
      isValid: true,
      holder: {
        displayName: 'Robin Pelletier',
        role: 'volunteer',
        photoUrl: user.photoUrl,
        createdAt: user.createdAt,
      },
    });
  });

  it.each([
    ['the account is closed', ({ user }) => closeAccount(server, user.id)],
    ['the badge is replaced', ({ user }) => replaceBadge(server, user.id)],
    ['the account is deleted', ({ headers }) => server.api.delete('/me').set(headers)],
  ])('is invalid and names nobody once %s', async (_change, applyChange) => {
    const session = await createSignedInUser(server);

    await applyChange(session);

    expect(await scanCode(session.user.badgeCode)).toEqual({ isValid: false });
  });

  it.each([
    ['empty text', ''],
    ['a wildcard', '%'],
    ['the longest QR code', '7'.repeat(7089)],
  ])('is invalid for %s', async (_description, code) => {
    expect(await scanCode(code)).toEqual({ isValid: false });
  });

  it("is invalid for a user's id", async () => {
    const { id } = await createUser(server);

    expect(await scanCode(id)).toEqual({ isValid: false });
  });
});

describe('the badge code', () => {
  it('is no longer sent once the account is closed', async () => {
    const { user, headers } = await createSignedInUser(server);
    await closeAccount(server, user.id);

    const response = await server.api.get('/me').set(headers);

    expect(response.body).toMatchObject({ accountStatus: 'closed', badgeCode: null });
  });
});

describe('the badge photo', () => {
  it('is stored upright, small and without metadata', async () => {
    const { headers } = await createSignedInUser(server);

    const { body } = await putPhoto(headers);

    const [prefix, base64] = body.photoUrl.split(',');
    const { width, height, exif } = await sharp(Buffer.from(base64, 'base64')).metadata();
    expect(prefix).toBe('data:image/jpeg;base64');
    expect({ width, height, exif }).toEqual({ width: 360, height: 480, exif: undefined });
  });

  it('leaves one private file after simultaneous uploads', async () => {
    const { headers } = await createSignedInUser(server);

    await Promise.all([putPhoto(headers), putPhoto(headers), putPhoto(headers)]);

    expect(await server.database('files').select('isPublic')).toEqual([{ isPublic: false }]);
  });

  it('stays when its replacement is not an image', async () => {
    const { headers } = await createSignedInUser(server);
    const { body: user } = await putPhoto(headers);

    const response = await putPhoto(headers, Buffer.from('not an image'));

    expect(response.body.code).toBe('invalid_image');
    expect((await server.api.get('/me').set(headers)).body.photoUrl).toBe(user.photoUrl);
  });

  it('is refused with a client error when the body is empty', async () => {
    const { headers } = await createSignedInUser(server);

    expect((await putPhoto(headers, Buffer.alloc(0))).clientError).toBe(true);
  });

  it('is deleted with its file on request', async () => {
    const { headers } = await createSignedInUser(server);
    await putPhoto(headers);

    const response = await server.api.delete('/me/photo').set(headers);

    expect(response.body.photoUrl).toBeNull();
    expect(await server.database('files')).toEqual([]);
  });
});

describe('a wallet pass with no certificate configured', () => {
  it('is refused as unavailable', async () => {
    const { headers } = await createSignedInUser(server);

    const response = await server.api.post('/me/wallet-pass-link').set(headers);

    expect(response.body).toMatchObject({ status: 409, code: 'wallet_unavailable' });
  });
});
