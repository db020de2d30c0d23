const { randomUUID } = require('node:crypto');
const base = require('@playwright/test');
const { ADMIN_VIEWPORT, signInWithPassword } = require('./admin');

/** Calls a function of server/test/factories/`moduleName`.js. */
async function callFactory(server, moduleName, functionName, ...args) {
  const factories = await import(`../../server/test/factories/${moduleName}.js`);
  return factories[functionName](server, ...args);
}

/**
 * A `test` whose `server` has no sample data and whose base URL is that server. `staffPage` is a
 * page that is signed in to it.
 */
const test = base.test.extend({
  viewport: ADMIN_VIEWPORT,
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
  async server({}, provide) {
    const { startTestServer } = await import('../../server/test/support/startTestServer.js');
    const server = await startTestServer();
    await provide({ ...server, callFactory: (...args) => callFactory(server, ...args) });
    await server.stop();
  },
  baseURL: ({ server }, provide) => provide(server.url),
  async staffPage({ page, server }, provide) {
    const credentials = { email: 'dana@example.org', password: randomUUID() };
    const profile = { ...credentials, displayName: 'Dana Thibodeau', role: 'staff' };
    await server.callFactory('users', 'createUser', profile);
    await page.goto('/admin/sign-in');
    await signInWithPassword(page, credentials);
    await provide(page);
  },
});

module.exports = { test };
