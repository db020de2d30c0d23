import { buffer } from 'node:stream/consumers';
import { formatIssueMonth } from '@respruce/rules';
import PDFDocument from 'pdfkit';
import { BRAND_COLORS } from '../../../src/brand.js';
import { FONT_PATHS } from './coverArt.js';

// US Letter, in points.
const PAGE = { width: 612, height: 792, margin: 54, contentWidth: 504 };

function toPlainText(markdown) {
  return markdown
    .replace(/\[(.+?)\]\(.+?\)/g, '$1')
    .replace(/^- /gm, '•  ')
    .replace(/\*\*|^(##|>) /gm, '');
}

function drawStoryPage(pdf, story, footer) {
  pdf.addPage({
    size: 'LETTER',
    margins: { top: 0, bottom: 0, left: PAGE.margin, right: PAGE.margin },
  });
  pdf.image(story.cover, 0, 0, { width: PAGE.width });
  pdf.font(FONT_PATHS.display).fontSize(22).fillColor(BRAND_COLORS.text);
  pdf.text(story.title, PAGE.margin, 366, { width: PAGE.contentWidth }).moveDown(0.3);

  for (const block of story.body) {
    const isEmphasized = /^(##|>)/.test(block);
    pdf.font(isEmphasized ? FONT_PATHS.display : FONT_PATHS.body).fontSize(14);
    pdf.fillColor(isEmphasized ? BRAND_COLORS.primary : BRAND_COLORS.text);
    pdf.text(toPlainText(block), { lineGap: 2 }).moveDown(0.6);
  }

  pdf.rect(0, PAGE.height - 36, PAGE.width, 36).fill(BRAND_COLORS.tint);
  pdf.font(FONT_PATHS.body).fontSize(9).fillColor(BRAND_COLORS.onTint);
  pdf.text(footer, PAGE.margin, PAGE.height - 24, { align: 'center' });
}

/** Returns a PDF with `cover` as its first page, then one page for each of `stories`. */
export function renderNewsletterPdf(issue, cover, stories) {
  const pdf = new PDFDocument({ size: 'LETTER', info: { Title: issue.title } });
  pdf.image(cover, 0, 0, { width: PAGE.width });
  stories.forEach((story, index) =>
    drawStoryPage(
      pdf,
      story,
      `The Second Life  ·  ${formatIssueMonth(issue)}  ·  Page ${index + 2}`,
    ),
  );
  pdf.end();
  return buffer(pdf);
}
