import { beforeEach, describe, expect, it } from 'vitest';
import { findUserByEmail } from '../../src/features/accounts/queries.js';
import { inviteUser } from '../../src/features/accounts/service.js';
import { createApplication } from '../factories/applications.js';
import { createUser } from '../factories/users.js';
import { getPageText, signInAsStaff } from '../support/adminClient.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const LIST_PATH = '/admin/people/applications';
const server = setUpTestServer();
let staff;
let application;

beforeEach(async () => {
  staff = await signInAsStaff(server);
  application = await createApplication(server, { role: 'member', message: 'I fix <b>PCs</b>' });
});

const postDecision = (decision, values) =>
  staff.post(`${LIST_PATH}/${application.id}/${decision}`, values);
const findApplicant = () => findUserByEmail(server, application.email);

describe('the list of applications', () => {
  it('shows the waiting ones, oldest first', async () => {
    await createApplication(server, { displayName: 'Ruth Alley', createdAt: new Date(0) });

    expect(await staff.getText(LIST_PATH)).toMatch(/Applications 2.*Ruth Alley.*Hannah Doucette/);
  });

  it('searches by name', async () => {
    await createApplication(server, { displayName: 'Ruth Alley' });

    const text = await staff.getText(`${LIST_PATH}?q=alley`);

    expect(text).toContain('Ruth Alley');
    expect(text).not.toContain('Hannah Doucette');
  });

  it('shows a declined one under its own filter only', async () => {
    await postDecision('decline');

    expect(await staff.getText(LIST_PATH)).toContain('Nobody is waiting');
    expect(await staff.getText(`${LIST_PATH}?status=declined`)).toContain(application.email);
  });

  it('drops an applicant whom staff invite directly', async () => {
    await inviteUser(server, application);

    expect(await staff.getText(LIST_PATH)).toContain('Nobody is waiting');
  });
});

describe('an application', () => {
  it('shows markup in the message as text', async () => {
    expect(await staff.getText(`${LIST_PATH}/${application.id}`)).toContain('I fix <b>PCs</b>');
  });

  it('becomes an account when approved', async () => {
    await postDecision('approve').expect(303);

    expect(await findApplicant()).toMatchObject({
      displayName: 'Hannah Doucette',
      role: 'member',
      accountStatus: 'active',
    });
  });

  it('sends a welcome e-mail when approved', async () => {
    await postDecision('approve').expect(303);
    await server.runJobs();

    expect(server.mailbox.getMessages()).toMatchObject([
      { to: application.email, subject: 'Welcome to Respruce' },
    ]);
  });

  it('creates no account when declined', async () => {
    await postDecision('decline', { reason: 'We are full until June.' }).expect(303);

    expect(await findApplicant()).toBeUndefined();
  });

  it('mails the reason when declined', async () => {
    await postDecision('decline', { reason: 'We are full until June.' }).expect(303);
    await server.runJobs();

    expect(server.mailbox.getMessages()[0].text).toContain('We are full until June.');
  });

  it('shows who decided it', async () => {
    await postDecision('approve');

    expect(await staff.getText(`${LIST_PATH}/${application.id}`)).toContain(
      'History Approved the application of Hannah Doucette Dana Thibodeau',
    );
  });

  it('cannot be approved after it was declined', async () => {
    await postDecision('decline');

    const response = await postDecision('approve').expect(409);

    expect(getPageText(response)).toContain('Its status has changed');
    expect(await findApplicant()).toBeUndefined();
  });

  it('leaves an active account unchanged when approved', async () => {
    const user = await createUser(server, { email: application.email, role: 'staff' });

    await postDecision('approve').expect(303);

    expect(await findApplicant()).toEqual(user);
  });

  it('reopens a closed staff account without its staff rights when approved', async () => {
    const { id } = await createUser(server, {
      email: application.email,
      role: 'staff',
      accountStatus: 'closed',
    });

    await postDecision('approve');

    expect(await findApplicant()).toMatchObject({ id, role: 'member', accountStatus: 'active' });
  });
});
