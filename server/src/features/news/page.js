import { fileURLToPath } from 'node:url';
import { configureMarkdown, formatInstant } from '@respruce/rules';
import MarkdownIt from 'markdown-it';
import nunjucks from 'nunjucks';
import { BRAND_COLORS, BRAND_NAME, LOGO_SVG } from '../../brand.js';

const markdown = configureMarkdown(new MarkdownIt());
const loader = new nunjucks.FileSystemLoader(fileURLToPath(new URL('.', import.meta.url)));
const templates = new nunjucks.Environment(loader, { autoescape: true });

/** Renders a post as a self-contained web page, for shared links and the staff preview. */
export function renderNewsPage(post, { appUrl } = {}) {
  return templates.render('page.njk', {
    post,
    appUrl,
    date: formatInstant(post.publishedAt, 'MMMM d, yyyy'),
    bodyHtml: markdown.render(post.body),
    brandName: BRAND_NAME,
    colors: BRAND_COLORS,
    logoSvg: LOGO_SVG.toString(),
  });
}
