const { test } = require('@playwright/test');
const { openPreview, saveScreenshot } = require('../support/preview');

test('walkthrough', async ({ page }) => {
  await openPreview(page, '/', { onboardingDone: false });
  for (const cardNumber of [1, 2, 3]) {
    await page.getByLabel(`Card ${cardNumber} of 3`).waitFor();
    await saveScreenshot(page, `donate/walkthrough-${cardNumber}`);
    await page.getByRole('button', { name: /Next|Done/ }).click();
  }
});

test('accepted items', async ({ page }) => {
  await openPreview(page, '/accepted-items');
  await page.getByRole('button', { name: /^Phones/ }).click();
  await saveScreenshot(page, 'donate/accepted-items');
  await page.getByLabel('Search accepted items').fill('mattress');
  await saveScreenshot(page, 'donate/accepted-items-no-match');
});

test('data security', async ({ page }) => {
  await openPreview(page, '/data-security');
  await page.getByText('Your data stops with us').waitFor();
  await saveScreenshot(page, 'donate/data-security');
});
