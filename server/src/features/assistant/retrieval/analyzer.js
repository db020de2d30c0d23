import { stemmer } from 'stemmer';
import { createPhraseMatcher, isInsideLongerMatch } from './phrases.js';
import { createSpellingCorrector, isCommonWord } from './spelling.js';
import { isModifier, ITEM_SLOT, SEPARATOR, splitWords, toSingular } from './words.js';

// Lets "need twenty working laptops" match the keyword "need {item}".
const MAX_KEYWORD_GAP_COUNT = 2;
const ABSENCE_WORDS = ['no', 'without', 'missing'];
const ATTRIBUTE_WORDS = ['powered', 'operated', 'controlled', 'shaped', 'sized'];

/** Returns whether a brand is used as an everyday word, as in "my brother". */
function isEverydayWord({ text }, question) {
  return isCommonWord(text.toLowerCase()) && !question.includes(text);
}

/** Returns whether a brand describes a later item, as in "Dell 24-inch monitor". */
function describesLaterItem({ indexes }, matches, words) {
  const end = indexes.at(-1) + 1;
  return matches.some(
    ({ indexes: [start] }) =>
      start >= end && words.slice(end, start).map(stemmer).every(isModifier),
  );
}

function dropIncidentalBrands(matches, words, question) {
  const isIncidental = (match) =>
    isEverydayWord(match, question) || describesLaterItem(match, matches, words);
  return matches.filter((match) => !(match.isBrand && isIncidental(match)));
}

function listItemPhrases(entries, categories) {
  const categoryPhrases = categories.flatMap((category) => [
    ...category.name.split(' and ').map((text) => ({ text, category })),
    ...category.keywords.map((text) => ({ text, category, isBrand: /^[A-Z][a-z]+$/.test(text) })),
  ]);
  const unlistedPhrases = entries
    .filter(({ kind }) => kind === 'unlisted_item')
    .flatMap((entry) => entry.keywords.map((text) => ({ text, unlistedEntry: entry })));
  return [...categoryPhrases, ...unlistedPhrases];
}

/** Keeps the last of adjacent items, which is the head noun: a laptop charger is a charger. */
function listHeadItems(matches) {
  return matches.filter(
    ({ indexes }) => !matches.some((other) => other.indexes.includes(indexes.at(-1) + 1)),
  );
}

/** Drops the bulb from "a projector with no bulb". */
function dropAbsentItems(items, words) {
  const presentItems = items.filter(
    ({ indexes }) => !ABSENCE_WORDS.includes(words[indexes[0] - 1]),
  );
  return presentItems.length > 0 ? presentItems : items;
}

/** Drops the battery from "a battery-powered mower". */
function dropAttributes(matches, words) {
  return matches.filter(({ indexes }) => !ATTRIBUTE_WORDS.includes(words[indexes.at(-1) + 1]));
}

/** Replaces each run of item words with one ITEM_SLOT. */
function replaceItems(words, matches) {
  const itemIndexes = new Set(matches.flatMap(({ indexes }) => indexes));
  return words.flatMap((word, index) => {
    if (!itemIndexes.has(index)) return word;
    return itemIndexes.has(index - 1) ? [] : ITEM_SLOT;
  });
}

function listBigrams(stems) {
  return stems
    .slice(1)
    .map((stem, index) => [stems[index], stem])
    .filter((pair) => !pair.includes(SEPARATOR))
    .map((pair) => pair.join('_'));
}

/** Returns a function that finds the items, FAQ keywords and search terms in a text. */
export function createAnalyzer(entries, categories) {
  const itemPhrases = listItemPhrases(entries, categories);
  const keywordPhrases = entries
    .filter(({ kind }) => kind !== 'unlisted_item')
    .flatMap((entry) => entry.keywords.map((text) => ({ text, entry })));
  const findItems = createPhraseMatcher(itemPhrases, toSingular);
  const findKeywords = createPhraseMatcher(keywordPhrases, stemmer, MAX_KEYWORD_GAP_COUNT);
  const correctWord = createSpellingCorrector(
    entries.flatMap(({ question, phrasings }) => [question, ...phrasings]).flatMap(splitWords),
    new Set([...itemPhrases, ...keywordPhrases].flatMap(({ text }) => splitWords(text))),
  );

  return function analyzeText(text) {
    const words = splitWords(text).map(correctWord);
    // The phone in the keyword "phone number" is not an item.
    const literalKeywords = findKeywords(words);
    const matches = dropAttributes(findItems(words), words).filter(
      (match) => !isInsideLongerMatch(match, literalKeywords),
    );
    const items = dropAbsentItems(listHeadItems(dropIncidentalBrands(matches, words, text)), words);

    const generalizedWords = replaceItems(words, matches);
    const stems = generalizedWords.map(stemmer);
    return {
      words: generalizedWords,
      items,
      keywords: findKeywords(generalizedWords),
      stems: stems.filter((stem) => stem !== SEPARATOR),
      bigrams: listBigrams(stems),
    };
  };
}
