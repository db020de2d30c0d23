import { stemmer } from 'stemmer';
import { DAY_SLOT, isStopWord, ITEM_SLOT, LOCATION_SLOT } from './words.js';

const SLOTS = [ITEM_SLOT, LOCATION_SLOT, DAY_SLOT];

// Any business gets these questions, so their keywords do not show that one is meant for us.
const GENERIC_TOPICS = ['nearest_site', 'site_hours', 'cost', 'events', 'about'];

const DOMAIN_STEMS =
  'donate drop recycle dispose rid ewaste electronics refurbish volunteer collection site respruce'
    .split(' ')
    .map(stemmer);
// In these, "you" is a polite opening and says nothing about the subject.
const REQUEST_BIGRAMS = ['can_you', 'could_you', 'you_know', 'you_think'];

// The share of a question's content words that the FAQ must contain, by the evidence for its topic.
const MIN_KEYWORD_COVERAGE = { specificTopic: 0.4, genericTopic: 0.7 };
const MIN_PHRASING_COVERAGE = { withContext: 0.3, withoutContext: 0.6 };

function getCoverage(stems, isKnown) {
  const contentStems = stems.filter((stem) => !isStopWord(stem) && !SLOTS.includes(stem));
  const countedStems = contentStems.length > 0 ? contentStems : stems;
  return countedStems.filter(isKnown).length / countedStems.length;
}

function refersToOrganization({ stems, bigrams }) {
  const isRequest = bigrams.some((bigram) => REQUEST_BIGRAMS.includes(bigram));
  return stems.includes('your') || (stems.includes('you') && !isRequest);
}

export function hasDomainWord({ stems }) {
  return stems.some((stem) => DOMAIN_STEMS.includes(stem));
}

/**
 * Decides whether a question is about the topic of a search result, or only shares words with it.
 * `vocabulary` is the Set of stems in the in-scope FAQ entries.
 */
export function isAboutTopic(analysis, { id: topic, queryTerms }, vocabulary) {
  const { stems, keywords, items } = analysis;
  const hasContext = hasDomainWord(analysis) || refersToOrganization(analysis);

  if (keywords.some(({ entry }) => entry.topic === topic && entry.kind === 'answer')) {
    const hasListedItem = items.some(({ category }) => category);
    if (topic === 'out_of_scope' || hasListedItem || hasContext) return true;
    const coverage = getCoverage(stems, (stem) => vocabulary.has(stem));
    return (
      coverage >=
      MIN_KEYWORD_COVERAGE[GENERIC_TOPICS.includes(topic) ? 'genericTopic' : 'specificTopic']
    );
  }
  // An item among stop words, as in "printers, yes or no?", points to no other topic.
  if (items.length > 0 && stems.every((stem) => isStopWord(stem) || stem === ITEM_SLOT))
    return topic === 'accepted_item';
  const topicCoverage = getCoverage(stems, (stem) => queryTerms.includes(stem));
  return topicCoverage >= MIN_PHRASING_COVERAGE[hasContext ? 'withContext' : 'withoutContext'];
}
