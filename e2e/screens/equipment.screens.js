const { test } = require('@playwright/test');
const { openPreview, saveScreenshot, setDeviceState } = require('../support/preview');

test('equipment requests', async ({ page }) => {
  await openPreview(page, '/equipment-requests', { account: 'member' });
  await page.getByText('24 × Laptops').waitFor();
  await saveScreenshot(page, 'equipment/list');
  await page.getByRole('button', { name: /Projectors/ }).click();
  await saveScreenshot(page, 'equipment/declined');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /24 × Laptops/ }).click();
  await saveScreenshot(page, 'equipment/submitted');
  await page.getByRole('button', { name: 'Cancel request' }).click();
  await saveScreenshot(page, 'equipment/cancel');
});

test('equipment requests of a closed account', async ({ page }) => {
  await openPreview(page, '/equipment-requests', { account: 'closed' });
  await page.getByText('Nothing yet').waitFor();
  await saveScreenshot(page, 'equipment/closed');
});

test('new equipment request', async ({ page }) => {
  await openPreview(page, '/request-equipment', { account: 'staff' });
  const sendButton = page.getByRole('button', { name: 'Send request' });
  await sendButton.click();
  await saveScreenshot(page, 'equipment/form-invalid');
  await page.getByLabel('Organization').fill('Alder Brook Public Library');
  await page.getByRole('radio', { name: 'Monitors' }).click();
  await page.getByLabel('Quantity').fill('6');
  await page.getByLabel('Purpose').fill('Larger screens for our public computers.');
  await setDeviceState(page, { isOnline: false });
  await sendButton.click();
  await saveScreenshot(page, 'equipment/form-failed');
  await setDeviceState(page, { isOnline: true });
  await sendButton.click();
  await page.getByText('Request sent').waitFor();
  await saveScreenshot(page, 'equipment/sent');
});
