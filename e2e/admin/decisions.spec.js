const { expect } = require('@playwright/test');
const { test } = require('../support/emptyServer');

test.beforeEach(async ({ server }) => {
  server.clock.set('2027-01-08T15:00:00-05:00');
  await server.callFactory('organization', 'completeOrganization');
});

async function enterItemLine(page, index, category, quantity) {
  await page.getByLabel('Category').nth(index).selectOption(category);
  await page.getByLabel('Quantity').nth(index).fill(quantity);
}

test('scheduling and completing a pickup sends a receipt', async ({ staffPage: page, server }) => {
  await server.callFactory('pickups', 'createPickup');
  await page.reload();

  await page.getByRole('link', { name: '1 pickup to schedule' }).click();
  await page.locator('.row-link').click();
  await page.getByLabel('Pickup date').fill('2027-01-12');
  await page.getByRole('button', { name: 'Schedule pickup' }).click();
  await expect(page.getByRole('status')).toContainText('Scheduled');

  server.clock.set('2027-01-12T15:00:00-05:00');
  await page.getByRole('link', { name: 'Complete pickup' }).click();
  await page.getByLabel("Donor's name").fill('Bea Coombs');
  await page.getByLabel('E-mail address').fill('bea@example.org');
  await enterItemLine(page, 0, 'Laptops', '14');
  await page.getByRole('button', { name: 'Complete pickup' }).click();
  await expect(page.getByRole('status')).toContainText('Completed');

  await server.runJobs();
  expect(server.mailbox.getMessages()).toContainEqual(
    expect.objectContaining({
      to: 'bea@example.org',
      text: expect.stringContaining('Item: Laptops; Qty: 14'),
    }),
  );
});

test("approving a correction changes the month's total", async ({ staffPage: page, server }) => {
  const { id: userId } = await server.callFactory('users', 'createUser');
  const clockIn = '2027-01-05T09:00:00-05:00';
  const shift = await server.callFactory('shifts', 'createShift', userId, {
    clockIn,
    clockOut: '2027-01-05T11:00:00-05:00',
  });
  await server.callFactory('shifts', 'createCorrectionRequest', userId, {
    shiftId: shift.id,
    clockIn,
    clockOut: '2027-01-05T15:10:00-05:00',
  });
  const monthTotal = page.locator('.stat', { hasText: 'Hours this month' }).locator('strong');
  await page.reload();
  await expect(monthTotal).toHaveText('2 h');

  await page.getByRole('link', { name: '1 shift correction to decide' }).click();
  await page.locator('.row-link').click();
  await page.getByRole('button', { name: 'Approve correction' }).click();
  await expect(page.getByRole('status')).toContainText('Approved');
  await page.getByRole('link', { name: 'Today' }).click();

  await expect(monthTotal).toHaveText('5 h 40 min');
});

test('removing an item line keeps the lines after it', async ({ staffPage: page, server }) => {
  await page.goto('/admin/receipts/new');
  await page.getByLabel("Donor's name").fill('Bea Coombs');
  await page.getByLabel('e-mail address').fill('bea@example.org');
  for (const [index, category] of ['Laptops', 'Phones', 'Monitors'].entries()) {
    await enterItemLine(page, index, category, String(index + 1));
    await page.getByRole('button', { name: 'Add an item' }).click();
  }

  await page.getByRole('button', { name: 'Remove this item' }).nth(1).click();
  await page.getByRole('button', { name: 'Issue and e-mail receipt' }).click();

  await expect(page.getByRole('status')).toContainText('Issued receipt');
  expect((await server.database('receipts').first()).items).toMatchObject([
    { category: 'Laptops', qty: 1 },
    { category: 'Monitors', qty: 3 },
  ]);
});
