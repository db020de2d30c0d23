import { stemmer } from 'stemmer';
import { DAY_SLOT, isStopWord, LOCATION_SLOT } from './words.js';

// Any business gets these questions, so a match does not show that one is meant for us.
const GENERIC_TOPICS = ['nearest_site', 'site_hours', 'cost', 'events', 'about'];

const DOMAIN_STEMS =
  'donate drop recycle dispose ewaste electronics refurbish volunteer collection site respruce'
    .split(' ')
    .map(stemmer);
// In these, "you" is a polite opening and says nothing about the subject.
const REQUEST_BIGRAMS = ['can_you', 'could_you', 'you_know', 'you_think'];

// Based on logistic regressions over model-labelled questions.
const INTERCEPT = 0.8;
const EVIDENCE_WEIGHTS = {
  logScore: 1.1,
  offTopicShare: -8.5,
  unknownWordShare: -3.5,
  hasUnknownSubject: -1.6,
  hasDomainWord: 1,
  hasListedItem: 1.7,
  hasLocation: 1.2,
  refersToOrganization: 2.3,
};

function refersToOrganization({ stems, bigrams }) {
  const isRequest = bigrams.some((bigram) => REQUEST_BIGRAMS.includes(bigram));
  return stems.includes('your') || (stems.includes('you') && !isRequest);
}

function listEvidence(analysis, { best, offTopicScore }, vocabulary) {
  const { stems, items } = analysis;
  const contentStems = stems.filter((stem) => !isStopWord(stem) && stem !== DAY_SLOT);
  const unknownStems = contentStems.filter((stem) => !vocabulary.has(stem));
  return {
    logScore: Math.log1p(best.score),
    offTopicShare: offTopicScore / (offTopicScore + best.score),
    unknownWordShare: unknownStems.length / (contentStems.length || 1),
    hasUnknownSubject: GENERIC_TOPICS.includes(best.id) && unknownStems.length > 0,
    hasDomainWord: stems.some((stem) => DOMAIN_STEMS.includes(stem)),
    hasListedItem: items.some(({ category }) => category),
    hasLocation: stems.includes(LOCATION_SLOT),
    refersToOrganization: refersToOrganization(analysis),
  };
}

/**
 * Decides whether a question is about the `best` topic, or only shares words with it. `vocabulary`
 * is the Set of stems in the in-scope FAQ entries.
 */
export function isInScope(analysis, ranking, vocabulary) {
  const evidence = Object.entries(listEvidence(analysis, ranking, vocabulary));
  return (
    evidence.reduce((sum, [name, value]) => sum + EVIDENCE_WEIGHTS[name] * value, INTERCEPT) > 0
  );
}
