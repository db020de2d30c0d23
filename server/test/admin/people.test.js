import { beforeEach, describe, expect, it } from 'vitest';
import { findUser, findUserByEmail } from '../../src/features/accounts/queries.js';
import { createSignedInUser, createUser, createUserWithPhoto } from '../factories/users.js';
import { getPageText, signInAsStaff } from '../support/adminClient.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let staff;

beforeEach(async () => {
  staff = await signInAsStaff(server);
});

const postForm = (user, formName, values) =>
  staff.post(`/admin/people/${user.id}/${formName}`, values);

describe('the list of people', () => {
  it.each([
    ['part of a name', 'q=peñ'],
    ['part of an address', 'q=MATEO@'],
    ['role', 'role=member'],
    ['status', 'status=closed'],
  ])('filters by %s', async (_description, queryString) => {
    await createUser(server, { displayName: 'Ruth Alley' });
    await createUser(server, {
      displayName: 'Mateo Peña',
      email: 'mateo@example.org',
      role: 'member',
      accountStatus: 'closed',
    });

    const text = await staff.getText(encodeURI(`/admin/people?${queryString}`));

    expect(text).toContain('Mateo Peña');
    expect(text).not.toContain('Ruth Alley');
  });

  it('puts the 26th name on the second page', async () => {
    await createUser(server, { displayName: 'Zoe Young' });
    for (let index = 0; index < 24; index += 1) await createUser(server);

    expect(await staff.getText('/admin/people')).not.toContain('Zoe Young');
    expect(await staff.getText('/admin/people?page=2')).toContain('Zoe Young');
  });

  it('leaves out a deleted account', async () => {
    const { user, headers } = await createSignedInUser(server);
    await server.api.delete('/me').set(headers);

    expect(await staff.getText('/admin/people')).not.toContain(user.displayName);
    await staff.get(`/admin/people/${user.id}`).expect(404);
  });
});

describe('inviting someone', () => {
  const INVITATION = { displayName: 'Theo Beal', email: 'Theo@Example.org ', role: 'member' };

  it('creates an active account', async () => {
    await staff.post('/admin/people/new', INVITATION).expect(303);

    expect(await findUserByEmail(server, 'theo@example.org')).toMatchObject({
      role: 'member',
      accountStatus: 'active',
    });
  });

  it('sends a welcome e-mail', async () => {
    await staff.post('/admin/people/new', INVITATION).expect(303);
    await server.runJobs();

    expect(server.mailbox.getMessages()).toMatchObject([
      { to: 'theo@example.org', subject: 'Welcome to Respruce' },
    ]);
  });

  it('refuses an address that has an account, and keeps what was typed', async () => {
    await createUser(server, { email: 'theo@example.org' });

    const response = await staff.post('/admin/people/new', INVITATION).expect(409);

    expect(getPageText(response)).toContain('Someone already has an account');
    expect(response.text).toContain('value="Theo Beal"');
  });
});

describe("a person's page", () => {
  it.each([
    {
      formName: 'profile',
      values: { displayName: 'Robin Cyr', role: 'staff' },
      subject: 'Your Respruce account was updated',
      summary: 'Saved the profile of Robin Cyr',
    },
    {
      formName: 'badge',
      subject: 'You have a new Respruce badge',
      summary: 'Replaced the badge of Robin Pelletier',
    },
    {
      formName: 'close',
      subject: 'Your Respruce account is closed',
      summary: 'Closed the account of Robin Pelletier',
    },
    {
      formName: 'reopen',
      accountStatus: 'closed',
      subject: 'Your Respruce account is active again',
      summary: 'Reopened the account of Robin Pelletier',
    },
  ])('mails the person and records an audit entry for $formName', async (testCase) => {
    const { formName, values, accountStatus = 'active', subject, summary } = testCase;
    const user = await createUser(server, { accountStatus });

    await postForm(user, formName, values).expect(303);
    await server.runJobs();

    expect(server.mailbox.getMessages()).toMatchObject([{ to: user.email, subject }]);
    expect(await server.database('auditEntries')).toMatchObject([
      { actorId: staff.user.id, summary },
    ]);
  });

  it.each([
    ['profile', { displayName: 'Robin Cyr', role: 'member' }, 'active'],
    ['close', { accountStatus: 'closed' }, 'active'],
    ['reopen', { accountStatus: 'active' }, 'closed'],
  ])("applies %s to the person's open app session", async (formName, changes, accountStatus) => {
    const { user, headers } = await createSignedInUser(server, { accountStatus });

    await postForm(user, formName, changes);

    expect((await server.api.get('/me').set(headers)).body).toMatchObject(changes);
  });

  it('shows markup in a name as text', async () => {
    const user = await createUser(server, { displayName: '"><b>Robin</b>' });

    const response = await staff.get(`/admin/people/${user.id}`);

    expect(response.text).not.toContain('<b>');
    expect(getPageText(response)).toContain(user.displayName);
  });

  it('serves the badge photo', async () => {
    const { id } = await createUserWithPhoto(server);

    await staff.get(`/admin/people/${id}/photo`).expect(200).expect('Content-Type', 'image/jpeg');
  });

  it('shows the closing note to staff but not to the person', async () => {
    const user = await createUser(server);

    await postForm(user, 'close', { note: 'Moved to Vermont' });
    await server.runJobs();

    expect(await staff.getText(`/admin/people/${user.id}`)).toContain('Moved to Vermont');
    expect(server.mailbox.getMessages()[0].text).not.toContain('Vermont');
  });

  it('closes an account once when the form is sent twice', async () => {
    const user = await createUser(server);
    await postForm(user, 'close');

    await postForm(user, 'close').expect(409);

    expect(await server.database('auditEntries')).toHaveLength(1);
  });

  it.each([
    ['close', {}],
    ['profile', { displayName: 'Dana Thibodeau', role: 'member' }],
  ])('refuses a %s change that would leave no active staff', async (formName, values) => {
    const response = await postForm(staff.user, formName, values).expect(409);

    expect(getPageText(response)).toContain('This is the only active staff account');
    expect(await findUser(server, staff.user.id)).toEqual(staff.user);
  });
});

describe('changing an e-mail address', () => {
  it('removes the sessions and the password', async () => {
    const { user, headers } = await createSignedInUser(server, { password: 'granite harbor' });

    await postForm(user, 'email', { email: 'new@example.org' }).expect(303);

    await server.api.get('/me').set(headers).expect(401);
    expect(await findUser(server, user.id)).toMatchObject({
      email: 'new@example.org',
      passwordHash: null,
    });
  });

  it('tells both addresses', async () => {
    const user = await createUser(server, { email: 'old@example.org' });

    await postForm(user, 'email', { email: 'new@example.org' });
    await server.runJobs();

    const recipients = server.mailbox.getMessages().map(({ to }) => to);
    expect(recipients.sort()).toEqual(['new@example.org', 'old@example.org']);
  });

  it("refuses another account's address", async () => {
    await postForm(await createUser(server), 'email', { email: staff.user.email }).expect(409);
  });
});
