import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import { BRAND_COLORS, BRAND_NAME, LOGO_PNG } from '../brand.js';
import { getVerificationFormUrl, getVerificationUrl } from '../features/verification/url.js';
import { drawQrCode } from './drawQrCode.js';
import { drawTable } from './drawTable.js';
import { BOLD_FONT, REGULAR_FONT } from './fonts.js';
import { drawRule, ensureSpace, PAGE } from './page.js';
import { VOID_COLOR } from './styles.js';
import { layOutText } from './text.js';

const LOGO_SIZE = 42;
const ISSUER_WIDTH = 320;
const PANEL_PADDING = 14;
const DETAIL_GAP = 8;
const QR_CODE_SIZE = 92;

function drawLetterhead(pdf, { legalName, address, ein, email, phone }) {
  pdf.image(LOGO_PNG, PAGE.left, PAGE.top, { width: LOGO_SIZE });
  layOutText(pdf, [[BRAND_NAME, 'title']]).draw(PAGE.left + LOGO_SIZE + 8, PAGE.top + 8);

  const captions = [address, [email, phone].filter(Boolean).join(' · '), `EIN ${ein}`];
  const issuerBlock = layOutText(
    pdf,
    [[legalName, 'strong'], ...captions.filter(Boolean).map((text) => [text, 'caption'])],
    { width: ISSUER_WIDTH, align: 'right' },
  );
  issuerBlock.draw(PAGE.left + PAGE.contentWidth - ISSUER_WIDTH, PAGE.top - 2);

  const bottom = PAGE.top + Math.max(LOGO_SIZE, issuerBlock.height) + 8;
  drawRule(pdf, bottom, BRAND_COLORS.primary, 2);
  pdf.y = bottom + 20;
}

/** Draws paragraphs, each `[text, styleName]`, together on one page. */
function drawParagraphs(pdf, ...paragraphs) {
  const block = layOutText(pdf, paragraphs);
  ensureSpace(pdf, block.height);
  block.draw(PAGE.left, pdf.y);
  pdf.y += block.height + 7;
}

/** Draws `details` in two columns beside the QR code. A last, odd detail spans both columns. */
function drawSummaryPanel(pdf, details, verificationUrl) {
  const detailsWidth = PAGE.contentWidth - QR_CODE_SIZE - 2 * PANEL_PADDING;
  const rows = [];
  for (let index = 0; index < details.length; index += 2) {
    const blocks = details.slice(index, index + 2).map(({ label, value }, _, pair) =>
      layOutText(
        pdf,
        [
          [label, 'caption'],
          [value, 'strong'],
        ],
        { width: detailsWidth / pair.length - DETAIL_GAP },
      ),
    );
    rows.push({ blocks, height: Math.max(...blocks.map(({ height }) => height)) + DETAIL_GAP });
  }
  const qrCaption = layOutText(pdf, [['Scan to verify', 'caption']]);
  const detailsHeight = rows.reduce((total, row) => total + row.height, -DETAIL_GAP);
  const height = Math.max(detailsHeight, QR_CODE_SIZE + qrCaption.height) + 2 * PANEL_PADDING;

  ensureSpace(pdf, height);
  const top = pdf.y + 4;
  pdf.roundedRect(PAGE.left, top, PAGE.contentWidth, height, 10).fill(BRAND_COLORS.background);
  const left = PAGE.left + PANEL_PADDING;
  let y = top + PANEL_PADDING;
  drawQrCode(pdf, verificationUrl, { x: left + detailsWidth, y, size: QR_CODE_SIZE });
  qrCaption.draw(left + detailsWidth + 20, y + QR_CODE_SIZE + 3);
  for (const row of rows) {
    row.blocks.forEach((block, index) => block.draw(left + (index * detailsWidth) / 2, y));
    y += row.height;
  }
  pdf.y = top + height + 18;
}

function drawVoidWatermark(pdf) {
  const { width, height } = pdf.page;
  pdf.save().rotate(-35, { origin: [width / 2, height / 2] });
  pdf.font(BOLD_FONT).fontSize(170).fillColor(VOID_COLOR, 0.14);
  pdf.text('VOID', 0, height / 2, { width, align: 'center', baseline: 'middle' }).restore();
}

function drawPageMarks(pdf, footerLines, isVoid) {
  const { count: pageCount } = pdf.bufferedPageRange();
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    pdf.switchToPage(pageIndex);
    drawRule(pdf, PAGE.footerTop - 8);
    const pageLabel = `Page ${pageIndex + 1} of ${pageCount}`;
    layOutText(
      pdf,
      footerLines.map((text) => [text, 'caption']),
    ).draw(PAGE.left, PAGE.footerTop);
    layOutText(pdf, [[pageLabel, 'caption']], { align: 'right' }).draw(PAGE.left, PAGE.footerTop);
    if (isVoid) drawVoidWatermark(pdf);
  }
}

/** Renders a document on the organization's letterhead and resolves to the PDF's bytes. */
export function renderPdf(
  context,
  { issuer, title, reference, verificationCode, isVoid, paragraphs, details, tables, notes },
) {
  const fullTitle = isVoid ? `${title} (VOID)` : title;
  const verificationFormUrl = getVerificationFormUrl(context);
  const pdf = new PdfDocument({
    size: 'LETTER',
    margins: { top: PAGE.top, left: PAGE.left, right: PAGE.left, bottom: PAGE.bottomMargin },
    font: REGULAR_FONT,
    bufferPages: true,
    lang: 'en-US',
    info: { Title: `${fullTitle} ${reference}`, Author: issuer.legalName },
  });

  drawLetterhead(pdf, issuer);
  drawParagraphs(pdf, [fullTitle, 'title']);
  if (isVoid) drawParagraphs(pdf, ['This document is void. Do not rely on it.', 'warning']);
  for (const text of paragraphs) drawParagraphs(pdf, [text, 'body']);
  drawSummaryPanel(pdf, details, getVerificationUrl(context, { verificationCode }));
  const noteParagraphs = notes.map((text) => [text, 'note']);
  const notesHeight = layOutText(pdf, noteParagraphs).height;
  for (const table of tables) drawTable(pdf, table, table === tables.at(-1) ? notesHeight : 0);
  drawParagraphs(pdf, ...noteParagraphs);

  const footerLines = [
    `${fullTitle} ${reference}`,
    `Verify at ${verificationFormUrl} with code ${verificationCode}`,
  ];
  drawPageMarks(pdf, footerLines, isVoid);
  pdf.end();
  return buffer(pdf);
}
