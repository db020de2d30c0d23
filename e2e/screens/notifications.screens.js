const { test } = require('@playwright/test');
const { openPreview, saveScreenshot } = require('../support/preview');

const STATES = [
  { name: 'list', account: 'member', expectedText: 'Equipment request declined' },
  { name: 'guest', expectedText: 'Sign in for updates' },
];

for (const { name, account, expectedText } of STATES) {
  test(`notifications: ${name}`, async ({ page }) => {
    await openPreview(page, '/notifications', { account });
    await page.getByText(expectedText).waitFor();
    await saveScreenshot(page, `notifications/${name}`);
  });
}

test('notifications: bell', async ({ page }) => {
  await openPreview(page, '/', { account: 'member' });
  await page.getByLabel(/^Notifications, \d+ unread/).waitFor();
  await saveScreenshot(page, 'notifications/bell');
});
