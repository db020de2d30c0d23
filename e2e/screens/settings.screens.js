const { test } = require('@playwright/test');
const { openPreview, saveScreenshot } = require('../support/preview');

test('settings', async ({ page }) => {
  await openPreview(page, '/settings', { account: 'member' });
  await page.getByRole('switch', { name: 'News' }).waitFor();
  await saveScreenshot(page, 'settings/settings');
  await page.getByText(/Version/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'settings/settings-end');
  await page.getByRole('button', { name: /^App icon/ }).click();
  await page.getByRole('radio', { name: 'Maine flag' }).click();
  await saveScreenshot(page, 'settings/app-icon');
});

test('denied permissions', async ({ page }) => {
  const deviceState = { notificationPermission: 'denied' };
  await openPreview(page, '/settings', { account: 'member', deviceState });
  await page.getByText('Notifications are off on this device').waitFor();
  await saveScreenshot(page, 'settings/settings-denied');
  await page.getByRole('button', { name: /^Permissions/ }).click();
  await saveScreenshot(page, 'settings/permissions');
});

test('guest settings', async ({ page }) => {
  await openPreview(page, '/settings');
  await page.getByText('Sign in for updates').waitFor();
  await saveScreenshot(page, 'settings/settings-guest');
  await page.getByRole('button', { name: /^Privacy/ }).click();
  await saveScreenshot(page, 'settings/privacy');
});
