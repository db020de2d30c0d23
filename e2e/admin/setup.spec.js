const { execFile } = require('node:child_process');
const { promisify } = require('node:util');
const { expect } = require('@playwright/test');
const { test } = require('../support/emptyServer');

const STAFF_EMAIL = 'dana@example.org';
const WAREHOUSE_ADDRESS = '12 Millrace Way, Westbrook, ME 04092';

function runCreateStaff({ config }) {
  const args = ['src/commands/createStaff.js', '--email', STAFF_EMAIL, '--name', 'Dana Thibodeau'];
  const env = {
    DATABASE_URL: config.databaseUrl,
    PUBLIC_BASE_URL: config.publicBaseUrl,
    SMTP_URL: config.smtpUrl,
    MAIL_FROM: config.mailFrom,
    SESSION_SECRET: config.sessionSecret,
  };
  return promisify(execFile)(process.execPath, args, { cwd: 'server', env });
}

async function submitFields(page, valuesByLabel, buttonName) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByLabel(label).fill(value);
  }
  await page.getByRole('button', { name: buttonName }).click();
}

async function openChecklistStep(page, name) {
  await page.getByRole('link', { name: 'Today' }).click();
  await page.getByRole('link', { name }).click();
}

async function enterWeekdayHours(page, open, close) {
  const monday = page.getByRole('group', { name: 'Donation hours on Monday' });
  await monday.getByRole('button', { name: 'Add' }).click();
  await monday.getByLabel('Opens').fill(open);
  await monday.getByLabel('Closes').fill(close);
  await page.getByRole('button', { name: 'Copy Monday' }).first().click();
}

test('the first staff account finishes the checklist and its site reaches the API', async ({
  page,
  server,
}) => {
  await test.step('create the account and sign in by code', async () => {
    await runCreateStaff(server);
    await page.goto('/admin');
    await submitFields(page, { 'E-mail address': STAFF_EMAIL }, 'E-mail me a code');
    await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
    await server.runJobs();
    const [code] = server.mailbox
      .getMessages()
      .at(-1)
      .text.match(/\b\d{6}\b/);
    await submitFields(page, { Code: code }, 'Sign in');
    await expect(page.getByText('0 of 5 steps done')).toBeVisible();
  });

  await test.step('enter the receipt details', async () => {
    await openChecklistStep(page, 'Enter your receipt details');
    await submitFields(
      page,
      {
        'Legal name': 'Respruce Maine, Inc.',
        EIN: '00-1234567',
        'Mailing address': WAREHOUSE_ADDRESS,
      },
      'Save changes',
    );
    await expect(page.getByText('1 of 5 steps done')).toBeVisible();
  });

  await test.step('set the warehouse', async () => {
    await openChecklistStep(page, 'Place the warehouse');
    await submitFields(
      page,
      { Name: 'Westbrook warehouse', Address: WAREHOUSE_ADDRESS, Coordinates: '43.677, -70.3712' },
      'Save changes',
    );
    await expect(page.getByText('2 of 5 steps done')).toBeVisible();
  });

  await test.step('write the story', async () => {
    await openChecklistStep(page, 'Tell your story');
    await submitFields(page, { 'Your story': 'We began in a classroom.' }, 'Save changes');
    await expect(page.getByText('3 of 5 steps done')).toBeVisible();
  });

  await test.step('add a site', async () => {
    await openChecklistStep(page, 'Put a drop-off site on the map');
    await page.getByRole('link', { name: 'Add the first site' }).click();
    await page.waitForURL('/admin/locations/new');
    await enterWeekdayHours(page, '09:00', '17:00');
    await submitFields(
      page,
      {
        Name: 'Bayside Hardware',
        Address: '48 Tidewater Street, Portland, ME 04101',
        Coordinates: '43.6615, -70.2623',
      },
      'Save site',
    );
    await expect(page.getByRole('status')).toContainText('Added Bayside Hardware');
  });

  await test.step('invite a volunteer', async () => {
    await openChecklistStep(page, 'Invite your people');
    await page.getByRole('link', { name: 'Invite' }).click();
    await submitFields(page, { Name: 'Robin Pelletier', 'E-mail': 'robin@example.org' }, 'Send');
    await expect(page.getByRole('status')).toContainText('Robin Pelletier');
  });

  await page.goto('/admin/');
  await expect(page.getByText('steps done')).toBeHidden();
  const { items } = await (await page.request.get('/locations')).json();
  expect(items).toMatchObject([
    {
      name: 'Bayside Hardware',
      lat: 43.6615,
      donationHours: [1, 2, 3, 4, 5].map((weekday) => ({ weekday, open: '09:00', close: '17:00' })),
    },
  ]);
});
