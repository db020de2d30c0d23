import { stemmer } from 'stemmer';
import { createAnalyzer } from './analyzer.js';
import { hasDomainWord, isAboutTopic } from './scope.js';
import { splitQuestion } from './splitQuestion.js';
import { buildQuery, createTermIndex, listEntryTerms } from './termIndex.js';
import { isQuestionWord, isStopWord, ITEM_SLOT } from './words.js';

const MAX_ENTRY_COUNT = 3;

function getTopicWeight(topic, analysis) {
  // "Do you take" and "can I bring" also open questions on every other topic.
  if (topic === 'accepted_item') return 0.7;
  if (topic === 'out_of_scope') return hasDomainWord(analysis) ? 0.3 : 1;
  return 1;
}

/** A listed item with no other subject is taken as an offer, unless the question is a how-to. */
function isItemOffer({ items, stems }) {
  const hasListedItem = items.some(({ category, isAmbiguous }) => category && !isAmbiguous);
  return hasListedItem && !stems.some(isQuestionWord);
}

function findSafetyEntry({ keywords, items }) {
  const entries = keywords.map(({ entry }) => entry);
  const emergencyEntry = entries.find(({ kind }) => kind === 'emergency');
  return emergencyEntry ?? entries.find(({ kind }) => kind === 'safety' && items.length > 0);
}

/**
 * Indexes the FAQ and the accepted categories. The returned function takes a question and returns
 * the entries that answer it, best first, and the items that it names.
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
    documents
      .filter(({ entry }) => entry.topic !== 'out_of_scope')
      .flatMap(({ entry }) => [entry.question, ...entry.phrasings, ...entry.keywords])
      .flatMap((text) => analyzeText(text).stems),
  );

  /** Detects "Is a kiln okay?" by reading each run of unknown words as an item. */
  function isUnknownItemOffer({ words }) {
    const isItem = (word) =>
      word === ITEM_SLOT || !(isStopWord(stemmer(word)) || vocabulary.has(stemmer(word)));
    const text = words
      .map((word) => (isItem(word) ? ITEM_SLOT : word))
      .filter((word, index, all) => word !== ITEM_SLOT || all[index - 1] !== ITEM_SLOT)
      .join(' ');
    return analyzeText(text).keywords.some(
      ({ key, entry }) =>
        entry.topic === 'accepted_item' && entry.kind === 'answer' && key.includes(ITEM_SLOT),
    );
  }

  function findTopic(query, analysis) {
    const getScore = ({ id, score }) => score * getTopicWeight(id, analysis);
    const [result] = searchTopics(query).sort(
      (first, second) => getScore(second) - getScore(first),
    );
    if (result && isAboutTopic(analysis, result, vocabulary)) return result.id;
    return isItemOffer(analysis) || isUnknownItemOffer(analysis) ? 'accepted_item' : null;
  }

  // The topic is chosen first, so that a word shared by its entries counts for it, not against it.
  function findEntry({ text, background }) {
    const query = buildQuery(analyzeText(text), analyzeText(background));
    const topic = findTopic(query, analyzeText(`${background} ${text}`));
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
