const { test } = require('@playwright/test');
const { openPreview, pressButton, saveScreenshot } = require('../support/preview');

async function fillItemsStep(page) {
  await pressButton(page, 'Gallery');
  await page
    .getByLabel('What are you donating?')
    .fill('Eight desktops, six monitors and a printer. Second floor.');
  await page.getByRole('switch').first().click();
}

test('pickup request, items step', async ({ page }) => {
  const deviceState = { pickedPhotoCount: 4, cameraPermission: 'denied' };
  await openPreview(page, '/request-pickup', { deviceState });
  await page.getByLabel('Step 1 of 3').waitFor();
  await saveScreenshot(page, 'pickups/items-empty');
  await pressButton(page, 'Camera');
  await pressButton(page, 'Continue');
  await saveScreenshot(page, 'pickups/items-invalid');
  await fillItemsStep(page);
  await saveScreenshot(page, 'pickups/items');
  await pressButton(page, 'Discard draft');
  await saveScreenshot(page, 'pickups/discard');
});

test('pickup request, from the address to the confirmation', async ({ page }) => {
  await openPreview(page, '/request-pickup', { deviceState: { pickedPhotoCount: 3 } });
  await fillItemsStep(page);
  await pressButton(page, 'Continue');

  const addressField = page.getByLabel('Pickup address');
  await addressField.fill('9 Tamarack Ledge Rd, Bel');
  await page.getByText('Town match').first().waitFor();
  await saveScreenshot(page, 'pickups/where-town-match');
  await addressField.fill('120 Congr');
  await page.getByRole('radio').nth(2).click();
  await page.getByLabel('Contact phone').fill('(207) 555-01');
  await pressButton(page, 'Review request');
  await page.getByText('120 Congress Street').waitFor();
  await saveScreenshot(page, 'pickups/where');
  await pressButton(page, 'Calendar');
  await saveScreenshot(page, 'pickups/calendar');
  await pressButton(page, 'Close calendar');
  await page.getByLabel('Contact phone').fill('(207) 555-0142');
  await addressField.fill('1 Main St, Portland, OR');
  await pressButton(page, 'Review request');
  await page.getByText('outside Maine').waitFor();
  await saveScreenshot(page, 'pickups/where-outside-maine');

  await addressField.fill('120 Congr');
  await page.getByText('120 Congress Street').click();
  await pressButton(page, 'Review request');
  await page.getByLabel('Step 3 of 3').waitFor();
  await saveScreenshot(page, 'pickups/review');

  const heldUploads = [];
  await page.route('**/photos/*', (route) => heldUploads.push(route) === 1 && route.continue());
  await pressButton(page, 'Send request');
  await page.getByLabel('Sending photo 2').waitFor();
  await saveScreenshot(page, 'pickups/review-sending');
  await heldUploads[1].abort();
  await page.unroute('**/photos/*');
  await saveScreenshot(page, 'pickups/review-failed');

  await pressButton(page, 'Retry photo 2');
  await page.getByText('Thank you!').waitFor();
  await saveScreenshot(page, 'pickups/confirmation');
});

test('my pickups', async ({ page }) => {
  await openPreview(page, '/pickups', { account: 'volunteer' });
  await page.getByText('Declined').waitFor();
  await saveScreenshot(page, 'pickups/list');
  for (const status of ['Submitted', 'Scheduled', 'Declined', 'Completed']) {
    await page.getByRole('button', { name: status }).first().click();
    await saveScreenshot(page, `pickups/detail-${status.toLowerCase()}`);
    if (status !== 'Completed') await pressButton(page, 'Back');
  }
  await page.getByText('volunteer@example.org').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'pickups/detail-end');
});
