import { isAbbreviation, isStreetType, splitWords } from './nameKeys.js';
import { NAMES_BY_STATE_CODE } from './states.js';

const STATE_CODES_BY_NAME = new Map(
  Object.entries(NAMES_BY_STATE_CODE).flatMap(([code, names]) =>
    [code.toLowerCase(), ...names].map((name) => [name, code]),
  ),
);
const MAX_STATE_WORD_COUNT = 3;
const MAX_TOWN_WORD_COUNT = 6;

const UNIT_PATTERN =
  /(?:\b(?:apt|apartment|suite|ste|unit|floor|fl|room|rm|bldg|building|lot)\b[\s.#]*|#\s*)(?:\d{1,4}[a-z]?|[a-z]-?\d{0,4})(?![\w'’.])|\b\d+(?:st|nd|rd|th) (?:floor|fl)\b/gi;
const COUNTRY_PATTERN = /[\s,](?:u\.?s\.?a?|united states(?: of america)?|canada)[\s,.]*$/i;
const POSTCODE_PATTERN =
  /(?<!\bbox\s*)\b(?:(\d{5})(?:[\s-]?\d{4})?|([a-z]\d[a-z] ?\d[a-z]\d))[\s,.]*$/i;
const HOUSE_NUMBER_PATTERN = /^(\d{1,6})(?:-?([a-z])|-\d+|\s+1\/2|\s*½)?(?=[\s,]|$)/i;

/**
 * @typedef {object} Token
 * @property {string} word Lower case, with no punctuation or accents.
 * @property {number} offset The index of its first character in `textWithoutUnit`.
 * @property {number} endOffset
 * @property {boolean} followsComma
 */

function tokenize(text) {
  return [...text.matchAll(/[\p{Letter}\p{Mark}\d'’]+/gu)].flatMap((match) =>
    splitWords(match[0]).map((word) => ({
      word,
      offset: match.index,
      endOffset: match.index + match[0].length,
      followsComma: /[,;\n]\s*$/.test(text.slice(0, match.index)),
    })),
  );
}

export function joinTokens(tokens) {
  return tokens.map(({ word }) => word).join(' ');
}

export function isMainePostcode(postcode) {
  return /^0(39|4\d)\d\d$/.test(postcode);
}

/** "12B", "12-B" and "12b" give "12b"; "12-14" and "12 1/2" give "12". */
export function parseHouseNumber(text) {
  const [matchedText, digits, letter = ''] = text.match(HOUSE_NUMBER_PATTERN) ?? [];
  if (!matchedText) return null;
  return { houseNumber: `${Number(digits)}${letter.toLowerCase()}`, length: matchedText.length };
}

/** Lists each run of final tokens that has no comma inside, longest first. */
export function listSuffixes(tokens, maxWordCount = MAX_TOWN_WORD_COUNT) {
  return tokens
    .map((_, index) => tokens.slice(index))
    .slice(-maxWordCount)
    .filter((suffix) => !suffix.slice(1).some(({ followsComma }) => followsComma));
}

/** Returns whether the token at `index` comes after the end of a street. */
export function followsStreet(tokens, index) {
  if (index < 1) return false;
  const previousWord = tokens[index - 1].word;
  const followsRouteNumber = index > 1 && /^\d/.test(previousWord);
  return tokens[index].followsComma || isStreetType(previousWord) || followsRouteNumber;
}

function endsWithTown(tokens) {
  const lastWord = tokens.at(-1)?.word ?? '';
  if (isStreetType(lastWord) || !/^[a-z]{3}/.test(lastWord)) return false;
  return tokens.some((_, index) => followsStreet(tokens, index));
}

function splitState(tokens, { postcode, isPartial }) {
  const stateTokens = listSuffixes(tokens, MAX_STATE_WORD_COUNT).find((suffix) =>
    STATE_CODES_BY_NAME.has(joinTokens(suffix)),
  );
  if (!stateTokens) return { tokens, stateCode: null };

  // "12 Oak Ct" ends in a street type, "5 Union Rd, Washington" in a Maine town and "120 Co" in an
  // unfinished word, so such a word is a state only after a town.
  const stateName = joinTokens(stateTokens);
  const otherTokens = tokens.slice(0, -stateTokens.length);
  const isAmbiguous =
    isAbbreviation(stateName) || stateName === 'washington' || (isPartial && !postcode);
  if (isAmbiguous && (isMainePostcode(postcode) || !endsWithTown(otherTokens))) {
    return { tokens, stateCode: null };
  }
  return { tokens: otherTokens, stateCode: STATE_CODES_BY_NAME.get(stateName) };
}

// A name may come first, as in "Deering High School, 370 Stevens Ave".
function splitHouseNumber(text, tokens) {
  const numberToken = tokens.find(
    ({ word, followsComma }, index) => (index === 0 || followsComma) && /^\d/.test(word),
  );
  const parsedNumber = numberToken && parseHouseNumber(text.slice(numberToken.offset));
  if (!parsedNumber) return { houseNumber: null, textBeforeStreet: '', tokens };
  const streetOffset = numberToken.offset + parsedNumber.length;
  return {
    houseNumber: parsedNumber.houseNumber,
    textBeforeStreet: text.slice(0, streetOffset),
    tokens: tokens.filter(({ offset }) => offset >= streetOffset),
  };
}

/**
 * Splits a typed address, with or without commas. `tokens` holds the street and the town, which
 * only the list of known towns can tell apart. With `isPartial`, the last word may be unfinished.
 *
 * @returns {{ houseNumber: ?string, textBeforeStreet: string, tokens: Token[], textWithoutUnit: string, unit: string, stateCode: ?string, postcode: ?string }}
 */
export function parseAddress(address, { isPartial = false } = {}) {
  const unit = address.match(UNIT_PATTERN)?.join(' ') ?? '';
  const text = address
    .replace(UNIT_PATTERN, '')
    .replace(COUNTRY_PATTERN, '')
    .replace(/^[\s,]+/, '');
  const postcodeMatch = text.match(POSTCODE_PATTERN);
  const postcode = postcodeMatch && (postcodeMatch[1] ?? postcodeMatch[2]);
  const allTokens = tokenize(text.slice(0, postcodeMatch?.index));
  const { tokens, stateCode } = splitState(allTokens, { postcode, isPartial });
  return { ...splitHouseNumber(text, tokens), textWithoutUnit: text, unit, stateCode, postcode };
}
