import { isModifier, splitWords } from './words.js';

export function isInsideLongerMatch({ indexes }, otherMatches) {
  return otherMatches.some(
    (other) =>
      !other.hasGap &&
      other.indexes.length > indexes.length &&
      indexes.every((index) => other.indexes.includes(index)),
  );
}

/** Returns the index in `words` of each of `phraseWords`, or null if they do not follow `start`. */
function alignPhrase(phraseWords, words, start, maxGapCount) {
  const indexes = [start];
  for (const phraseWord of phraseWords.slice(1)) {
    const index = words.indexOf(phraseWord, indexes.at(-1) + 1);
    if (index === -1) return null;
    indexes.push(index);
  }
  const gapWords = words.filter(
    (_, index) => index > start && index < indexes.at(-1) && !indexes.includes(index),
  );
  return gapWords.length <= maxGapCount && gapWords.every(isModifier) ? indexes : null;
}

/**
 * Returns a function that finds `phrases`, which are `{ text, ...fields }`, in an array of words,
 * with up to `maxGapCount` modifiers between their words. Each match is
 * `{ key, indexes, hasGap, ...fields }`. A match inside a longer exact one is left out.
 */
export function createPhraseMatcher(phrases, normalizeWord, maxGapCount = 0) {
  const phrasesByFirstWord = new Map();
  for (const phrase of phrases) {
    const phraseWords = splitWords(phrase.text).map(normalizeWord);
    const siblings = phrasesByFirstWord.get(phraseWords[0]) ?? [];
    phrasesByFirstWord.set(phraseWords[0], [...siblings, { phrase, phraseWords }]);
  }

  return function findPhrases(words) {
    const normalizedWords = words.map(normalizeWord);
    const matches = normalizedWords.flatMap((word, start) =>
      (phrasesByFirstWord.get(word) ?? []).flatMap(({ phrase, phraseWords }) => {
        const indexes = alignPhrase(phraseWords, normalizedWords, start, maxGapCount);
        if (!indexes) return [];
        const hasGap = indexes.at(-1) - start >= indexes.length;
        return { ...phrase, key: phraseWords.join('_'), indexes, hasGap };
      }),
    );
    return matches.filter((match) => !isInsideLongerMatch(match, matches));
  };
}
