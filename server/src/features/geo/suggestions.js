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
// An unfinished ZIP code after the state, as in "ME 041".
const PARTIAL_POSTCODE_PATTERN = /(?<=\b(?:me|maine)[\s,]+)0\d{0,3}$/i;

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

async function suggestExactAddresses(context, parsedAddress) {
  const { houseNumber } = parsedAddress;
  if (!houseNumber) return [];
  const search = {
    readings: listReadings(parsedAddress),
    houseNumber,
    limit: MAX_SUGGESTION_COUNT,
  };
  const streets = await listStreetsWithNumber(context, search);
  return buildStreetSuggestions(parsedAddress, streets, 'address');
}

async function suggestStreets(context, parsedAddress) {
  const search = { readings: listReadings(parsedAddress), limit: MAX_SUGGESTION_COUNT };
  return buildStreetSuggestions(parsedAddress, await listStreets(context, search), 'street');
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

const STRATEGIES = [suggestExactAddresses, suggestStreets, suggestTowns, suggestSimilarAddresses];

/** Completes a partly typed address, using the first strategy that has a result. */
export async function suggestAddresses(context, query) {
  const parsedAddress = parseAddress(query.replace(PARTIAL_POSTCODE_PATTERN, ''), {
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
