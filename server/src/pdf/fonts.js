import { createRequire } from 'node:module';
import { openSync } from 'fontkit';

const { resolve } = createRequire(import.meta.url);

// pdfkit's built-in fonts drop letters outside Windows-1252. Every document shares these two,
// because parsing them takes as long as the rest of a receipt.
export const REGULAR_FONT = openSync(resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf'));
export const BOLD_FONT = openSync(resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf'));

// The first has Chinese characters and Japanese kana; the second has Korean Hangul. They are large
// and rarely needed, so they stay paths, which pdfkit opens for one document.
const FALLBACK_FONTS = [
  resolve('@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf'),
  resolve('@expo-google-fonts/noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf'),
];

const codePointsByFont = new Map();

function hasGlyph(font, character) {
  if (!codePointsByFont.has(font)) {
    const { characterSet } = typeof font === 'string' ? openSync(font) : font;
    codePointsByFont.set(font, new Set(characterSet));
  }
  return codePointsByFont.get(font).has(character.codePointAt(0));
}

/** Returns `preferredFont`, or else a fallback font that has `character`, or else undefined. */
export function findFont(character, preferredFont) {
  return [preferredFont, ...FALLBACK_FONTS].find((font) => hasGlyph(font, character));
}

/**
 * Prepares text for one paragraph. A character that no font has is spelled as its code point, such
 * as [U+0E01], where pdfkit would print an empty box.
 */
export function toPrintableText(text, preferredFont) {
  const formatCodePoint = (character) =>
    `[U+${character.codePointAt(0).toString(16).toUpperCase().padStart(4, '0')}]`;
  return text
    .normalize()
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/[\s\p{Control}]+/gu, ' ')
    .replace(/[^ -~]/gu, (character) =>
      findFont(character, preferredFont) ? character : formatCodePoint(character),
    )
    .trim();
}
