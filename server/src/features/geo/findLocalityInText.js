import { getNameKey, splitWords } from './nameKeys.js';
import { listLocalities } from './queries.js';

const MAX_TOWN_WORD_COUNT = 4;
const LOCATION_PREPOSITIONS = new Set([
  'in',
  'near',
  'around',
  'from',
  'to',
  'at',
  'by',
  'outside',
]);
const LOCATION_SUFFIXES = new Set(['maine', 'area']);

// Towns that are also everyday words, brands or names count only where the sentence marks a place.
const AMBIGUOUS_TOWN_KEYS = new Set(
  `alexander bath brooks china crystal denmark freedom friendship gray highland hope industry jay
  lee liberty mexico moody moose norway orient paris peru poland prospect rome strong sunset sweden
  temple union unity wade wales washington weld wells`.split(/\s+/),
);

function isMarkedAsLocation(words, startIndex, endIndex) {
  return (
    endIndex - startIndex === words.length ||
    LOCATION_PREPOSITIONS.has(words[startIndex - 1]) ||
    LOCATION_SUFFIXES.has(words[endIndex])
  );
}

/** Lists the keys of the runs of words that could name a town, longest first. */
function listCandidateKeys(words) {
  const nameKeys = [];
  for (let wordCount = MAX_TOWN_WORD_COUNT; wordCount > 0; wordCount -= 1) {
    for (let startIndex = 0; startIndex + wordCount <= words.length; startIndex += 1) {
      const endIndex = startIndex + wordCount;
      const nameKey = getNameKey(words.slice(startIndex, endIndex).join(' '));
      if (!AMBIGUOUS_TOWN_KEYS.has(nameKey) || isMarkedAsLocation(words, startIndex, endIndex)) {
        nameKeys.push(nameKey);
      }
    }
  }
  return nameKeys;
}

/** Resolves to `{ name, lat, lng }` for a ZIP code or town that free text names, or to null. */
export async function findLocalityInText(context, text) {
  const words = splitWords(text);
  const postcodes = words.filter((word) => /^\d{5}$/.test(word));
  const nameKeys = listCandidateKeys(words);
  const localities = await listLocalities(context, { nameKeys, postcodes });
  const [locality] = [
    ...localities.filter(({ postcode }) => postcodes.includes(postcode)),
    ...nameKeys.flatMap((key) => localities.filter(({ nameKey }) => nameKey === key)),
  ];
  return locality ? { name: locality.name, lat: locality.lat, lng: locality.lng } : null;
}
