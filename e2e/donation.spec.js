const { expect, test } = require('@playwright/test');
const { MAILDEV_URL } = require('./support/environment');
const { openPreview } = require('./support/preview');
const { fillReceiptForm } = require('./support/receiptForm');

test('a new donor finds the nearest site and gets a receipt by e-mail', async ({
  page,
  request,
}) => {
  await openPreview(page, '/', {
    onboardingDone: false,
    deviceState: { locationPermission: 'undetermined' },
  });
  for (const cardNumber of [1, 2, 3]) {
    await page.getByLabel(`Card ${cardNumber} of 3`).waitFor();
    await page.getByRole('button', { name: /^(Next|Done)$/ }).click();
  }

  await page.getByRole('tab', { name: 'Drop-off' }).click();
  await page.getByRole('button', { name: 'Nearest', exact: true }).click();
  await page.getByLabel('Map centered on Westbrook warehouse').waitFor();
  await page.getByRole('button', { name: 'Details' }).click();
  await page.getByRole('button', { name: 'Get receipt' }).click();
  await fillReceiptForm(page, 'new.donor@example.org');
  await page.getByRole('button', { name: 'Send my receipt' }).click();

  await expect(page.getByRole('heading', { name: 'Sent' })).toBeVisible();
  const messages = await (await request.get(`${MAILDEV_URL}/email`)).json();
  expect(messages.find(({ to }) => to[0].address === 'new.donor@example.org')).toMatchObject({
    text: expect.stringMatching(/ThinkPad T480[^]*27" monitor <HDMI> & cable/),
    attachments: expect.arrayContaining([
      expect.objectContaining({ contentType: 'application/pdf' }),
    ]),
  });
});

test('dragging a card selects the next site', async ({ page }) => {
  await openPreview(page, '/drop-off');
  await page.getByLabel('Map centered on Westbrook warehouse').waitFor();
  const { x, y } = await page.getByText('< 0.1 mi').boundingBox();

  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - 250, y, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByLabel('Map centered on Gorham Thrift Depot')).toBeVisible();
});
