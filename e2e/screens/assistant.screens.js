const { test } = require('@playwright/test');
const { openPreview, saveScreenshot, setDeviceState } = require('../support/preview');

async function sendQuestion(page, question) {
  await page.getByLabel('Your question').fill(question);
  await page.getByRole('button', { name: 'Send' }).click();
}

test('ask', async ({ page }) => {
  await openPreview(page, '/ask', { deviceState: { locationPermission: 'granted' } });
  await page.getByText('How can we help?').waitFor();
  await saveScreenshot(page, 'assistant/1-welcome');

  const pausedRequest = new Promise((resolve) => page.route('**/assistant', resolve, { times: 1 }));
  await sendQuestion(page, 'Can I drop off a broken printer near Portland on Tuesday?');
  const route = await pausedRequest;
  await saveScreenshot(page, 'assistant/2-typing');
  await route.continue();
  await page.getByRole('button', { name: 'Map' }).waitFor();
  await saveScreenshot(page, 'assistant/3-answer');

  await sendQuestion(page, 'Do you take TVs, and is Bangor open on Sunday?');
  await page.getByText('18 questions left today').waitFor();
  await saveScreenshot(page, 'assistant/4-long-answer');

  await setDeviceState(page, { isOnline: false });
  await sendQuestion(page, 'Is my data wiped?');
  await page.getByText('Assistant unavailable').waitFor();
  await saveScreenshot(page, 'assistant/5-unavailable');

  await setDeviceState(page, { isOnline: true });
  const json = { status: 429, code: 'question_limit_reached' };
  await page.route('**/assistant', (limitedRoute) => limitedRoute.fulfill({ status: 429, json }));
  await page.getByRole('button', { name: 'Retry' }).last().click();
  await page.getByText('0 questions left today').waitFor();
  await saveScreenshot(page, 'assistant/6-limit');

  await page.getByRole('button', { name: 'Clear chat' }).click();
  await saveScreenshot(page, 'assistant/7-clear');
});
