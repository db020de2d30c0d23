const { randomUUID } = require('node:crypto');
const { test } = require('@playwright/test');
const {
  getSession,
  openPreview,
  pressButton,
  saveScreenshot,
  saveScreenshotWhenVisible,
  setDeviceState,
} = require('../support/preview');

// Each run uses a new address, because requests for one address are rate-limited.
const buildEmail = () => `hannah.${randomUUID().slice(0, 4)}@example.org`;

test('application and sign-in', async ({ page }) => {
  await openPreview(page, '/volunteer');
  await saveScreenshotWhenVisible(page, 'account/volunteer-signed-out', 'Ways to help');

  await pressButton(page, 'Apply');
  await pressButton(page, 'Send application');
  await saveScreenshotWhenVisible(page, 'account/apply-invalid', 'Enter your full name.');
  await page.getByLabel('Full name').fill('Hannah Doucette');
  await page.getByLabel('E-mail').fill(buildEmail());
  await page.getByLabel('Message').fill("I've built two PCs, and I'm free on Saturdays.");
  await saveScreenshot(page, 'account/apply');
  await pressButton(page, 'Send application');
  await saveScreenshotWhenVisible(page, 'account/apply-sent', 'Application sent');
  await pressButton(page, 'Done');

  await pressButton(page, 'Sign in');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(buildEmail());
  await saveScreenshot(page, 'account/sign-in');
  await pressButton(page, 'E-mail me a code');
  await page.getByLabel('6-digit code').fill('0427');
  await saveScreenshot(page, 'account/sign-in-code');
  await page.getByLabel('6-digit code').fill('042710');
  await saveScreenshotWhenVisible(page, 'account/sign-in-code-refused', "That code isn't right");
  await pressButton(page, 'Use a password instead');
  await page.getByLabel('Password', { exact: true }).fill('not the password');
  await pressButton(page, 'Sign in');
  await saveScreenshotWhenVisible(page, 'account/sign-in-password-refused', "don't match");
});

test('badge and profile', async ({ page }) => {
  await openPreview(page, '/badge', { account: 'volunteer' });
  await saveScreenshotWhenVisible(page, 'account/badge', 'Add to wallet');
  await pressButton(page, 'Add a photo');
  await saveScreenshotWhenVisible(page, 'account/profile', 'Choose photo');
  await page.getByRole('button', { name: /Delete account/ }).click();
  await saveScreenshotWhenVisible(page, 'account/delete-account', 'What we keep');
  await pressButton(page, 'Keep account');
  await page.getByRole('button', { name: /Sign out/ }).click();
  await saveScreenshotWhenVisible(page, 'account/sign-out', 'Sign out?');
  await pressButton(page, 'Cancel');
  await page.getByRole('button', { name: /Change password/ }).click();
  await saveScreenshotWhenVisible(page, 'account/password', 'Save password');
  await pressButton(page, 'Back');

  await setDeviceState(page, { isOnline: false });
  await pressButton(page, 'Choose photo');
  await saveScreenshotWhenVisible(
    page,
    'account/profile-photo-failed',
    "Your photo wasn't changed",
  );
  await pressButton(page, 'Back');
  // Opening the profile again starts a refresh, which now fails.
  await pressButton(page, 'Add a photo');
  await pressButton(page, 'Back');
  await saveScreenshotWhenVisible(page, 'account/badge-offline', 'Offline');
});

test('inactive badge', async ({ page }) => {
  await openPreview(page, '/badge', { account: 'closed' });
  await saveScreenshotWhenVisible(page, 'account/badge-inactive', 'This account is closed');
});

test('scan', async ({ page }) => {
  const { user } = await getSession(page, 'volunteer');
  await openPreview(page, '/scan', { account: 'staff' });
  await saveScreenshotWhenVisible(page, 'account/scan-permission', 'Scan with your camera');
  await pressButton(page, 'Allow camera');
  await saveScreenshotWhenVisible(page, 'account/scan', 'Ready to scan');
  await setDeviceState(page, { codeInView: user.badgeCode });
  await saveScreenshotWhenVisible(page, 'account/scan-valid', 'Valid:');
  await setDeviceState(page, { codeInView: 'https://example.org' });
  await saveScreenshotWhenVisible(page, 'account/scan-invalid', 'Inactive/unknown');
  await setDeviceState(page, { codeInView: 'another code', isOnline: false });
  await saveScreenshotWhenVisible(page, 'account/scan-offline', 'Cannot verify');
  await setDeviceState(page, { cameraPermission: 'denied', isOnline: true });
  await saveScreenshotWhenVisible(page, 'account/scan-camera-denied', 'Camera is off');
});
