const { test } = require('@playwright/test');
const accounts = require('../../dev/accounts.json');
const { API_URL, PORTS } = require('./environment');

const RENDER_DELAY_MS = 500;
const DEVELOPMENT_OVERLAY_SELECTOR =
  '[data-testid="control-panel"], #error-overlay, #error-toast, .__expo_fast_refresh';

const sessionsByAccount = new Map();

/** Signs an account from dev/accounts.json in through the API, once per worker. */
async function getSession(page, accountName) {
  if (!sessionsByAccount.has(accountName)) {
    const response = await page.request.post(`${API_URL}/sessions`, {
      data: accounts[accountName],
      failOnStatusCode: true,
    });
    sessionsByAccount.set(accountName, await response.json());
  }
  return sessionsByAccount.get(accountName);
}

function serializeStore(state) {
  return JSON.stringify({ state, version: 1 });
}

/**
 * Opens the preview at `path`. `account` is a key of dev/accounts.json; `deviceState` is described
 * in dev/createFakeDevice.js.
 */
async function openPreview(page, path, { account, deviceState, onboardingDone = true } = {}) {
  const storage = {
    apiPort: PORTS.api,
    'respruce.settings': serializeStore({ hasLaunched: true, onboardingDone }),
  };
  if (account) {
    const { token, user } = await getSession(page, account);
    storage['respruce.session'] = serializeStore({ user });
    storage['fakeSecureStore.sessionToken'] = token;
  }
  await page.addInitScript(
    ([initialStorage, initialDeviceState]) => {
      if (window !== window.top) return;
      if (!window.localStorage.getItem('apiPort'))
        Object.assign(window.localStorage, initialStorage);
      window.initialDeviceState = initialDeviceState;
    },
    [storage, deviceState],
  );
  page.on('pageerror', (error) => console.error(`Uncaught error in the preview: ${error.stack}`));
  page.on('console', (message) => {
    const isFailedRequest = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !isFailedRequest) console.error(message.text());
  });
  await page.goto(path);
}

/** Follows a deep link without loading the page again. */
function openPath(page, path) {
  return page.evaluate((url) => {
    window.history.pushState(null, '', url);
    window.dispatchEvent(new Event('popstate'));
  }, path);
}

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

/** Matches API requests for `apiPath` with any query string. */
function matchApiPath(apiPath) {
  return (url) => url.origin === API_URL && url.pathname === apiPath;
}

/** Merges `getChanges(body)` into each response for `apiPath`. */
function changeResponse(page, apiPath, getChanges) {
  return page.route(matchApiPath(apiPath), async (route) => {
    const response = await route.fetch();
    const body = await response.json();
    await route.fulfill({ response, json: { ...body, ...getChanges(body) } });
  });
}

function setDeviceState(page, changes) {
  return page.evaluate((state) => window.fakeDevice.state.setState(state), changes);
}

/** Writes screenshots/<name>.<variant>.png. */
async function saveScreenshot(page, name, options) {
  const variant = test.info().project.name.replace('screens-', '');
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.screenshot({
    path: `screenshots/${name}.${variant}.png`,
    style: `${DEVELOPMENT_OVERLAY_SELECTOR} { display: none !important }`,
    ...options,
  });
}

async function saveScreenshotWhenVisible(page, name, expectedText) {
  await page.getByText(expectedText).filter({ visible: true }).last().waitFor();
  await saveScreenshot(page, name);
}

module.exports = {
  changeResponse,
  getSession,
  matchApiPath,
  openPath,
  openPreview,
  pressButton,
  saveScreenshot,
  saveScreenshotWhenVisible,
  setDeviceState,
};
