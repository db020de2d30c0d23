const { test } = require('@playwright/test');
const { changeResponse, openPreview, saveScreenshotWhenVisible } = require('../support/preview');

test('crash screen', async ({ page }) => {
  // A null event throws while Home renders.
  await changeResponse(page, '/events', () => ({ items: [null] }));
  await openPreview(page, '/');
  await saveScreenshotWhenVisible(page, 'errors/crash', 'Start again');
});
