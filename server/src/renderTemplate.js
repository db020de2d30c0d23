import { fileURLToPath } from 'node:url';
import nunjucks from 'nunjucks';
import { BRAND_COLORS, BRAND_NAME } from './brand.js';

const loader = new nunjucks.FileSystemLoader(fileURLToPath(new URL('.', import.meta.url)));
const environment = new nunjucks.Environment(loader, { autoescape: true })
  .addGlobal('brandName', BRAND_NAME)
  .addGlobal('colors', BRAND_COLORS);

/** Renders an e-mail or a public page. `templatePath` is relative to src/. Output is escaped. */
export function renderTemplate(templatePath, values) {
  return environment.render(templatePath, values);
}
