import { BRAND_COLORS } from '../brand.js';
import { applyTextStyle, drawRule, ensureSpace, PAGE } from './styles.js';

const CELL_PADDING = 6;

function layOutColumns(columns) {
  const ratioTotal = columns.reduce((total, column) => total + column.widthRatio, 0);
  let left = PAGE.left;
  return columns.map(({ widthRatio, align = 'left' }) => {
    const outerWidth = (PAGE.contentWidth * widthRatio) / ratioTotal;
    const layout = { x: left + CELL_PADDING, width: outerWidth - 2 * CELL_PADDING, align };
    left += outerWidth;
    return layout;
  });
}

function measureRow(pdf, layouts, cells, styleName) {
  applyTextStyle(pdf, styleName);
  const cellHeights = cells.map((cell, index) =>
    pdf.heightOfString(cell, { width: layouts[index].width }),
  );
  return Math.max(...cellHeights) + 2 * CELL_PADDING;
}

function drawRow(pdf, layouts, cells, styleName, fillColor) {
  const top = pdf.y;
  const height = measureRow(pdf, layouts, cells, styleName);
  if (fillColor) pdf.rect(PAGE.left, top, PAGE.contentWidth, height).fill(fillColor);
  applyTextStyle(pdf, styleName);
  layouts.forEach(({ x, width, align }, index) => {
    pdf.text(cells[index], x, top + CELL_PADDING + 1, { width, align });
  });
  drawRule(pdf, top + height);
  pdf.y = top + height;
}

/** Draws a table that repeats its header on each page and never splits a row. */
export function drawTable(pdf, { columns, rows }) {
  const layouts = layOutColumns(columns);
  const labels = columns.map((column) => column.label);
  const headerHeight = measureRow(pdf, layouts, labels, 'tableHeader');

  rows.forEach((cells, index) => {
    const isFirstRow = index === 0;
    const rowHeight = measureRow(pdf, layouts, cells, 'tableCell');
    const isOnNewPage = ensureSpace(pdf, rowHeight + (isFirstRow ? headerHeight : 0));
    if (isFirstRow || isOnNewPage) drawRow(pdf, layouts, labels, 'tableHeader', BRAND_COLORS.tint);
    drawRow(pdf, layouts, cells, 'tableCell');
  });
  pdf.y += 20;
}
