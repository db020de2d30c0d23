const { test } = require('@playwright/test');
const {
  changeResponse,
  matchApiPath,
  openPath,
  openPreview,
  pressButton,
  saveScreenshot,
  saveScreenshotWhenVisible,
  setDeviceState,
} = require('../support/preview');

const LONG_LIST_LENGTH = 40;
const LONG_TEXT = 'Mooselookmeguntic and Rangeley Lakes Regional Community Technology Center';
const LONG_PERSON_NAME = 'Marguerite-Évangéline Thibodeau-Vaillancourt de la Chaudière';
const CACHE_AGE_MS = 2 * 3_600_000;

// `textField` is the field of a list item that receives LONG_TEXT.
const LISTS = [
  { path: '/drop-off', apiPath: '/locations', textField: 'name' },
  { path: '/accepted-items', apiPath: '/accepted-categories', textField: 'name' },
  { path: '/events', apiPath: '/events', textField: 'title' },
  { path: '/news', apiPath: '/news', textField: 'title' },
  { path: '/newsletters', apiPath: '/newsletters', textField: 'title' },
  { path: '/fun-finds', apiPath: '/videos', textField: 'title' },
  { path: '/receipts', apiPath: '/receipts', textField: 'siteName' },
  { path: '/pickups', apiPath: '/pickups', textField: 'description' },
  { path: '/equipment-requests', apiPath: '/equipment-requests', textField: 'org' },
  { path: '/notifications', apiPath: '/notifications', textField: 'title' },
  { path: '/corrections', apiPath: '/correction-requests', textField: 'reason' },
];

function buildLongList(items, textField) {
  return Array.from({ length: LONG_LIST_LENGTH }, (_, index) => {
    const item = items[index] ?? { ...items.at(-1), id: `copy-${index}` };
    return { ...item, [textField]: `${LONG_TEXT} ${index + 1}` };
  });
}

async function closeList(page, path) {
  const isTab = path === '/drop-off';
  if (!isTab) await pressButton(page, 'Back');
}

test.describe.configure({ timeout: 300_000 });

test('lists that fail, load and are empty', async ({ page }) => {
  for (const { apiPath } of LISTS)
    await page.route(matchApiPath(apiPath), (route) => route.abort());
  await changeResponse(page, '/notifications/unread-count', () => ({ unreadCount: 0 }));
  await openPreview(page, '/', { account: 'volunteer' });
  await saveScreenshotWhenVisible(page, 'lists/home-error', "We couldn't load the sites");

  for (const { path, apiPath } of LISTS) {
    await openPath(page, path);
    await saveScreenshotWhenVisible(page, `lists${path}-error`, "We couldn't load this");

    const pendingRoutes = [];
    await page.route(matchApiPath(apiPath), (route) => pendingRoutes.push(route));
    await pressButton(page, 'Retry');
    await page.getByRole('progressbar', { name: 'Loading' }).last().waitFor();
    await saveScreenshot(page, `lists${path}-loading`);

    const json = { items: [] };
    await Promise.all(pendingRoutes.map((route) => route.fulfill({ json })));
    await saveScreenshotWhenVisible(page, `lists${path}-empty`, 'Nothing yet');
    await closeList(page, path);
  }
});

test('long lists with long names, offline', async ({ page }) => {
  for (const { apiPath, textField } of LISTS) {
    await changeResponse(page, apiPath, ({ items }) => ({
      items: buildLongList(items, textField),
    }));
  }
  await openPreview(page, '/', { account: 'volunteer' });
  await saveScreenshotWhenVisible(page, 'long-names/home', LONG_TEXT);
  await page.getByText(LONG_TEXT).first().click();
  await saveScreenshotWhenVisible(page, 'long-names/site', 'Check what you can bring');
  await pressButton(page, 'Back');
  for (const { path } of LISTS) {
    await openPath(page, path);
    await page.getByText(LONG_TEXT).filter({ visible: true }).first().waitFor();
    await closeList(page, path);
  }

  await setDeviceState(page, { isOnline: false });
  await page.clock.setSystemTime(Date.now() + CACHE_AGE_MS);
  // The Drop-off tab stays mounted, and refetches when the app returns to the foreground.
  await page.evaluate(() => window.dispatchEvent(new Event('visibilitychange')));
  for (const { path } of LISTS) {
    await openPath(page, path);
    await saveScreenshotWhenVisible(page, `lists${path}-offline`, 'updated 2 hours ago');
    await closeList(page, path);
  }
});

test('a long display name', async ({ page }) => {
  await changeResponse(page, '/me', () => ({ displayName: LONG_PERSON_NAME }));
  await openPreview(page, '/more', { account: 'volunteer' });
  await saveScreenshotWhenVisible(page, 'long-names/more', LONG_PERSON_NAME);
  await page.getByText(LONG_PERSON_NAME).click();
  await saveScreenshotWhenVisible(page, 'long-names/profile', 'Choose photo');
  await pressButton(page, /^My badge/);
  await saveScreenshotWhenVisible(page, 'long-names/badge', 'Add to wallet');
});
