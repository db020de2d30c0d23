async function addReceiptItem(page, categoryName, description) {
  await page.getByRole('button', { name: /^Add (an|another) item/ }).click();
  await page.getByLabel('Search items').fill(categoryName);
  await page.getByRole('button', { name: new RegExp(`^${categoryName}`) }).click();
  await page.getByLabel(`Description of ${categoryName}`).fill(description);
}

async function fillReceiptForm(page, email) {
  await page.getByLabel('Name', { exact: true }).fill('Linh Nguyễn');
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await addReceiptItem(page, 'Laptops', 'ThinkPad T480');
  await addReceiptItem(page, 'Monitors', '27" monitor <HDMI> & cable');
}

module.exports = { fillReceiptForm };
