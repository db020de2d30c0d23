const PHONE_PATTERN = /^(?:\+?1)?([2-9]\d\d)([2-9]\d\d)(\d{4})(?:(?:x|ext|extension)(\d{1,6}))?$/i;
// Numbers copied from a contact card contain typographic dashes and directional formatting marks.
const PHONE_SEPARATOR_PATTERN = /[\s().,/\u2010-\u2015\u202a-\u202e-]/g;

/** Returns a North American number as "(207) 555-0142 ext. 12", or null if `text` is not one. */
export function normalizeContactPhone(text) {
  const match = text.replace(PHONE_SEPARATOR_PATTERN, '').match(PHONE_PATTERN);
  if (!match) return null;
  const [, areaCode, exchangeCode, lineNumber, extension] = match;
  return `(${areaCode}) ${exchangeCode}-${lineNumber}${extension ? ` ext. ${extension}` : ''}`;
}
