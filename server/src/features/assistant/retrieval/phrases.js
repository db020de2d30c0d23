import { splitWords } from './words.js';

export function isInsideLongerMatch(match, otherMatches) {
  return otherMatches.some(
    ({ start, end }) =>
      start <= match.start && end >= match.end && end - start > match.end - match.start,
  );
}

/**
 * Returns a function that finds `phrases`, which are `{ text, ...fields }`, in an array of words.
 * Each match is `{ key, start, end, ...fields }`; one inside a longer match is left out. Of two
 * phrases with the same words, the first wins.
 */
export function createPhraseMatcher(phrases, normalizeWord) {
  const phrasesByKey = new Map();
  let maxWordCount = 0;
  for (const phrase of phrases) {
    const words = splitWords(phrase.text).map(normalizeWord);
    const key = words.join('_');
    if (!phrasesByKey.has(key)) phrasesByKey.set(key, phrase);
    maxWordCount = Math.max(maxWordCount, words.length);
  }

  return function findPhrases(words) {
    const normalizedWords = words.map(normalizeWord);
    const matches = [];
    for (let start = 0; start < words.length; start += 1) {
      for (let end = start + 1; end <= Math.min(words.length, start + maxWordCount); end += 1) {
        const key = normalizedWords.slice(start, end).join('_');
        if (phrasesByKey.has(key)) matches.push({ ...phrasesByKey.get(key), key, start, end });
      }
    }
    return matches.filter((match) => !isInsideLongerMatch(match, matches));
  };
}
