export const DAILY_QUESTION_LIMIT = 20;
export const QUESTION_MAX_LENGTH = 500;

const STREET_SUFFIXES =
  'street|st|avenue|ave|road|rd|lane|ln|drive|dr|way|court|ct|circle|cir|boulevard|blvd|place|pl|terrace|ter|highway|hwy|parkway|pkwy|square|sq|trail|trl|loop|pike|turnpike|row|alley|path|crossing|commons|landing|ridge|point|heights|plaza|park|wharf|promenade';
// A number followed by one of these words is a quantity, as in "1 external hard drive".
const NON_STREET_WORDS =
  'an|and|at|by|for|from|in|is|my|near|of|on|or|the|to|with|hard|flash|thumb|usb|disk|external|state|tb|gb|miles?|minutes?|hours?';
const STREET_NAME_WORD = `(?!(?:${NON_STREET_WORDS})\\s)[^\\s,?!]+\\s+`;
const STREET = `(?:${STREET_NAME_WORD}){1,3}(?:${STREET_SUFFIXES})|(?:${STREET_NAME_WORD})?(?:broadway|(?:route|rte|rt)\\.?\\s*\\d+)`;
const UNIT = '\\.?,?\\s*(?:(?:apt|apartment|unit|suite|ste)\\b\\.?|#)\\s*#?\\w+';

const PERSONAL_DATA_PATTERNS = {
  email: /[^\s@]+@[^\s@]*[^\s@.,?!]/g,
  internationalPhone: /\+\d[\d\s().-]{6,}\d/g,
  nationalPhone: /(?:\b1[\s.-]?\(?|\(|\b)\d{3}\)?[\s./-]*\d{3}[\s.-]*\d{4}(?!\d)/g,
  coordinates: /-?\b\d{1,2}\.\d{3,}/g,
  localPhone: /\b\d{3}[\s.-]?\d{4}\b/g,
  postOfficeBox: /\bp\.?\s?o\.?\s*box\s*#?\d+/gi,
  // A leading zero marks a ZIP code, not a house number.
  streetAddress: new RegExp(`\\b[1-9]\\d{0,4}[a-z]?\\s+(?:${STREET})\\b(?:${UNIT})?`, 'gi'),
};

/**
 * Replaces each e-mail address, phone number, coordinate and street address with an ellipsis.
 * Towns and ZIP codes stay.
 */
export function redactPersonalData(question) {
  return Object.values(PERSONAL_DATA_PATTERNS).reduce(
    (text, pattern) => text.replace(pattern, '…'),
    question,
  );
}

/** Rounds a position to two decimals, which is about 1 km. */
export function roundPosition({ lat, lng }) {
  return { lat: Number(lat.toFixed(2)), lng: Number(lng.toFixed(2)) };
}
