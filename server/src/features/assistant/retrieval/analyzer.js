import { stemmer } from 'stemmer';
import { createPhraseMatcher, isInsideLongerMatch } from './phrases.js';
import { createSpellingCorrector, isEnglishWord } from './spelling.js';
import { ITEM_SLOT, SEPARATOR, splitWords, toSingular } from './words.js';

// "Brother" and "Nest" are brands, but "my brother" is not a printer.
function isAmbiguousBrand(keyword) {
  return /^[A-Z][a-z]+$/.test(keyword) && isEnglishWord(keyword.toLowerCase());
}

function listItemPhrases(entries, categories) {
  const categoryPhrases = categories.flatMap((category) => [
    ...category.name.split(' and ').map((text) => ({ text, category })),
    ...category.keywords.map((text) => ({ text, category, isAmbiguous: isAmbiguousBrand(text) })),
  ]);
  const unlistedPhrases = entries
    .filter(({ kind }) => kind === 'unlisted_item')
    .flatMap((entry) => entry.keywords.map((text) => ({ text, unlistedEntry: entry })));
  return [...categoryPhrases, ...unlistedPhrases];
}

/** Joins adjacent matches into one for the last, which is the head noun: a laptop charger is a charger. */
function mergeCompounds(matches) {
  const items = [];
  for (const match of matches) {
    const isAdjacent = items.length > 0 && match.start <= items.at(-1).end;
    items.push({ ...match, start: isAdjacent ? items.pop().start : match.start });
  }
  return items;
}

function replaceItems(words, items) {
  return words.flatMap((word, index) => {
    const item = items.find(({ start, end }) => index >= start && index < end);
    if (!item) return word;
    return index === item.start ? ITEM_SLOT : [];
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
  const findKeywords = createPhraseMatcher(keywordPhrases, stemmer);
  const correctWord = createSpellingCorrector(
    [
      ...[...itemPhrases, ...keywordPhrases].map(({ text }) => text),
      ...entries.flatMap(({ question, phrasings }) => [question, ...phrasings]),
    ].flatMap(splitWords),
  );

  return function analyzeText(text) {
    const words = splitWords(text).map(correctWord);
    // The phone in the keyword "phone number" is not an item.
    const literalKeywords = findKeywords(words);
    const matches = findItems(words).filter(
      (match) => !isInsideLongerMatch(match, literalKeywords),
    );
    const compounds = mergeCompounds(matches);
    const definiteItems = compounds.filter(({ isAmbiguous }) => !isAmbiguous);
    const items = definiteItems.length > 0 ? definiteItems : compounds;

    const generalizedWords = replaceItems(words, items);
    const stems = generalizedWords.map(stemmer);
    return {
      items,
      keywords: findKeywords(generalizedWords),
      stems: stems.filter((stem) => stem !== SEPARATOR),
      bigrams: listBigrams(stems),
    };
  };
}
