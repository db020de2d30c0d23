import { getDistanceMeters, SERVICE_STATE } from '@respruce/rules';
import { Problem } from '../../http/problems.js';
import { getBaseKey, getNameKey } from './nameKeys.js';
import { isMainePostcode, joinTokens, listSuffixes, parseAddress } from './parseAddress.js';
import { ADDRESS_NOT_FOUND, OUTSIDE_STATE } from './problems.js';
import { findNearestPoint, listLocalities } from './queries.js';

// A ZIP code farther than this from the typed town is treated as a typing error.
const MAX_POSTCODE_DISTANCE_METERS = 25_000;

/** Returns the localities of the longest town name that ends `tokens`, and that of `postcode`. */
async function matchLocalities(context, { tokens, postcode }) {
  const suffixes = listSuffixes(tokens);
  const nameKeys = suffixes.map((suffix) => getNameKey(joinTokens(suffix)));
  const localities = await listLocalities(context, { nameKeys, postcodes: [postcode] });
  const suffixIndex = nameKeys.findIndex((key) => localities.some((row) => row.nameKey === key));
  const townLocalities = localities.filter(({ nameKey }) => nameKey === nameKeys[suffixIndex]);
  const hasPostcode = (locality) => locality.postcode === postcode;
  return {
    town: townLocalities.find(hasPostcode) ?? townLocalities[0],
    postcodeArea: localities.find(hasPostcode),
    streetTokens: tokens.slice(0, tokens.length - (suffixes[suffixIndex]?.length ?? 0)),
  };
}

// Some Maine homes have a New Hampshire ZIP code, so a typed "ME" or a known pair outweighs it.
function assertPostcodeInState({ stateCode, postcode }, town) {
  if (!postcode || isMainePostcode(postcode) || stateCode || town?.postcode === postcode) return;
  throw new Problem(
    OUTSIDE_STATE,
    `address names no state, and its postcode ${postcode} is not in ${SERVICE_STATE.name}`,
  );
}

/** Returns the key of the whole street first, then those that drop one final word at a time. */
function listStreetKeys(streetTokens) {
  const commaIndex = streetTokens.findIndex(({ followsComma }, index) => index > 0 && followsComma);
  const wordCount = commaIndex === -1 ? streetTokens.length : commaIndex;
  return Array.from({ length: wordCount }, (_, droppedCount) =>
    getNameKey(joinTokens(streetTokens.slice(0, wordCount - droppedCount))),
  );
}

/**
 * Geocodes an address in the service state, or throws outside_state or address_not_found. The
 * precision is 'address' only for the typed house number on the typed street and in the typed town
 * or ZIP code.
 *
 * @returns {Promise<{ address: string, lat: number, lng: number, precision: 'address' | 'street' | 'locality' }>}
 */
export async function checkAddress(context, typedAddress) {
  const address = typedAddress.trim();
  const parsedAddress = parseAddress(address);
  const { houseNumber, stateCode } = parsedAddress;
  if (stateCode && stateCode !== SERVICE_STATE.code) {
    throw new Problem(OUTSIDE_STATE, `state must be ${SERVICE_STATE.code}; received ${stateCode}`);
  }

  const { town, postcodeArea, streetTokens } = await matchLocalities(context, parsedAddress);
  assertPostcodeInState(parsedAddress, town);
  const locality = town ?? postcodeArea;
  if (!locality) {
    throw new Problem(
      ADDRESS_NOT_FOUND,
      `address must end with a town or ZIP code of ${SERVICE_STATE.name}`,
    );
  }

  const streetKeys = listStreetKeys(streetTokens);
  const isPostcodeNearby =
    postcodeArea && getDistanceMeters(postcodeArea, locality) <= MAX_POSTCODE_DISTANCE_METERS;
  const point =
    streetKeys.length > 0 &&
    (await findNearestPoint(context, {
      houseNumber,
      streetKeys,
      baseKey: getBaseKey(streetKeys[0]),
      townKey: locality.nameKey,
      postcode: isPostcodeNearby ? postcodeArea.postcode : null,
    }));
  if (!point) return { address, lat: locality.lat, lng: locality.lng, precision: 'locality' };

  const isExact =
    point.isInTypedArea && point.houseNumber === houseNumber && point.streetKey === streetKeys[0];
  return { address, lat: point.lat, lng: point.lng, precision: isExact ? 'address' : 'street' };
}
