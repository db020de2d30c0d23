import { randomInt } from 'node:crypto';
import { MINUTE_MS } from '@respruce/rules';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createUser } from '../factories/users.js';
import { repeatRequest } from '../support/repeatRequest.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import {
  getOtherCode,
  postCodeRequest,
  postSession,
  readSignInCode,
  receiveSignInCode,
} from '../support/signInRequests.js';

vi.mock('node:crypto', async (importOriginal) => {
  const crypto = await importOriginal();
  return { ...crypto, randomInt: vi.fn(crypto.randomInt) };
});

const EMAIL = 'robin@example.org';
const server = setUpTestServer();

beforeEach(async () => {
  server.clock.set('2027-03-02T09:00:00-05:00');
  await createUser(server, { email: EMAIL });
});

const postCode = (code, email = EMAIL) => postSession(server, { email, code });

describe('requesting a code', () => {
  it('mails 004271 when the generator returns 4271', async () => {
    randomInt.mockReturnValueOnce(4271);

    const code = await receiveSignInCode(server, EMAIL);

    expect(code).toBe('004271');
    await postCode('004271').expect(201);
  });

  it('answers an unknown address like a known one and sends nothing', async () => {
    await postCodeRequest(server, 'nobody@example.org').expect(204);
    await server.runJobs();

    expect(server.mailbox.getMessages()).toEqual([]);
  });

  it('refuses text that is not an e-mail address', async () => {
    const response = await postCodeRequest(server, 'robin@example.org, sam@example.org');

    expect(response.body).toMatchObject({ status: 422, code: 'invalid_email' });
  });

  it('sends a working code once the mail server is back', async () => {
    server.mailbox.setAvailable(false);
    await postCodeRequest(server, EMAIL).expect(204);
    await server.runJobs();
    server.mailbox.setAvailable(true);

    await server.runJobs({ includeDelayed: true });

    const code = readSignInCode(server);
    await postCode(code).expect(201);
  });

  it('stores only a hash of the code', async () => {
    await receiveSignInCode(server, EMAIL);

    const row = await server.database('signInCodes').first();

    expect(row).toEqual({
      userId: expect.any(String),
      codeHash: expect.stringMatching(/^[\da-f]{64}$/),
      attemptCount: 0,
      expiresAt: new Date('2027-03-02T09:10:00-05:00'),
    });
  });
});

describe('signing in with a code', () => {
  it('returns a token for the account', async () => {
    const { body } = await postCode(await receiveSignInCode(server, EMAIL)).expect(201);

    const response = await server.api.get('/me').auth(body.token, { type: 'bearer' });

    expect(response.body).toEqual(body.user);
    expect(body.user.email).toBe(EMAIL);
  });

  it('finds the account from an address with capitals and a trailing space', async () => {
    const code = await receiveSignInCode(server, 'Robin@Example.ORG ');

    const response = await postCode(code, 'ROBIN@example.org ');

    expect(response.body.user.email).toBe(EMAIL);
  });

  it.each([
    ['accepts', '9:59', 10 * MINUTE_MS - 1000, 201],
    ['refuses', '10:01', 10 * MINUTE_MS + 1000, 401],
  ])('%s a code after %s', async (_outcome, _age, ageMs, expectedStatus) => {
    const code = await receiveSignInCode(server, EMAIL);
    server.clock.advance(ageMs);

    await postCode(code).expect(expectedStatus);
  });

  it('refuses a code that was already used', async () => {
    const code = await receiveSignInCode(server, EMAIL);
    await postCode(code).expect(201);

    await postCode(code).expect(401);
  });

  it('accepts only one of several simultaneous uses', async () => {
    const code = await receiveSignInCode(server, EMAIL);

    const responses = await Promise.all([postCode(code), postCode(code), postCode(code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 401, 401]);
  });

  it.each([
    ['accepts', 'fifth', 4, 201],
    ['refuses', 'sixth', 5, 401],
  ])(
    '%s the right code on the %s attempt',
    async (_outcome, _ordinal, failureCount, expectedStatus) => {
      const code = await receiveSignInCode(server, EMAIL);
      await repeatRequest(failureCount, () => postCode(getOtherCode(code)));

      await postCode(code).expect(expectedStatus);
    },
  );

  it('gives a new code five attempts of its own', async () => {
    const firstCode = await receiveSignInCode(server, EMAIL);
    await repeatRequest(5, () => postCode(getOtherCode(firstCode)));

    await postCode(await receiveSignInCode(server, EMAIL)).expect(201);
  });

  it('refuses a code that a newer one has replaced', async () => {
    randomInt.mockReturnValueOnce(111_111).mockReturnValueOnce(222_222);
    await receiveSignInCode(server, EMAIL);
    await receiveSignInCode(server, EMAIL);

    await postCode('111111').expect(401);
  });

  it("refuses another account's code", async () => {
    const otherUser = await createUser(server);

    await postCode(await receiveSignInCode(server, EMAIL), otherUser.email).expect(401);
  });

  it('refuses an unknown address with the same response as a wrong code', async () => {
    const wrongCode = getOtherCode(await receiveSignInCode(server, EMAIL));

    const knownResponse = await postCode(wrongCode);
    const unknownResponse = await postCode(wrongCode, 'nobody@example.org');

    expect(knownResponse.body.code).toBe('invalid_credentials');
    expect(unknownResponse.body).toEqual(knownResponse.body);
  });
});
