const { test } = require('@playwright/test');
const { openPreview, saveScreenshot, setDeviceState } = require('../support/preview');

const PDF_RENDER_DELAY_MS = 2000;

test('news', async ({ page }) => {
  await openPreview(page, '/news');
  const story = page.getByRole('button', { name: /^120 laptops/ });
  await story.waitFor();
  await saveScreenshot(page, 'content/news');
  await story.click();
  await saveScreenshot(page, 'content/news-post');
  await page.getByRole('link', { name: 'Write to us' }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'content/news-post-end');
});

test('newsletters', async ({ page }) => {
  await openPreview(page, '/newsletters');
  const firstSaveButton = page.getByRole('button', { name: /^Save / }).first();
  await firstSaveButton.click();
  await page.getByRole('tab', { name: 'Saved' }).waitFor();
  await setDeviceState(page, { isDownloadPaused: true });
  await firstSaveButton.click();
  await page.waitForTimeout(PDF_RENDER_DELAY_MS);
  await saveScreenshot(page, 'content/newsletters');
  await setDeviceState(page, { isOnline: false });
  const readButtons = page.getByRole('button', { name: /^Read / });
  await readButtons.nth(2).click();
  await saveScreenshot(page, 'content/newsletter-not-saved');
  if (!(await readButtons.first().isVisible())) await page.goBack();
  await readButtons.first().click();
  await page.waitForTimeout(PDF_RENDER_DELAY_MS);
  await saveScreenshot(page, 'content/newsletter-reader');
});

test('fun finds', async ({ page }) => {
  await openPreview(page, '/fun-finds');
  const video = page.getByRole('button', { name: /boombox/ });
  await video.waitFor();
  await saveScreenshot(page, 'content/fun-finds');
  await video.click();
  await saveScreenshot(page, 'content/video');
  await page.getByRole('button', { name: /high score/ }).click();
  await saveScreenshot(page, 'content/video-restricted');
});

test('events', async ({ page }) => {
  await openPreview(page, '/events');
  await page.getByRole('switch').first().click();
  await saveScreenshot(page, 'content/events');
});

test('events with permissions denied', async ({ page }) => {
  const deviceState = { locationPermission: 'denied', notificationPermission: 'denied' };
  await openPreview(page, '/events', { deviceState });
  await page.getByRole('switch').first().click();
  await saveScreenshot(page, 'content/events-denied');
  await page.getByText('Canceled').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'content/events-cancelled');
});

test('about', async ({ page }) => {
  await openPreview(page, '/about');
  await page.getByRole('heading', { name: 'Our story' }).waitFor();
  await saveScreenshot(page, 'content/about');
  await page.getByText(/EIN \d/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'content/about-end');
});
