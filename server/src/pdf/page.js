import { BRAND_COLORS } from '../brand.js';

// US Letter, in points.
export const PAGE = { left: 54, top: 54, contentWidth: 504, bottomMargin: 76, footerTop: 736 };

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
