const { test } = require('@playwright/test');
const { openPreview, saveScreenshot } = require('../support/preview');

const PORTLAND_POSITION = { lat: 43.674, lng: -70.279, accuracyMeters: 10 };
const WEEKDAY_AFTERNOON = '2027-01-08T16:45:00-05:00';

test('map, list and detail', async ({ page }) => {
  await page.clock.setSystemTime(WEEKDAY_AFTERNOON);
  await openPreview(page, '/', { deviceState: { position: PORTLAND_POSITION } });
  await page.getByText('Nearest open site').waitFor();
  await saveScreenshot(page, 'locations/home');
  await page.getByRole('tab', { name: 'Drop-off' }).click();
  await saveScreenshot(page, 'locations/map');
  await page.getByRole('button', { name: 'Details' }).click();
  await saveScreenshot(page, 'locations/detail');
  await page.getByText('Sam R.').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'locations/detail-reviews');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByLabel('Search sites').fill('zzz');
  await saveScreenshot(page, 'locations/no-match');
  await page.getByLabel('Search sites').fill('Camden');
  const listButton = page.getByRole('button', { name: 'List' });
  if (await listButton.isVisible()) await listButton.click();
  await saveScreenshot(page, 'locations/list');
});

test('location denied', async ({ page }) => {
  await openPreview(page, '/drop-off', { deviceState: { locationPermission: 'denied' } });
  await page.getByText('Location is off').waitFor();
  await saveScreenshot(page, 'locations/map-denied');
  await page.getByRole('button', { name: 'Details' }).click();
  await saveScreenshot(page, 'locations/detail-denied');
});

test('location not asked', async ({ page }) => {
  await openPreview(page, '/', { deviceState: { locationPermission: 'undetermined' } });
  await page.getByText('Use my location').waitFor();
  await saveScreenshot(page, 'locations/home-not-asked');
  await page.getByRole('tab', { name: 'Drop-off' }).click();
  await saveScreenshot(page, 'locations/map-not-asked');
});
