import { stemmer } from 'stemmer';
import { createAnalyzer } from './analyzer.js';
import { isInScope } from './scope.js';
import { splitQuestion } from './splitQuestion.js';
import { buildQuery, createTermIndex, listEntryTerms } from './termIndex.js';
import { isStopWord, ITEM_SLOT } from './words.js';

const MAX_ENTRY_COUNT = 3;
// "Do you take" and "can I bring" also open questions on other topics, so they count for less;
// but a question that names an item and little else asks whether we accept it.
const ITEM_TOPIC_WEIGHT = 0.7;
const NAMED_ITEM_BONUS = 2.5;

function findSafetyEntry({ keywords, items }) {
  const entries = keywords
    .map(({ entry }) => entry)
    .filter(({ kind }) => kind === 'emergency' || (kind === 'safety' && items.length > 0));
  // Of a swollen battery that is smoking, the fire matters and the donation does not.
  return entries.find(({ topic }) => topic === 'out_of_scope') ?? entries[0];
}

function rankTopics(results, { items }) {
  const adjustItemScore = (score) =>
    score * ITEM_TOPIC_WEIGHT + (items.length > 0 ? NAMED_ITEM_BONUS : 0);
  const [best] = results
    .filter(({ id }) => id !== 'out_of_scope')
    .map(({ id, score }) => ({
      id,
      score: id === 'accepted_item' ? adjustItemScore(score) : score,
    }))
    .sort((first, second) => second.score - first.score);
  return { best, offTopicScore: results.find(({ id }) => id === 'out_of_scope')?.score ?? 0 };
}

/**
 * Indexes the FAQ and the accepted categories. The returned function takes a question and returns
 * the entries that answer its parts, in order, and the items that it names.
 */
export function createRetriever(entries, categories) {
  const analyzeText = createAnalyzer(entries, categories);
  const documents = entries
    .filter(({ kind }) => kind === 'answer')
    .map((entry, index) => ({ id: index, entry, terms: listEntryTerms(entry, analyzeText) }));
  const topics = [...new Set(documents.map(({ entry }) => entry.topic))];
  const searchEntries = createTermIndex(documents);
  const searchTopics = createTermIndex(
    topics.map((topic) => ({
      id: topic,
      terms: documents.filter(({ entry }) => entry.topic === topic).flatMap(({ terms }) => terms),
    })),
  );
  const vocabulary = new Set(
    entries
      .filter(({ topic }) => topic !== 'out_of_scope')
      .flatMap(({ question, phrasings, keywords }) => [question, ...phrasings, ...keywords])
      .flatMap((text) => analyzeText(text).stems),
  );

  /** Detects "Is a kiln okay?" by reading each unknown word as an item. */
  function isUnknownItemOffer({ words }) {
    const isKnown = (stem) => isStopWord(stem) || vocabulary.has(stem);
    const text = words.map((word) => (isKnown(stemmer(word)) ? word : ITEM_SLOT)).join(' ');
    return analyzeText(text).keywords.some(
      ({ key, entry }) =>
        entry.topic === 'accepted_item' && entry.kind === 'answer' && key.includes(ITEM_SLOT),
    );
  }

  function findTopic(query, analysis) {
    const ranking = rankTopics(searchTopics(query), analysis);
    if (ranking.best && isInScope(analysis, ranking, vocabulary)) return ranking.best.id;
    if (ranking.offTopicScore > (ranking.best?.score ?? 0)) return 'out_of_scope';
    return isUnknownItemOffer(analysis) ? 'accepted_item' : null;
  }

  // The topic is chosen first, so that a word shared by its entries counts for it, not against it.
  function findEntry(text) {
    const analysis = analyzeText(text);
    const query = buildQuery(analysis);
    const topic = findTopic(query, analysis);
    const rankedEntries = searchEntries(query).map(({ id }) => documents[id].entry);
    return rankedEntries.find((entry) => entry.topic === topic) ?? [];
  }

  return function retrieveEntries(question) {
    const analysis = analyzeText(question);
    const safetyEntry = findSafetyEntry(analysis);
    if (safetyEntry) return { entries: [safetyEntry], items: [] };

    const foundEntries = [...new Set(splitQuestion(question).flatMap(findEntry))];
    const inScopeEntries = foundEntries.filter(({ topic }) => topic !== 'out_of_scope');
    return {
      entries:
        inScopeEntries.length > 0
          ? inScopeEntries.slice(0, MAX_ENTRY_COUNT)
          : foundEntries.slice(0, 1),
      items: analysis.items,
    };
  };
}
