import { BRAND_COLORS } from '../brand.js';
import { BOLD_FONT, REGULAR_FONT } from './fonts.js';

export const VOID_COLOR = '#B42318';

export const TEXT_STYLES = {
  title: { font: BOLD_FONT, size: 22, lineHeight: 28, color: BRAND_COLORS.text },
  heading: { font: BOLD_FONT, size: 12, lineHeight: 16, color: BRAND_COLORS.text },
  body: { font: REGULAR_FONT, size: 10, lineHeight: 14.5, color: BRAND_COLORS.text },
  strong: { font: BOLD_FONT, size: 10, lineHeight: 14, color: BRAND_COLORS.text },
  warning: { font: BOLD_FONT, size: 12, lineHeight: 16, color: VOID_COLOR },
  note: { font: REGULAR_FONT, size: 9, lineHeight: 15, color: BRAND_COLORS.text },
  caption: { font: REGULAR_FONT, size: 8.5, lineHeight: 12, color: BRAND_COLORS.secondaryText },
  tableHeader: { font: BOLD_FONT, size: 9, lineHeight: 12, color: BRAND_COLORS.onTint },
  tableCell: { font: REGULAR_FONT, size: 9, lineHeight: 12, color: BRAND_COLORS.text },
  tableTotal: { font: BOLD_FONT, size: 9, lineHeight: 12, color: BRAND_COLORS.text },
};
