/** Normalizes a cell's Unicode form and spaces, and keeps its line breaks. */
export function cleanCell(text) {
  return text
    .normalize()
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(/[^\S\n]+/g, ' ')
    .trim();
}
