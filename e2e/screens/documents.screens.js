const { test } = require('@playwright/test');
const { API_URL } = require('../support/environment');
const { getSession, openPreview, saveScreenshot, setDeviceState } = require('../support/preview');

test('hours letter', async ({ page }) => {
  await openPreview(page, '/hours-letter', { account: 'volunteer' });
  await page.getByText(/in your letter/).waitFor();
  await saveScreenshot(page, 'documents/letter');

  await page.getByRole('button', { name: /^From/ }).click();
  await saveScreenshot(page, 'documents/letter-calendar');
  await page.getByRole('button', { name: 'Close calendar' }).click();

  const json = { shiftCount: 0, netMinutes: 0, roleTotals: [], excludedShifts: [] };
  await page.route('**/hours-letters/preview*', (route) => route.fulfill({ json }));
  await page.getByRole('radio', { name: 'This month' }).click();
  await page.getByText(/no confirmed shifts/).waitFor();
  await saveScreenshot(page, 'documents/letter-empty');

  await setDeviceState(page, { isOnline: false });
  await page.getByRole('radio', { name: 'Last year' }).click();
  await page.getByText("We couldn't load your shifts").waitFor();
  await saveScreenshot(page, 'documents/letter-offline');
});

test('verification page', async ({ page }) => {
  const { token } = await getSession(page, 'volunteer');
  const headers = { Authorization: `Bearer ${token}` };
  const { items: receipts } = await (
    await page.request.get(`${API_URL}/receipts`, { headers })
  ).json();

  await page.goto(`${API_URL}/verify/${receipts[0].verificationCode}`);
  await saveScreenshot(page, 'documents/verify-valid');
  await page.goto(`${API_URL}/verify/00000-00000-00000-00000`);
  await saveScreenshot(page, 'documents/verify-unknown');
});
