import MiniSearch from 'minisearch';
import { stemmer } from 'stemmer';
import { isQuestionWord, isStopWord, splitWords } from './words.js';

const TERM_WEIGHTS = { keyword: 3, word: 1, questionWord: 0.5, bigram: 0.45, stopWord: 0.1 };
// With a high `k`, a word in many of a topic's phrasings outweighs one that appears once.
const BM25_PARAMETERS = { k: 2, b: 0.5, d: 0 };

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

function getWordWeight(stem) {
  if (isQuestionWord(stem)) return TERM_WEIGHTS.questionWord;
  return isStopWord(stem) ? TERM_WEIGHTS.stopWord : TERM_WEIGHTS.word;
}

/** Returns a Map from each search term of an analyzed text to its weight. */
export function buildQuery({ keywords, stems, bigrams }) {
  return new Map([
    ...keywords.map(({ key }) => [toKeywordTerm(key), TERM_WEIGHTS.keyword]),
    ...stems.map((stem) => [stem, getWordWeight(stem)]),
    ...bigrams.map((bigram) => [bigram, TERM_WEIGHTS.bigram]),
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
      .map(({ id, score, queryTerms }) => ({ id, score: score / queryTerms.length }))
      .sort((first, second) => second.score - first.score);
  };
}
