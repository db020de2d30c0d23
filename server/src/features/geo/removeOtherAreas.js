import { SERVICE_STATE } from '@respruce/rules';
import { NAMES_BY_STATE_CODE } from './states.js';

const STATE_CODES = Object.keys(NAMES_BY_STATE_CODE).filter((code) => code !== SERVICE_STATE.code);
// Washington is also a Maine town.
const STATE_NAMES = STATE_CODES.flatMap((code) => NAMES_BY_STATE_CODE[code]).filter(
  (name) => name !== 'washington',
);
const NEARBY_STATE_CODES = ['MA', 'NB', 'NH', 'NJ', 'NY', 'RI', 'VT'];
const AREA_NAMES = ['county', ...STATE_NAMES, ...NEARBY_STATE_CODES];

// A space in a name also matches a period, as in "N.H.".
const NAMED_AREA_PATTERN = new RegExp(
  `\\b(\\w+,? )?(${AREA_NAMES.join('|').replaceAll(' ', '[ .]')})\\b`,
  'gi',
);
// Other codes can be words, as in "Is Portland OK?", so they count only between punctuation marks.
const CODED_AREA_PATTERN = new RegExp(`\\b\\w+, ?(${STATE_CODES.join('|')})\\b(?! [A-Za-z])`, 'g');

/**
 * Removes each county or other state from `text`, with the word before it, so that "Lincoln County",
 * "New York" and "Portland, Oregon" are not read as Maine towns.
 */
export function removeOtherAreas(text) {
  return text.replace(NAMED_AREA_PATTERN, '').replace(CODED_AREA_PATTERN, '');
}
