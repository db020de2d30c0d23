import { BRAND_COLORS } from '../brand.js';
import { drawRule, ensureSpace, PAGE } from './page.js';
import { layOutText } from './text.js';

const CELL_PADDING = { x: 6, y: 5 };
const HEADING_HEIGHT = 22;
const TABLE_GAP = 16;

function layOutColumns(columns) {
  const ratioTotal = columns.reduce((total, column) => total + column.widthRatio, 0);
  let left = PAGE.left;
  return columns.map(({ widthRatio, align }) => {
    const outerWidth = (PAGE.contentWidth * widthRatio) / ratioTotal;
    const layout = { x: left + CELL_PADDING.x, width: outerWidth - 2 * CELL_PADDING.x, align };
    left += outerWidth;
    return layout;
  });
}

function layOutRow(pdf, layouts, cells, styleName, fillColor) {
  const blocks = cells.map((cell, index) => {
    const [text, ...captions] = [cell].flat();
    const paragraphs = [[text, styleName], ...captions.map((caption) => [caption, 'caption'])];
    return layOutText(pdf, paragraphs, layouts[index]);
  });
  const height = Math.max(...blocks.map((block) => block.height)) + 2 * CELL_PADDING.y;

  function draw() {
    if (fillColor) pdf.rect(PAGE.left, pdf.y, PAGE.contentWidth, height).fill(fillColor);
    blocks.forEach((block, index) => block.draw(layouts[index].x, pdf.y + CELL_PADDING.y));
    pdf.y += height;
    drawRule(pdf, pdf.y);
  }

  return { height, draw };
}

/**
 * Draws a table that repeats its header on each page and never splits a row. The heading stays with
 * the first row; `totalRow` and the next `trailingHeight` points stay with the last.
 * A cell is a text or `[text, caption]`.
 */
export function drawTable(pdf, { heading, columns, rows, totalRow }, trailingHeight) {
  const layouts = layOutColumns(columns);
  const labels = columns.map((column) => column.label);
  const header = layOutRow(pdf, layouts, labels, 'tableHeader', BRAND_COLORS.tint);
  const total =
    totalRow && layOutRow(pdf, layouts, totalRow, 'tableTotal', BRAND_COLORS.background);

  rows.forEach((cells, index) => {
    const row = layOutRow(pdf, layouts, cells, 'tableCell');
    const isFirstRow = index === 0;
    const heightAbove = isFirstRow ? HEADING_HEIGHT + header.height : 0;
    const heightBelow =
      index === rows.length - 1 ? (total?.height ?? 0) + TABLE_GAP + trailingHeight : 0;
    const isOnNewPage = ensureSpace(pdf, heightAbove + row.height + heightBelow);
    if (isFirstRow && heading) {
      layOutText(pdf, [[heading, 'heading']]).draw(PAGE.left, pdf.y);
      pdf.y += HEADING_HEIGHT;
    }
    if (isFirstRow || isOnNewPage) header.draw();
    row.draw();
  });
  total?.draw();
  pdf.y += TABLE_GAP;
}
