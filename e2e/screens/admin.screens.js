const { test } = require('@playwright/test');
const { ADMIN_VIEWPORT, openAdmin } = require('../support/admin');
const { crawlAdmin } = require('../support/adminCrawler');
const { API_URL } = require('../support/environment');
const { saveScreenshot } = require('../support/preview');

test('admin sign-in', async ({ page }) => {
  await page.goto(`${API_URL}/admin/sign-in`);
  await saveScreenshot(page, 'admin-sign-in');
});

// The staff site is made for tablets and desktops, so a phone variant pictures Today only.
test('admin pages', async ({ page, viewport }) => {
  test.slow();
  const savePage = (name) => saveScreenshot(page, name, { fullPage: true });
  await openAdmin(page, '/admin/');
  if (viewport.width < ADMIN_VIEWPORT.width) await savePage('admin');
  else await crawlAdmin(page, savePage);
});
