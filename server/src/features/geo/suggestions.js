import { SERVICE_STATE } from '@respruce/rules';
import { getBaseKey, getKeyPrefixes, getNameKey, isStreetType } from './nameKeys.js';
import { followsStreet, joinTokens, listSuffixes, parseAddress } from './parseAddress.js';
import {
  listLocalitiesByPrefix,
  listSimilarStreets,
  listStreets,
  listStreetsWithNumber,
} from './suggestionQueries.js';

const MAX_SUGGESTION_COUNT = 5;
const MIN_STREET_PREFIX_LENGTH = 2;
const MIN_UNMARKED_TOWN_PREFIX_LENGTH = 4;
const MIN_FUZZY_KEY_LENGTH = 5;
// An unfinished ZIP code after the state ("ME 041") or state after the town (", Portland, Mai").
const UNFINISHED_ENDING_PATTERN =
  /(?<=\b(?:me|maine)[\s,]+)0\d{0,3}$|(?<=,[a-z ]{4,},\s*)m(?:ain?)?$/i;

const getTokenPrefixes = (tokens) => getKeyPrefixes(tokens.map(({ word }) => word));

function buildSuggestion(streetParts, { city, postcode }, precision) {
  const streetLine = streetParts.filter(Boolean).join(' ');
  const localityLine = `${city}, ${SERVICE_STATE.code} ${postcode}`.trim();
  return { address: `${streetLine}, ${localityLine}`, streetLine, localityLine, precision };
}

/** Lists each way to read the typed words as the start of a street and the start of a town. */
function listReadings({ tokens, postcode }) {
  const streetOnlyReadings = getTokenPrefixes(tokens).map((streetPrefix) => ({
    streetPrefix,
    townPrefix: postcode ?? '',
  }));
  const townReadings = listSuffixes(tokens.slice(1)).flatMap((townTokens) =>
    getTokenPrefixes(townTokens).map((townPrefix) => ({
      streetPrefix: getNameKey(joinTokens(tokens.slice(0, -townTokens.length))),
      townPrefix,
    })),
  );
  return [...streetOnlyReadings, ...townReadings];
}

function buildStreetSuggestions({ textBeforeStreet, unit }, streets, precision) {
  return streets.map((street) =>
    buildSuggestion([textBeforeStreet, street.name, unit], street, precision),
  );
}

/** Suggests the streets that have the typed house number, then others that match by name. */
async function suggestStreets(context, parsedAddress) {
  const { houseNumber } = parsedAddress;
  const search = {
    readings: listReadings(parsedAddress),
    houseNumber,
    limit: MAX_SUGGESTION_COUNT,
  };
  const exactStreets = houseNumber ? await listStreetsWithNumber(context, search) : [];
  const otherStreets =
    exactStreets.length < MAX_SUGGESTION_COUNT ? await listStreets(context, search) : [];
  const isListed = (street) =>
    exactStreets.some(({ name, city }) => name === street.name && city === street.city);
  return [
    ...buildStreetSuggestions(parsedAddress, exactStreets, 'address'),
    ...buildStreetSuggestions(
      parsedAddress,
      otherStreets.filter((street) => !isListed(street)),
      'street',
    ),
  ].slice(0, MAX_SUGGESTION_COUNT);
}

// Without this check, "120 Main St" would be completed as "120 Main, Standish".
function canStartTown(tokens, townTokens) {
  if (followsStreet(tokens, tokens.length - townTokens.length)) return true;
  const townText = joinTokens(townTokens);
  return townText.length >= MIN_UNMARKED_TOWN_PREFIX_LENGTH && !isStreetType(townText);
}

async function suggestTowns(context, { textWithoutUnit, tokens, unit, postcode }) {
  const completions = listSuffixes(tokens.slice(1))
    .filter((townTokens) => canStartTown(tokens, townTokens))
    .map((townTokens) => ({
      lastStreetToken: tokens.at(-townTokens.length - 1),
      prefixes: getTokenPrefixes(townTokens),
    }));
  if (postcode) completions.push({ lastStreetToken: tokens.at(-1), prefixes: [postcode] });

  for (const { lastStreetToken, prefixes } of completions) {
    const localities = await listLocalitiesByPrefix(context, {
      prefixes,
      limit: MAX_SUGGESTION_COUNT,
    });
    const typedLocality = localities.find((locality) => locality.postcode === postcode);
    const typedStreet = textWithoutUnit.slice(0, lastStreetToken.endOffset);
    const suggestions = (typedLocality ? [typedLocality] : localities).map((locality) =>
      buildSuggestion([typedStreet, unit], locality, 'locality'),
    );
    if (suggestions.length > 0) return suggestions;
  }
  return [];
}

async function suggestSimilarAddresses(context, parsedAddress) {
  const { houseNumber, tokens } = parsedAddress;
  const baseKey = getBaseKey(getNameKey(joinTokens(tokens)));
  if (!houseNumber || baseKey.length < MIN_FUZZY_KEY_LENGTH) return [];
  const search = { baseKey, houseNumber, limit: MAX_SUGGESTION_COUNT };
  return buildStreetSuggestions(
    parsedAddress,
    await listSimilarStreets(context, search),
    'address',
  );
}

const STRATEGIES = [suggestStreets, suggestTowns, suggestSimilarAddresses];

/** Completes a partly typed address, using the first strategy that has a result. */
export async function suggestAddresses(context, query) {
  const parsedAddress = parseAddress(query.replace(UNFINISHED_ENDING_PATTERN, ''), {
    isPartial: true,
  });
  const { tokens, stateCode } = parsedAddress;
  if (stateCode && stateCode !== SERVICE_STATE.code) return [];
  if (joinTokens(tokens).length < MIN_STREET_PREFIX_LENGTH) return [];

  for (const suggest of STRATEGIES) {
    const suggestions = await suggest(context, parsedAddress);
    const suggestionsByAddress = new Map(suggestions.map((entry) => [entry.address, entry]));
    if (suggestionsByAddress.size > 0) return [...suggestionsByAddress.values()];
  }
  return [];
}
