import { beforeEach, describe, expect, it } from 'vitest';
import { createUser } from '../factories/users.js';
import { repeatRequest } from '../support/repeatRequest.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { postCodeRequest, postSession, receiveSignInCode } from '../support/signInRequests.js';

const CREDENTIALS = { email: 'robin@example.org', password: 'granite harbor lantern' };
const server = setUpTestServer();

beforeEach(() => createUser(server, CREDENTIALS));

const postWrongPassword = () => postSession(server, { ...CREDENTIALS, password: 'incorrect' });

describe('sign-in rate limits', () => {
  it.each([
    ['a known', CREDENTIALS.email],
    ['an unknown', 'nobody@example.org'],
  ])('refuses the sixth code request for %s address', async (_kind, email) => {
    const statuses = await repeatRequest(6, () => postCodeRequest(server, email));

    expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
  });

  it('counts every spelling of an address together', async () => {
    await repeatRequest(5, () => postCodeRequest(server, CREDENTIALS.email));

    await postCodeRequest(server, ' ROBIN@example.org').expect(429);
  });

  it('refuses the right password after 10 wrong ones', async () => {
    await repeatRequest(10, postWrongPassword);

    const response = await postSession(server, CREDENTIALS);

    expect(response.body.code).toBe('rate_limited');
  });

  it('sends Retry-After with a refusal', async () => {
    await repeatRequest(10, postWrongPassword);

    const response = await postSession(server, CREDENTIALS);

    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('accepts a code while passwords are blocked', async () => {
    await repeatRequest(11, postWrongPassword);
    const code = await receiveSignInCode(server, CREDENTIALS.email);

    await postSession(server, { email: CREDENTIALS.email, code }).expect(201);
  });

  it('resets the count of wrong passwords after a sign-in', async () => {
    await repeatRequest(9, postWrongPassword);

    const statuses = await repeatRequest(2, () => postSession(server, CREDENTIALS));

    expect(statuses).toEqual([201, 201]);
  });

  it('refuses the 21st wrong code for one address', async () => {
    const statuses = await repeatRequest(21, () =>
      postSession(server, { email: CREDENTIALS.email, code: '123456' }),
    );

    expect(statuses.slice(-2)).toEqual([401, 429]);
  });

  it('lets 200 people on one network each ask for a code', async () => {
    const statuses = await repeatRequest(200, (index) =>
      postCodeRequest(server, `user${index}@example.org`),
    );

    expect(new Set(statuses)).toEqual(new Set([204]));
  });

  it('refuses the 2,001st request in an hour from one IP address', async () => {
    await postCodeRequest(server, 'first@example.org');
    await server
      .database('rateLimits')
      .whereLike('key', 'sign_in_requests_per_ip:%')
      .update({ points: 1999 });

    const statuses = await repeatRequest(2, (index) =>
      postCodeRequest(server, `user${index}@example.org`),
    );

    expect(statuses).toEqual([204, 429]);
  });
});
