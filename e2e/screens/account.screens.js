const { randomUUID } = require('node:crypto');
const { test } = require('@playwright/test');
const { getSession, openPreview, saveScreenshot, setDeviceState } = require('../support/preview');

const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

// Each run uses a new address, because requests for one address are rate-limited.
const buildEmail = () => `hannah.${randomUUID().slice(0, 4)}@example.org`;

async function captureState(page, name, expectedText) {
  await page.getByText(expectedText).last().waitFor();
  await saveScreenshot(page, `account/${name}`);
}

test('application and sign-in', async ({ page }) => {
  await openPreview(page, '/volunteer');
  await captureState(page, 'volunteer-signed-out', 'Ways to help');

  await clickButton(page, 'Apply');
  await clickButton(page, 'Send application');
  await captureState(page, 'apply-invalid', 'Enter your full name.');
  await page.getByLabel('Full name').fill('Hannah Doucette');
  await page.getByLabel('E-mail').fill(buildEmail());
  await page.getByLabel('Message').fill("I've built two PCs, and I'm free on Saturdays.");
  await saveScreenshot(page, 'account/apply');
  await clickButton(page, 'Send application');
  await captureState(page, 'apply-sent', 'Application sent');
  await clickButton(page, 'Done');

  await clickButton(page, 'Sign in');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(buildEmail());
  await saveScreenshot(page, 'account/sign-in');
  await clickButton(page, 'E-mail me a code');
  await page.getByLabel('6-digit code').fill('0427');
  await saveScreenshot(page, 'account/sign-in-code');
  await page.getByLabel('6-digit code').fill('042710');
  await captureState(page, 'sign-in-code-refused', "That code isn't right");
  await clickButton(page, 'Use a password instead');
  await page.getByLabel('Password', { exact: true }).fill('not the password');
  await clickButton(page, 'Sign in');
  await captureState(page, 'sign-in-password-refused', "don't match");
});

test('badge and profile', async ({ page }) => {
  await openPreview(page, '/badge', { account: 'volunteer' });
  await captureState(page, 'badge', 'Add to wallet');
  await clickButton(page, 'Add a photo');
  await captureState(page, 'profile', 'Choose photo');
  await page.getByRole('button', { name: /Delete account/ }).click();
  await captureState(page, 'delete-account', 'What we keep');
  await clickButton(page, 'Keep account');
  await page.getByRole('button', { name: /Sign out/ }).click();
  await captureState(page, 'sign-out', 'Sign out?');
  await clickButton(page, 'Cancel');
  await page.getByRole('button', { name: /Change password/ }).click();
  await captureState(page, 'password', 'Save password');
  await clickButton(page, 'Back');

  await setDeviceState(page, { isOnline: false });
  await clickButton(page, 'Choose photo');
  await captureState(page, 'profile-photo-failed', "Your photo wasn't changed");
  await clickButton(page, 'Back');
  // Opening the profile again starts a refresh, which now fails.
  await clickButton(page, 'Add a photo');
  await clickButton(page, 'Back');
  await captureState(page, 'badge-offline', 'Offline');
});

test('inactive badge', async ({ page }) => {
  await openPreview(page, '/badge', { account: 'closed' });
  await captureState(page, 'badge-inactive', 'This account is closed');
});

test('scan', async ({ page }) => {
  const { user } = await getSession(page, 'volunteer');
  await openPreview(page, '/scan', { account: 'staff' });
  await captureState(page, 'scan-permission', 'Scan with your camera');
  await clickButton(page, 'Allow camera');
  await captureState(page, 'scan', 'Ready to scan');
  await setDeviceState(page, { codeInView: user.badgeCode });
  await captureState(page, 'scan-valid', 'Valid:');
  await setDeviceState(page, { codeInView: 'https://example.org' });
  await captureState(page, 'scan-invalid', 'Inactive/unknown');
  await setDeviceState(page, { codeInView: 'another code', isOnline: false });
  await captureState(page, 'scan-offline', 'Cannot verify');
  await setDeviceState(page, { cameraPermission: 'denied', isOnline: true });
  await captureState(page, 'scan-camera-denied', 'Camera is off');
});
