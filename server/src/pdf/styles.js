import { createRequire } from 'node:module';
import { BRAND_COLORS } from '../brand.js';

const require = createRequire(import.meta.url);

// pdfkit's built-in fonts drop letters outside Windows-1252.
const REGULAR_FONT = require.resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf');
const BOLD_FONT = require.resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf');

// US Letter, in points.
export const PAGE = { left: 54, top: 54, contentWidth: 504, bottomMargin: 66, footerTop: 744 };

const TEXT_STYLES = {
  title: { font: BOLD_FONT, size: 22, color: BRAND_COLORS.text },
  heading: { font: BOLD_FONT, size: 12, color: BRAND_COLORS.text },
  body: { font: REGULAR_FONT, size: 10, color: BRAND_COLORS.text },
  strong: { font: BOLD_FONT, size: 10, color: BRAND_COLORS.text },
  caption: { font: REGULAR_FONT, size: 8.5, color: BRAND_COLORS.secondaryText },
  tableHeader: { font: BOLD_FONT, size: 9, color: BRAND_COLORS.onTint },
  tableCell: { font: REGULAR_FONT, size: 9, color: BRAND_COLORS.text },
};

export function applyTextStyle(pdf, styleName) {
  const { font, size, color } = TEXT_STYLES[styleName];
  return pdf.font(font).fontSize(size).fillColor(color).lineGap(2);
}

/** Starts a new page unless `height` points remain on this one. Returns whether it did. */
export function ensureSpace(pdf, height) {
  const needsNewPage = pdf.y + height > pdf.page.maxY();
  if (needsNewPage) pdf.addPage();
  return needsNewPage;
}

export function drawRule(pdf, y, color = BRAND_COLORS.border, lineWidth = 0.75) {
  pdf
    .moveTo(PAGE.left, y)
    .lineTo(PAGE.left + PAGE.contentWidth, y)
    .lineWidth(lineWidth)
    .stroke(color);
}
