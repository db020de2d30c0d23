const { defineConfig } = require('@playwright/test');
const which = require('which');
const {
  API_URL,
  DATABASE_URL,
  PORTS,
  PREVIEW_URL,
  REUSE_SERVERS,
} = require('./e2e/support/environment');

const PHONE = { width: 390, height: 844 };

const SCREENSHOT_VARIANTS = {
  light: { viewport: PHONE },
  dark: { viewport: PHONE, colorScheme: 'dark' },
  narrow: { viewport: { width: 320, height: 640 } },
  tablet: { viewport: { width: 1180, height: 820 } },
};

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map((name) => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}

module.exports = defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 1,
  reporter: 'list',
  globalTeardown: './e2e/support/dropDatabase.js',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 20_000,
    timezoneId: 'America/New_York',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'browser', testMatch: '*.spec.{js,mjs}', use: { viewport: PHONE } },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([variant, use]) => ({
      name: `screens-${variant}`,
      testMatch: '*.screens.{js,mjs}',
      use,
    })),
  ],
  webServer: [
    {
      command: 'node dev/index.js',
      cwd: 'server',
      env: {
        DATABASE_URL,
        PORT: PORTS.api,
        MAILDEV_PORT: PORTS.mailDev,
        MAILDEV_SMTP_PORT: PORTS.smtp,
      },
      url: `${API_URL}/health`,
      timeout: 180_000,
      reuseExistingServer: REUSE_SERVERS,
    },
    {
      command: `npm run dev:app -- --port ${PORTS.preview}`,
      // Headless mode skips the download of React Native DevTools.
      env: { EXPO_UNSTABLE_HEADLESS: '1' },
      // Requesting the bundle builds it before the first test starts.
      url: `${PREVIEW_URL}/index.bundle?platform=web&dev=true&hot=false&lazy=true&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable`,
      timeout: 600_000,
      reuseExistingServer: REUSE_SERVERS,
    },
  ],
});
