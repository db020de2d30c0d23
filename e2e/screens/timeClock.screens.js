const { test } = require('@playwright/test');
const {
  changeResponse,
  openPreview,
  pressButton,
  saveScreenshot,
  saveScreenshotWhenVisible,
  setDeviceState,
} = require('../support/preview');

const MINUTE_MS = 60_000;
const WAREHOUSE = { lat: 43.677, lng: -70.3712, accuracyMeters: 10 };

// The page's clock runs ahead of the server's, which refuses both actions and keeps its sample data.
test('time clock', async ({ page }) => {
  const clockInMs = Date.now() + 120 * MINUTE_MS;
  await page.clock.install({ time: clockInMs });
  await openPreview(page, '/volunteer', { account: 'volunteer' });
  await saveScreenshotWhenVisible(page, 'time-clock/off-shift', 'saves your location');

  await setDeviceState(page, { position: { ...WAREHOUSE, lat: 43.686 } });
  await pressButton(page, 'Clock in');
  await saveScreenshotWhenVisible(page, 'time-clock/too-far', 'from the warehouse');
  await setDeviceState(page, { position: { ...WAREHOUSE, accuracyMeters: 150 } });
  await pressButton(page, 'Clock in');
  await saveScreenshotWhenVisible(page, 'time-clock/weak-signal', 'Weak location signal');

  await setDeviceState(page, { position: WAREHOUSE, isOnline: false });
  await pressButton(page, 'Clock in');
  await page.getByRole('timer').waitFor();
  await page.clock.setSystemTime(clockInMs + 204 * MINUTE_MS);
  await saveScreenshotWhenVisible(page, 'time-clock/on-shift', /^3:2\d:\d\d$/);
  await page.clock.setSystemTime(clockInMs + 371 * MINUTE_MS);
  await pressButton(page, 'Clock out');
  await saveScreenshotWhenVisible(page, 'time-clock/summary', 'Net time');

  await pressButton(page, 'Done');
  await setDeviceState(page, { isOnline: true });
  await page.getByText("Your shift wasn't recorded").scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'time-clock/refused');
});

test('shift history and corrections', async ({ page }) => {
  await openPreview(page, '/shifts', { account: 'volunteer' });
  await saveScreenshotWhenVisible(page, 'time-clock/history', 'Hours by role');
  await page.getByText('Correction requests').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'time-clock/history-end');
  await pressButton(page, /choose a month/);
  await saveScreenshot(page, 'time-clock/month-dialog');
  await page
    .getByRole('radio', { name: /^[A-Z][a-z]{2}$/, checked: false })
    .last()
    .click();

  // The variants share a database, so each corrects a shift of its own.
  await page
    .getByRole('button', { name: /lunch/ })
    .filter({ hasNotText: 'Correction requested' })
    .last()
    .click();
  await saveScreenshotWhenVisible(page, 'time-clock/correction-form', 'on record');
  await page.getByLabel('End time', { exact: true }).fill('1375');
  await pressButton(page, 'Send request');
  await saveScreenshotWhenVisible(page, 'time-clock/correction-invalid', 'Enter a time');
  await page.getByLabel('End time', { exact: true }).fill('445');
  await page.getByRole('radio', { name: 'PM' }).last().click();
  await page.getByLabel('What happened?').fill('I stayed to unload the van.');
  await setDeviceState(page, { isOnline: false });
  await pressButton(page, 'Send request');
  await page.getByText('Net time').scrollIntoViewIfNeeded();
  await saveScreenshotWhenVisible(page, 'time-clock/correction-failed', "We can't reach");
  await setDeviceState(page, { isOnline: true });
  await pressButton(page, 'Send request');
  await saveScreenshotWhenVisible(page, 'time-clock/correction-sent', 'Request sent');
  await pressButton(page, 'See my requests');
  await saveScreenshotWhenVisible(page, 'time-clock/corrections', 'Waiting for our staff');
});

test('time clock with no shifts and no location', async ({ page }) => {
  await changeResponse(page, '/timesheet', () => ({ recentShifts: [], earlierTotals: [] }));
  await openPreview(page, '/volunteer', {
    account: 'staff',
    deviceState: { locationPermission: 'denied' },
  });
  await saveScreenshotWhenVisible(page, 'time-clock/location-denied', 'Location is off');
  await pressButton(page, /Shift history/);
  await saveScreenshotWhenVisible(page, 'time-clock/history-empty', 'You have no shifts');
  await pressButton(page, /Add a missed shift/);
  await saveScreenshotWhenVisible(page, 'time-clock/missed-shift', 'Choose a day');
});

test('time clock loading, failed and for a closed account', async ({ page }) => {
  const heldRoutes = [];
  await page.route('**/timesheet', (route) => heldRoutes.push(route));
  await openPreview(page, '/volunteer', { account: 'closed' });
  await saveScreenshotWhenVisible(page, 'time-clock/loading', 'Westbrook warehouse');
  await Promise.all(heldRoutes.map((route) => route.abort()));
  await saveScreenshotWhenVisible(page, 'time-clock/error', "We couldn't load this");
  await page.unroute('**/timesheet');
  await pressButton(page, 'Retry');
  await saveScreenshotWhenVisible(page, 'time-clock/closed-account', 'Your account is inactive');
  await setDeviceState(page, { isOnline: false });
  await pressButton(page, /Shift history/);
  await saveScreenshotWhenVisible(page, 'time-clock/history-offline', 'Offline');
});
