// A key is a town or street name in the one spelling that lookups compare: lower case, with no
// punctuation or accents, and with abbreviations spelled out. The import stores keys, so a change
// here needs a migration that rebuilds them.
import { readFileSync } from 'node:fs';

const { streetTypes, otherWords } = JSON.parse(
  readFileSync(new URL('abbreviations.json', import.meta.url)),
);

const WORDS_BY_ABBREVIATION = new Map(
  Object.entries({ ...streetTypes, ...otherWords }).flatMap(([word, abbreviations]) =>
    abbreviations.map((abbreviation) => [abbreviation, word]),
  ),
);

const ROUTE_PREFIX_PATTERN =
  /\b(?:(?:u s|us|state|maine|me) )?(?:route|highway) (?=\d)|^(?:u s|us|me|sr) (?=\d)/;

export function splitWords(text) {
  const plainText = text
    .normalize('NFKD')
    .replace(/[\p{Mark}'’]/gu, '')
    .toLowerCase();
  return plainText.match(/[a-z\d]+/g) ?? [];
}

function expandWord(word) {
  return WORDS_BY_ABBREVIATION.get(word) ?? word;
}

export function isAbbreviation(word) {
  return WORDS_BY_ABBREVIATION.has(word);
}

export function isStreetType(word) {
  return Object.hasOwn(streetTypes, expandWord(word));
}

/** "St. John's Rd" gives "saint johns road", and "US-1" and "U.S. Route One" give "route 1". */
export function getNameKey(name) {
  return splitWords(name)
    .map((word, index) => (index === 0 && word === 'st' ? 'saint' : expandWord(word)))
    .join(' ')
    .replace(ROUTE_PREFIX_PATTERN, 'route ');
}

/** Drops the street type, which would make "oak street" and "elm street" look alike. */
export function getBaseKey(streetKey) {
  const baseWords = streetKey.split(' ').filter((word) => !isStreetType(word) && word !== 'route');
  return baseWords.join(' ') || streetKey;
}

/** Returns the key prefixes of a name whose last word is either abbreviated or unfinished. */
export function getKeyPrefixes(words) {
  const finishedKey = getNameKey(words.slice(0, -1).join(' '));
  const unfinishedPrefix = `${finishedKey} ${words.at(-1) ?? ''}`.trim();
  // The key of "US Route 1" has no "us", so neither has that of "US Ro".
  return [...new Set([getNameKey(words.join(' ')), unfinishedPrefix.replace(/^us (?=r)/, '')])];
}
