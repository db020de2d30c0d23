import MiniSearch from 'minisearch';
import { stemmer } from 'stemmer';
import { isStopWord, splitWords } from './words.js';

const TERM_WEIGHTS = { keyword: 4, word: 1, bigram: 0.6, stopWord: 0.3 };
const BACKGROUND_WEIGHT = 0.7;
// A low `b` keeps a topic with many phrasings from scoring below one with few.
const BM25_PARAMETERS = { k: 1.6, b: 0.2, d: 0 };

function toKeywordTerm(key) {
  return `keyword:${key}`;
}

/** Returns the terms under which an FAQ entry is indexed. */
export function listEntryTerms({ question, phrasings, keywords }, analyzeText) {
  return [
    ...keywords.map((keyword) => toKeywordTerm(splitWords(keyword).map(stemmer).join('_'))),
    ...[question, ...phrasings]
      .map(analyzeText)
      .flatMap(({ stems, bigrams }) => [...stems, ...bigrams]),
  ];
}

function listWeightedTerms({ keywords, stems, bigrams }, scale) {
  return [
    ...keywords.map(({ key }) => [toKeywordTerm(key), TERM_WEIGHTS.keyword]),
    ...stems.map((stem) => [stem, isStopWord(stem) ? TERM_WEIGHTS.stopWord : TERM_WEIGHTS.word]),
    ...bigrams.map((bigram) => [bigram, TERM_WEIGHTS.bigram]),
  ].map(([term, weight]) => [term, weight * scale]);
}

/** Returns a Map from each search term of two analyzed texts to its weight. */
export function buildQuery(question, background) {
  return new Map([
    ...listWeightedTerms(background, BACKGROUND_WEIGHT),
    ...listWeightedTerms(question, 1),
  ]);
}

/** Returns a function that ranks `documents`, which are `{ id, terms }`, for a `buildQuery` result. */
export function createTermIndex(documents) {
  const index = new MiniSearch({
    fields: ['text'],
    tokenize: (text) => text.split(' '),
    processTerm: (term) => term,
  });
  index.addAll(documents.map(({ id, terms }) => ({ id, text: terms.join(' ') })));

  return function searchTerms(query) {
    const results = index.search([...query.keys()].join(' '), {
      bm25: BM25_PARAMETERS,
      boostTerm: (term) => query.get(term),
    });
    // MiniSearch multiplies a score by the number of matched terms, which rewards stop words.
    return results
      .map(({ id, score, queryTerms }) => ({ id, score: score / queryTerms.length, queryTerms }))
      .sort((first, second) => second.score - first.score);
  };
}
