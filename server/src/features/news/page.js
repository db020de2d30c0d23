import { configureMarkdown, formatInstant } from '@respruce/rules';
import MarkdownIt from 'markdown-it';
import { LOGO_SVG } from '../../brand.js';
import { renderTemplate } from '../../renderTemplate.js';

const markdown = configureMarkdown(new MarkdownIt());

/** Renders a post as a self-contained web page, for shared links and the staff preview. */
export function renderNewsPage(post, { appUrl } = {}) {
  return renderTemplate('features/news/page.njk', {
    post,
    appUrl,
    date: formatInstant(post.publishedAt, 'MMMM d, yyyy'),
    bodyHtml: markdown.render(post.body),
    logoSvg: LOGO_SVG.toString(),
  });
}
