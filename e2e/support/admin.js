const { AxeBuilder } = require('@axe-core/playwright');
const { expect } = require('@playwright/test');
const accounts = require('../../dev/accounts.json');
const { API_URL } = require('./environment');

const ADMIN_VIEWPORT = { width: 1180, height: 820 };

async function signInWithPassword(page, { email, password }) {
  await page.getByLabel('E-mail address').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.waitForURL((url) => !url.pathname.includes('/sign-in'));
}

/** Opens an admin `path`, such as /admin/pickups, as the sample staff account. */
async function openAdmin(page, path) {
  await page.goto(`${API_URL}${path}`);
  if (page.url().includes('/admin/sign-in')) await signInWithPassword(page, accounts.staff);
}

async function expectNoAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html}`),
  );
  expect.soft(descriptions, `axe violations on ${page.url()}`).toEqual([]);
}

module.exports = { ADMIN_VIEWPORT, expectNoAxeViolations, openAdmin, signInWithPassword };
