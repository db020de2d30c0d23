const { test } = require('@playwright/test');
const {
  matchApiPath,
  openPreview,
  pressButton,
  saveScreenshot,
  saveScreenshotWhenVisible,
  setDeviceState,
} = require('../support/preview');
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

test('refused receipt', async ({ page }) => {
  const json = { status: 422, code: 'too_far_from_site' };
  await page.route(matchApiPath('/receipts'), (route) => route.fulfill({ status: 422, json }));
  await openPreview(page, '/');
  await pressButton(page, 'Get receipt');
  await fillReceiptForm(page, 'linh@example.org');
  await setDeviceState(page, { isOnline: false });
  await pressButton(page, 'Send my receipt');
  await page.getByRole('heading', { name: 'Waiting to send' }).waitFor();
  await setDeviceState(page, { isOnline: true });
  await saveScreenshotWhenVisible(page, 'receipts/refused', 'Remove');
  await pressButton(page, 'Remove');
  await saveScreenshot(page, 'receipts/refused-remove');
});

test('more for a guest', async ({ page }) => {
  await openPreview(page, '/more');
  await page.getByText('My receipts').waitFor();
  await saveScreenshot(page, 'receipts/more-guest');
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
});
