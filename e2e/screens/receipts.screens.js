const { test } = require('@playwright/test');
const { openPreview, saveScreenshot, setDeviceState } = require('../support/preview');
const { fillReceiptForm } = require('../support/receiptForm');

test('receipt form', async ({ page }) => {
  await openPreview(page, '/');
  await page.getByRole('button', { name: 'Get receipt' }).waitFor();
  await saveScreenshot(page, 'receipts/home-at-site');
  await page.getByRole('button', { name: 'Get receipt' }).click();
  await page.getByRole('button', { name: 'Send my receipt' }).click();
  await saveScreenshot(page, 'receipts/form-invalid');
  await page.getByRole('button', { name: 'Add an item' }).click();
  await saveScreenshot(page, 'receipts/category-picker');
  await page.getByRole('button', { name: 'Close' }).click();
  await fillReceiptForm(page, `linh${Date.now() % 1000}@example.org`);
  await saveScreenshot(page, 'receipts/form-filled');
  await page.getByRole('button', { name: 'Back' }).click();
  await saveScreenshot(page, 'receipts/form-discard');
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await setDeviceState(page, { isOnline: false });
  await page.getByRole('button', { name: 'Send my receipt' }).click();
  await saveScreenshot(page, 'receipts/waiting');
  await setDeviceState(page, { isOnline: true });
  await page.getByRole('heading', { name: 'Sent' }).waitFor();
  await saveScreenshot(page, 'receipts/sent');

  await page.route('**/receipts/*', async (route) => {
    if (route.request().isNavigationRequest()) return route.continue();
    const response = await route.fetch();
    return route.fulfill({ response, json: { ...(await response.json()), emailStatus: 'failed' } });
  });
  await page.reload();
  await page.getByText('Not delivered').waitFor();
  await saveScreenshot(page, 'receipts/not-delivered');
});

test('no receipts', async ({ page }) => {
  await openPreview(page, '/more');
  await page.getByText('My receipts').waitFor();
  await saveScreenshot(page, 'receipts/more-guest');
  await page.getByText('My receipts').click();
  await saveScreenshot(page, 'receipts/list-empty');
});

test('signed in', async ({ page }) => {
  await openPreview(page, '/', { account: 'volunteer' });
  await page.getByText('My Hours').waitFor();
  await saveScreenshot(page, 'receipts/home-signed-in');
  await page.getByText('Computers given').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'receipts/home-end');
  await page.getByRole('tab', { name: 'More' }).click();
  await saveScreenshot(page, 'receipts/more-signed-in');
  await page.getByText('My receipts').click();
  await page
    .getByRole('heading', { name: /tax year/ })
    .first()
    .waitFor();
  await saveScreenshot(page, 'receipts/list');
  await page.getByRole('button', { name: 'Back' }).click();
  await setDeviceState(page, { isOnline: false });
  await page.getByText('My receipts').click();
  await saveScreenshot(page, 'receipts/list-offline');
});
