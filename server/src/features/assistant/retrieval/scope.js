import { stemmer } from 'stemmer';
import { DAY_SLOT, isStopWord, LOCATION_SLOT } from './words.js';

// Any business gets these questions, so their keywords do not show that one is meant for us.
const GENERIC_TOPICS = ['nearest_site', 'site_hours', 'cost', 'events', 'about'];

const DOMAIN_STEMS = [
  'donate',
  'drop',
  'recycle',
  'dispose',
  'rid',
  'ewaste',
  'electronics',
  'refurbish',
  'volunteer',
  'collection',
  'site',
  'respruce',
].map(stemmer);
const SECOND_PERSON_STEMS = ['you', 'your'];

const MIN_COVERAGE_WITH_EVIDENCE = 0.25;
const MIN_COVERAGE = 0.6;

/** Returns the share of the content words that the topic's phrasings and keywords contain. */
function getCoverage(stems, topicKeywords, matchedTerms) {
  const knownStems = [...matchedTerms, ...topicKeywords.flatMap(({ key }) => key.split('_'))];
  const contentStems = stems.filter((stem) => !isStopWord(stem));
  const subjectStems = contentStems.filter((stem) => stem !== LOCATION_SLOT && stem !== DAY_SLOT);
  if (subjectStems.length === 0)
    return stems.every((stem) => knownStems.includes(stem)) || contentStems.length > 0 ? 1 : 0;
  return subjectStems.filter((stem) => knownStems.includes(stem)).length / subjectStems.length;
}

/** Decides whether a question is about the topic that ranked first, or only shares words with it. */
export function isAboutTopic({ stems, keywords, items }, { id: topic, queryTerms }) {
  const topicKeywords = keywords.filter(
    ({ entry }) => entry.topic === topic && entry.kind === 'answer',
  );
  const hasKeyword = topicKeywords.length > 0;
  const hasDomainWord = stems.some((stem) => DOMAIN_STEMS.includes(stem));
  const hasListedItem = items.some(({ category }) => category);
  const isAddressedToUs = stems.some((stem) => SECOND_PERSON_STEMS.includes(stem));

  if (hasKeyword && (hasDomainWord || hasListedItem || isAddressedToUs)) return true;
  const hasEvidence =
    hasDomainWord ||
    (hasListedItem && isAddressedToUs) ||
    (hasKeyword && !GENERIC_TOPICS.includes(topic));
  const coverage = getCoverage(stems, topicKeywords, queryTerms);
  return coverage >= (hasEvidence ? MIN_COVERAGE_WITH_EVIDENCE : MIN_COVERAGE);
}
