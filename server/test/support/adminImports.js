import { readFileSync } from 'node:fs';
import { getPageText } from './adminClient.js';

export function readImportFixture(fileName) {
  return readFileSync(new URL(`../admin/fixtures/${fileName}`, import.meta.url), 'utf8');
}

/** Returns the text of the preview or of the refusal, and the preview's path if there is one. */
export async function previewImport(staff, importerKey, content) {
  const file = { content, fileName: 'sheet.csv' };
  const response = await staff.upload(`/admin/imports/${importerKey}`, { file });
  const path = response.headers.location;
  return { path, text: path ? await staff.getText(path) : getPageText(response) };
}

export async function importFile(staff, importerKey, content, options) {
  const { path } = await previewImport(staff, importerKey, content);
  return staff.post(path, options);
}
