const { test } = require('@playwright/test');
const { openPreview, saveScreenshot, setDeviceState } = require('../support/preview');

const MINUTE_MS = 60_000;
const WAREHOUSE = { lat: 43.677, lng: -70.3712, accuracyMeters: 10 };

function pressButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}

async function captureWhenVisible(page, text, name) {
  await page.getByText(text).last().waitFor();
  await saveScreenshot(page, `time-clock/${name}`);
}

async function replaceResponse(page, urlPattern, changes) {
  await page.route(urlPattern, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...changes } });
  });
}

// The page's clock runs ahead of the server's, which refuses both actions and keeps its sample data.
test('time clock', async ({ page }) => {
  const clockInMs = Date.now() + 120 * MINUTE_MS;
  await page.clock.install({ time: clockInMs });
  await openPreview(page, '/volunteer', { account: 'volunteer' });
  await captureWhenVisible(page, 'saves your location', 'off-shift');

  await setDeviceState(page, { position: { ...WAREHOUSE, lat: 43.686 } });
  await pressButton(page, 'Clock in');
  await captureWhenVisible(page, 'from the warehouse', 'too-far');
  await setDeviceState(page, { position: { ...WAREHOUSE, accuracyMeters: 150 } });
  await pressButton(page, 'Clock in');
  await captureWhenVisible(page, 'Weak location signal', 'weak-signal');

  await setDeviceState(page, { position: WAREHOUSE, isOnline: false });
  await pressButton(page, 'Clock in');
  await page.getByRole('timer').waitFor();
  await page.clock.setSystemTime(clockInMs + 204 * MINUTE_MS);
  await captureWhenVisible(page, /^3:2\d:\d\d$/, 'on-shift');
  await page.clock.setSystemTime(clockInMs + 371 * MINUTE_MS);
  await pressButton(page, 'Clock out');
  await captureWhenVisible(page, 'Net time', 'summary');

  await pressButton(page, 'Done');
  await setDeviceState(page, { isOnline: true });
  await page.getByText("Your shift wasn't recorded").scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'time-clock/refused');
});

test('shift history and corrections', async ({ page }) => {
  await openPreview(page, '/shifts', { account: 'volunteer' });
  await captureWhenVisible(page, 'Hours by role', 'history');
  await page.getByText('Correction requests').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'time-clock/history-end');
  await pressButton(page, /choose a month/);
  await saveScreenshot(page, 'time-clock/month-dialog');
  await page
    .getByRole('radio', { name: /^[A-Z][a-z]{2}$/, checked: false })
    .first()
    .click();

  await pressButton(page, /30 min lunch/);
  await captureWhenVisible(page, 'on record', 'correction-form');
  await page.getByLabel('End time', { exact: true }).fill('1375');
  await pressButton(page, 'Send request');
  await captureWhenVisible(page, 'Enter a time', 'correction-invalid');
  await page.getByLabel('End time', { exact: true }).fill('730');
  await page.getByLabel('What happened?').fill('I stayed to unload the van.');
  await setDeviceState(page, { isOnline: false });
  await pressButton(page, 'Send request');
  await page.getByText('Net time').scrollIntoViewIfNeeded();
  await captureWhenVisible(page, "We can't reach", 'correction-failed');
  await setDeviceState(page, { isOnline: true });
  await pressButton(page, 'Send request');
  await captureWhenVisible(page, 'Request sent', 'correction-sent');
  await pressButton(page, 'See my requests');
  await captureWhenVisible(page, 'Waiting for our staff', 'corrections');
});

test('time clock with no shifts and no location', async ({ page }) => {
  await replaceResponse(page, '**/timesheet', { recentShifts: [], earlierTotals: [] });
  await replaceResponse(page, '**/correction-requests', { items: [] });
  await openPreview(page, '/volunteer', {
    account: 'staff',
    deviceState: { locationPermission: 'denied' },
  });
  await captureWhenVisible(page, 'Location is off', 'location-denied');
  await pressButton(page, /Shift history/);
  await captureWhenVisible(page, 'You have no shifts', 'history-empty');
  await pressButton(page, /Correction requests/);
  await captureWhenVisible(page, 'wrong or missing', 'corrections-empty');
  await pressButton(page, 'Add a missed shift');
  await captureWhenVisible(page, 'Choose a day', 'missed-shift');
});

test('time clock loading, failed and for a closed account', async ({ page }) => {
  const heldRoutes = [];
  await page.route('**/timesheet', (route) => heldRoutes.push(route));
  await openPreview(page, '/volunteer', { account: 'closed' });
  await captureWhenVisible(page, 'Westbrook warehouse', 'loading');
  await Promise.all(heldRoutes.map((route) => route.abort()));
  await captureWhenVisible(page, "We couldn't load this", 'error');
  await page.unroute('**/timesheet');
  await pressButton(page, 'Retry');
  await captureWhenVisible(page, 'Your account is inactive', 'closed-account');
  await setDeviceState(page, { isOnline: false });
  await pressButton(page, /Shift history/);
  await captureWhenVisible(page, 'Offline', 'history-offline');
});
