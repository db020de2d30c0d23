import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import { BRAND_COLORS, BRAND_NAME, LOGO_PNG } from '../brand.js';
import { drawTable } from './drawTable.js';
import { applyTextStyle, drawRule, ensureSpace, PAGE } from './styles.js';

const FULL_WIDTH = { width: PAGE.contentWidth };
const HALF_WIDTH = PAGE.contentWidth / 2;

function drawLetterhead(pdf, { legalName, address, ein, email, phone }) {
  pdf.image(LOGO_PNG, PAGE.left, PAGE.top, { width: 42 });
  applyTextStyle(pdf, 'title').text(BRAND_NAME, PAGE.left + 50, PAGE.top + 9);

  const rightColumn = { width: HALF_WIDTH, align: 'right' };
  const contactLine = [email, phone].filter(Boolean).join(' · ');
  applyTextStyle(pdf, 'strong').text(legalName, PAGE.left + HALF_WIDTH, PAGE.top, rightColumn);
  applyTextStyle(pdf, 'caption').text(
    [address, contactLine, `EIN ${ein}`].filter(Boolean).join('\n'),
    rightColumn,
  );
  drawRule(pdf, pdf.y + 12, BRAND_COLORS.primary, 2);
  pdf.y += 36;
}

function drawParagraphs(pdf, paragraphs, styleName) {
  for (const paragraph of paragraphs) {
    ensureSpace(pdf, applyTextStyle(pdf, styleName).heightOfString(paragraph, FULL_WIDTH));
    applyTextStyle(pdf, styleName).text(paragraph, PAGE.left, pdf.y, FULL_WIDTH);
    pdf.y += 6;
  }
}

function drawDetails(pdf, details) {
  for (let index = 0; index < details.length; index += 2) {
    const pair = details.slice(index, index + 2);
    const top = pdf.y + 10;
    const bottoms = pair.map(({ label, value }, columnIndex) => {
      const options = { width: PAGE.contentWidth / pair.length - 12 };
      applyTextStyle(pdf, 'caption').text(
        label,
        PAGE.left + columnIndex * HALF_WIDTH,
        top,
        options,
      );
      return applyTextStyle(pdf, 'strong').text(value, options).y;
    });
    pdf.y = Math.max(...bottoms);
  }
  pdf.y += 20;
}

function drawFooters(pdf, label) {
  const { count: pageCount } = pdf.bufferedPageRange();
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    // Text inside the bottom margin would start a new page.
    pdf.switchToPage(pageIndex).margins.bottom = 0;
    drawRule(pdf, PAGE.footerTop - 8);
    applyTextStyle(pdf, 'caption')
      .text(label, PAGE.left, PAGE.footerTop, FULL_WIDTH)
      .text(`Page ${pageIndex + 1} of ${pageCount}`, PAGE.left, PAGE.footerTop, {
        ...FULL_WIDTH,
        align: 'right',
      });
  }
}

/** Renders a document on the organization's letterhead and resolves to the PDF's bytes. */
export function renderPdf(
  _context,
  { issuer, title, reference, isVoid, paragraphs, details, tables, notes },
) {
  const fullTitle = isVoid ? `${title} (VOID)` : title;
  const pdf = new PdfDocument({
    size: 'LETTER',
    margins: { top: PAGE.top, left: PAGE.left, right: PAGE.left, bottom: PAGE.bottomMargin },
    bufferPages: true,
    lang: 'en-US',
    info: { Title: `${fullTitle} ${reference}`, Author: issuer.legalName },
  });

  drawLetterhead(pdf, issuer);
  drawParagraphs(pdf, [fullTitle], 'title');
  drawParagraphs(pdf, paragraphs, 'body');
  drawDetails(pdf, details);
  for (const table of tables) drawTable(pdf, table);
  drawParagraphs(pdf, notes, 'body');
  drawFooters(pdf, `${fullTitle} ${reference}`);
  pdf.end();
  return buffer(pdf);
}
