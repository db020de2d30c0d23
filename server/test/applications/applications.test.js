import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createUser } from '../factories/users.js';
import { repeatRequest } from '../support/repeatRequest.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();

function postApplication(overrides) {
  return server.api.post('/applications').send({
    id: randomUUID(),
    displayName: 'Linh Nguyễn',
    email: 'linh@example.org',
    role: 'volunteer',
    message: 'I repair <old> laptops & phones.',
    ...overrides,
  });
}

describe('POST /applications', () => {
  it('stores the application for staff and creates no account', async () => {
    await postApplication({ displayName: ' Linh\n Nguyễn ', email: 'Linh@Example.org ' }).expect(
      201,
    );

    expect(await server.database('applications')).toMatchObject([
      {
        displayName: 'Linh Nguyễn',
        email: 'linh@example.org',
        message: 'I repair <old> laptops & phones.',
        status: 'submitted',
      },
    ]);
    expect(await server.database('users')).toEqual([]);
  });

  it('confirms by e-mail without repeating what was typed', async () => {
    await postApplication();

    await server.runJobs();

    const [message] = server.mailbox.getMessages();
    expect(message.to).toBe('linh@example.org');
    expect(message.text).not.toMatch(/Nguyễn|laptops/);
  });

  it('reveals an existing account only in the e-mail to its owner', async () => {
    await createUser(server, { email: 'linh@example.org' });

    await postApplication().expect(201);
    await server.runJobs();

    expect(server.mailbox.getMessages()[0].subject).toBe('You already have a Respruce account');
  });

  it('stores and confirms a repeated request once', async () => {
    const id = randomUUID();

    await Promise.all([postApplication({ id }), postApplication({ id })]);
    await postApplication({ id }).expect(200);
    await server.runJobs();

    expect(await server.database('applications')).toHaveLength(1);
    expect(server.mailbox.getMessages()).toHaveLength(1);
  });

  it('refuses a used id with another body', async () => {
    const { body } = await postApplication();

    const response = await postApplication({ id: body.id, email: 'other@example.org' });

    expect(response.body).toMatchObject({ status: 409, code: 'id_conflict' });
  });

  it.each([
    ['the staff role', { role: 'staff' }, 'invalid_request'],
    ['a blank name', { displayName: ' \u00a0' }, 'invalid_request'],
    ['a message over 2,000 characters', { message: 'a'.repeat(2001) }, 'invalid_request'],
    ['an invalid address', { email: 'linh@example' }, 'invalid_email'],
  ])('refuses %s', async (_description, overrides, expectedCode) => {
    expect((await postApplication(overrides)).body.code).toBe(expectedCode);
  });

  it('refuses the fourth application in a day for one address', async () => {
    expect(await repeatRequest(4, () => postApplication())).toEqual([201, 201, 201, 429]);
  });
});
