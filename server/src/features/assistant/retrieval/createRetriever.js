import { createAnalyzer } from './analyzer.js';
import { isAboutTopic } from './scope.js';
import { splitQuestion } from './splitQuestion.js';
import { buildQuery, createTermIndex, listEntryTerms } from './termIndex.js';

const MAX_ENTRY_COUNT = 3;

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

  // The topic is chosen first, so that a word shared by its entries counts for it, not against it.
  function findEntry({ text, background }) {
    const query = buildQuery(analyzeText(text), analyzeText(background));
    const [topicResult] = searchTopics(query);
    if (!topicResult || !isAboutTopic(analyzeText(`${background} ${text}`), topicResult)) return [];
    return searchEntries(query)
      .map(({ id }) => documents[id].entry)
      .find(({ topic }) => topic === topicResult.id);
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
