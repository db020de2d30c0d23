import { spawnSync } from 'node:child_process';
import { createHash, createPrivateKey } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { DAY_MS, MINUTE_MS } from '@respruce/rules';
import { strFromU8, unzipSync } from 'fflate';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createPassEnvironment } from '../../dev/passCertificate.js';
import { loadPassSigner } from '../../src/features/badges/passSigner.js';
import { setBadgePhoto } from '../../src/features/badges/photos.js';
import { completeOrganization, WAREHOUSE_POSITION } from '../factories/organization.js';
import { createSignedInUser } from '../factories/users.js';
import { buildPhoto } from '../support/buildPhoto.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const environment = createPassEnvironment();
const otherEnvironment = createPassEnvironment();
const server = setUpTestServer(environment);

const postPassLink = ({ headers }) => server.api.post('/me/wallet-pass-link').set(headers);

async function downloadPass(session) {
  const { body: link } = await postPassLink(session).expect(201);
  const response = await fetch(link.url);
  return unzipSync(new Uint8Array(await response.arrayBuffer()));
}

function writeTemporaryFile(fileName, content) {
  const filePath = path.join(path.dirname(environment.PASS_CERTIFICATE_FILE), fileName);
  writeFileSync(filePath, content);
  return filePath;
}

/** Verifies with OpenSSL, which shares no code with the library that signs. */
function verifySignature(signature, manifest) {
  const { error, status } = spawnSync('openssl', [
    ...['cms', '-verify', '-binary', '-inform', 'DER', '-purpose', 'any'],
    ...['-in', writeTemporaryFile('signature', signature)],
    ...['-content', writeTemporaryFile('manifest.json', manifest)],
    ...['-CAfile', environment.PASS_WWDR_CERTIFICATE_FILE],
  ]);
  if (error) throw error;
  return status === 0;
}

describe('a wallet pass', () => {
  it('has a manifest with the SHA-1 digest of every other file', async () => {
    const files = await downloadPass(await createSignedInUser(server));

    const expectedEntries = Object.entries(files)
      .filter(([fileName]) => !['manifest.json', 'signature'].includes(fileName))
      .map(([fileName, content]) => [fileName, createHash('sha1').update(content).digest('hex')]);
    expect(JSON.parse(strFromU8(files['manifest.json']))).toEqual(
      Object.fromEntries(expectedEntries),
    );
  });

  it('has a signature that is valid for its manifest only', async () => {
    const files = await downloadPass(await createSignedInUser(server));

    expect(verifySignature(files.signature, files['manifest.json'])).toBe(true);
    expect(verifySignature(files.signature, '{}')).toBe(false);
  });

  it("holds the user's name, role and QR code, and the warehouse position", async () => {
    await completeOrganization(server);
    const session = await createSignedInUser(server, { displayName: 'Linh Nguyễn' });

    const files = await downloadPass(session);

    expect(JSON.parse(strFromU8(files['pass.json']))).toMatchObject({
      formatVersion: 1,
      passTypeIdentifier: environment.PASS_TYPE_IDENTIFIER,
      teamIdentifier: environment.PASS_TEAM_IDENTIFIER,
      serialNumber: session.user.id,
      barcodes: [{ format: 'PKBarcodeFormatQR', message: session.user.badgeCode }],
      locations: [{ latitude: WAREHOUSE_POSITION.lat, longitude: WAREHOUSE_POSITION.lng }],
      generic: {
        primaryFields: [{ value: 'Linh Nguyễn' }],
        secondaryFields: [{ value: 'Volunteer' }, { label: 'Since' }],
      },
    });
  });

  it.each([
    ['icon.png', 29],
    ['icon@3x.png', 87],
    ['thumbnail@2x.png', 180],
  ])('has %s at %i pixels', async (fileName, expectedWidth) => {
    const session = await createSignedInUser(server);
    await setBadgePhoto(server, session.user.id, await buildPhoto().toBuffer());

    const files = await downloadPass(session);

    expect(await sharp(files[fileName]).metadata()).toMatchObject({
      format: 'png',
      width: expectedWidth,
    });
  });

  it('is refused as unavailable once the certificate has expired', async () => {
    server.clock.advance(366 * DAY_MS);

    const response = await postPassLink(await createSignedInUser(server));

    expect(response.body.code).toBe('wallet_unavailable');
  });
});

describe('the link to a wallet pass', () => {
  it("serves Wallet's media type without the session token", async () => {
    const session = await createSignedInUser(server);
    const { body: link } = await postPassLink(session);

    const response = await fetch(link.url);

    expect(response.headers.get('Content-Type')).toBe('application/vnd.apple.pkpass');
    expect(link.url).not.toContain(session.token);
  });

  it('stops working after two minutes', async () => {
    const { body: link } = await postPassLink(await createSignedInUser(server));

    server.clock.advance(2 * MINUTE_MS);

    expect((await fetch(link.url)).status).toBe(404);
  });
});

describe('loadPassSigner', () => {
  it.each([
    ['PASS_PRIVATE_KEY_FILE must be set', { privateKeyFile: undefined }],
    ['PASS_CERTIFICATE_FILE could not be loaded', { certificateFile: 'missing.pem' }],
    ["PASS_TEAM_IDENTIFIER must be the certificate's", { teamIdentifier: 'OTHERTEAM1' }],
    ["PASS_TYPE_IDENTIFIER must be the certificate's", { typeIdentifier: 'pass.org.example' }],
    ['must hold the key of', { privateKeyFile: otherEnvironment.PASS_PRIVATE_KEY_FILE }],
    ['must be the issuer of', { wwdrCertificateFile: otherEnvironment.PASS_WWDR_CERTIFICATE_FILE }],
  ])('throws "%s" for such settings', (expectedMessage, overrides) => {
    expect(() => loadPassSigner({ ...server.config.walletPass, ...overrides })).toThrow(
      expectedMessage,
    );
  });

  it('decrypts a key with its passphrase', () => {
    const keyPem = readFileSync(environment.PASS_PRIVATE_KEY_FILE, 'utf8');
    const encryptedPem = createPrivateKey(keyPem).export({
      type: 'pkcs8',
      format: 'pem',
      cipher: 'aes-256-cbc',
      passphrase: 'test passphrase',
    });

    const signer = loadPassSigner({
      ...server.config.walletPass,
      privateKeyFile: writeTemporaryFile('encrypted.pem', encryptedPem),
      privateKeyPassphrase: 'test passphrase',
    });

    expect(signer.certificates.signerKey).toBe(keyPem);
  });
});
