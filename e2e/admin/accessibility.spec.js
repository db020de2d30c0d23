const { expect } = require('@playwright/test');
const { expectNoAxeViolations, openAdmin } = require('../support/admin');
const { crawlAdmin, getRoutePath } = require('../support/adminCrawler');
const { test } = require('../support/emptyServer');

const CRAWL_TIMEOUT_MS = 540_000;
const PORTRAIT_TABLET = { width: 768, height: 1024 };

// The sample data has no link to these routes. Each page among them has a test of its own below.
const UNLINKED_PATH_PATTERN = /^\/sign-in|\/(imports\/\w+|drives)\/:id$|^\/people\/:id\/photo$/;

async function listLinkedRoutePaths(server) {
  const { listAdminRoutes } = await import('../../server/test/support/adminRoutes.js');
  return listAdminRoutes(server)
    .filter(({ method, path }) => method === 'get' && !UNLINKED_PATH_PATTERN.test(path))
    .map(({ path }) => path.replace(/:\w+/g, ':id'));
}

async function checkPage(page) {
  await page.waitForLoadState();
  await expectNoAxeViolations(page);
  const pageWidth = await page.locator('html').evaluate((element) => element.scrollWidth);
  expect.soft(pageWidth, `width of ${page.url()}`).toBeLessThanOrEqual(page.viewportSize().width);
}

test.use({ viewport: PORTRAIT_TABLET });

test('every page passes axe with sample data', async ({ page, server }) => {
  test.setTimeout(CRAWL_TIMEOUT_MS);
  const requestedPaths = [];
  page.on('request', (request) => requestedPaths.push(getRoutePath(request.url())));
  await openAdmin(page, '/admin/');

  const reachedPaths = [...(await crawlAdmin(page, () => checkPage(page))), ...requestedPaths];

  const routePaths = await listLinkedRoutePaths(server);
  const missedPaths = routePaths.filter((path) => !reachedPaths.includes(path));
  expect(missedPaths, 'routes that the sample data does not lead to').toEqual([]);
});

test('every section passes axe when it is empty', async ({ staffPage: page }) => {
  const links = page.getByRole('navigation', { name: 'Sections' }).getByRole('link');

  for (const href of await links.evaluateAll((elements) => elements.map((link) => link.href))) {
    await page.goto(href);
    await checkPage(page);
  }
});

test('the sign-in pages pass axe', async ({ page }) => {
  await page.goto('/admin/sign-in');
  await checkPage(page);

  await page.getByLabel('E-mail address').fill('dana@example.org');
  await page.getByRole('button', { name: 'E-mail me a code' }).click();
  await page.waitForURL('/admin/sign-in/code');
  await checkPage(page);
});

test('a refused form passes axe', async ({ staffPage: page }) => {
  await page.goto('/admin/locations/new');

  await page.getByRole('button', { name: 'Save site' }).click();

  await expect(page.getByLabel('Name')).toBeFocused();
  await checkPage(page);
});

test("a drive's page passes axe", async ({ staffPage: page, server }) => {
  const { id: pickupId } = await server.callFactory('documents', 'createCertificatePickup');
  const drive = { serialNumber: 'Z3T5A1', make: 'Seagate', model: 'ST500', mediaType: 'HDD' };
  const { importDrives } = await import('../../server/src/features/documents/drives.js');
  await importDrives(server, pickupId, [drive]);
  await page.goto(`/admin/documents/certificates/${pickupId}`);

  await page.getByRole('link', { name: drive.serialNumber }).click();

  await expect(page.getByRole('heading', { name: 'Edit drive' })).toBeVisible();
  await checkPage(page);
});

test('the error page passes axe', async ({ staffPage: page }) => {
  await page.goto('/admin/unknown');

  await checkPage(page);
});

for (const fileName of ['locations.csv', 'people.csv', 'hours.csv', 'ratings.json']) {
  test(`the preview of ${fileName} passes axe`, async ({ staffPage: page }) => {
    await page.goto(`/admin/imports/${fileName.split('.')[0]}`);

    await page
      .getByLabel(/(CSV|JSON) file/)
      .setInputFiles(`server/test/admin/fixtures/${fileName}`);
    await page.getByRole('button', { name: 'Preview' }).click();

    await expect(page.getByRole('heading', { name: 'Preview' })).toBeVisible();
    await checkPage(page);
  });
}
