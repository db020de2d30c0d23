// pdfkit measures and wraps a text in one font, so text that needs a fallback font is wrapped here.
import { findFont, toPrintableText } from './fonts.js';
import { PAGE } from './page.js';
import { TEXT_STYLES } from './styles.js';

const RIGHT_TO_LEFT_PHRASE =
  /([\p{scx=Arabic}\p{scx=Hebrew}]+(?: [\p{scx=Arabic}\p{scx=Hebrew}]+)*)/u;
// With `features`, pdfkit shapes a run as a whole, which keeps right-to-left words in order.
const RUN_OPTIONS = { lineBreak: false, baseline: 'alphabetic', features: [] };

/** Splits a line into runs of one font and one direction. */
function splitRuns(line, style) {
  return line.split(RIGHT_TO_LEFT_PHRASE).flatMap((phrase) => {
    const runs = [];
    for (const character of phrase) {
      const font = findFont(character, style.font);
      if (runs.at(-1)?.font === font) runs.at(-1).text += character;
      else runs.push({ font, text: character });
    }
    return runs;
  });
}

function measureRun(pdf, { font, text }, style) {
  return pdf.font(font).fontSize(style.size).widthOfString(text);
}

function measureLine(pdf, line, style) {
  return splitRuns(line, style).reduce((width, run) => width + measureRun(pdf, run, style), 0);
}

/** Breaks at spaces, and inside a word only if it is wider than a whole line. */
function wrapLines(pdf, text, style, width) {
  const fitsWidth = (line) => measureLine(pdf, line, style) <= width;
  const lines = [];
  for (const word of toPrintableText(text, style.font).split(' ')) {
    const pieces = fitsWidth(word) ? [word] : [...word];
    pieces.forEach((piece, index) => {
      const extendedLine = `${lines.at(-1)}${index === 0 ? ' ' : ''}${piece}`;
      if (lines.length > 0 && fitsWidth(extendedLine)) lines[lines.length - 1] = extendedLine;
      else lines.push(piece);
    });
  }
  return lines;
}

/**
 * Lays out a column of paragraphs, each `[text, styleName]`. Returns its `height`, and `draw(x, y)`,
 * which leaves `pdf.y` unchanged.
 */
export function layOutText(pdf, paragraphs, { width = PAGE.contentWidth, align = 'left' } = {}) {
  const lines = paragraphs.flatMap(([text, styleName]) => {
    const style = TEXT_STYLES[styleName];
    return wrapLines(pdf, text, style, width).map((line) => ({ line, style }));
  });

  function draw(x, y) {
    const cursorY = pdf.y;
    let top = y;
    for (const { line, style } of lines) {
      let left = align === 'right' ? x + width - measureLine(pdf, line, style) : x;
      for (const run of splitRuns(line, style)) {
        const runWidth = measureRun(pdf, run, style);
        pdf.fillColor(style.color).text(run.text, left, top + style.size, RUN_OPTIONS);
        left += runWidth;
      }
      top += style.lineHeight;
    }
    pdf.y = cursorY;
  }

  return { height: lines.reduce((height, { style }) => height + style.lineHeight, 0), draw };
}
