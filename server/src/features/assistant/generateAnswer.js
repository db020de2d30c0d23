import { listAcceptedCategories } from '../accepted-categories/queries.js';
import { listUpcomingEvents } from '../events/queries.js';
import { listActiveLocations } from '../locations/queries.js';
import { getOrganization } from '../organization/queries.js';
import { rewordAnswer } from './chatCompletions.js';
import { fillAnswer } from './facts/fillAnswer.js';
import { listFaqEntries } from './queries.js';
import { correctNames } from './retrieval/correctNames.js';
import { createRetriever } from './retrieval/createRetriever.js';
import { findDates } from './retrieval/findDates.js';
import { findNamedLocation } from './retrieval/findNamedLocation.js';

const ITEM_SECTION = { topic: 'accepted_item', answer: '{items}' };
const SITE_SECTION = { topic: 'nearest_site', answer: '{site}' };
const NO_MATCH_SECTION = {
  topic: 'out_of_scope',
  answer:
    "I don't have an answer for that. I can help with what we accept, drop-off sites and hours, data wiping, receipts, pickups, events, volunteering and equipment requests. {contact}",
};

// An answer on these topics implies that we take the item, so it first says whether we do.
const ITEM_DEPENDENT_TOPICS = ['accepted_item', 'nearest_site', 'site_hours'];
const UNLISTED_ITEM_DEPENDENT_TOPICS = [...ITEM_DEPENDENT_TOPICS, 'cost', 'pickup', 'events'];

let cachedRetriever = {};

/** Rebuilds the index only when its rows differ, so every instance sees a staff edit at once. */
function getRetriever(faqEntries, categories) {
  const key = JSON.stringify([faqEntries, categories]);
  if (cachedRetriever.key !== key) {
    cachedRetriever = { key, retrieveEntries: createRetriever(faqEntries, categories) };
  }
  return cachedRetriever.retrieveEntries;
}

/** Returns the FAQ entries that match a question, with all the data that their answers can use. */
async function buildInquiry(context, { question, position }) {
  const now = context.clock.now();
  const [faqEntries, categories, locations, events, organization] = await Promise.all([
    listFaqEntries(context),
    listAcceptedCategories(context),
    listActiveLocations(context),
    listUpcomingEvents(context),
    getOrganization(context),
  ]);
  const { site, locality, namesOtherArea, text } = await findNamedLocation(
    context,
    await correctNames(context, question),
    locations,
  );
  const { dates, text: generalizedQuestion } = findDates(text, now);
  return {
    ...getRetriever(faqEntries, categories)(generalizedQuestion),
    now,
    dates,
    site,
    locality,
    namesOtherArea,
    origin: site ?? locality ?? position,
    categories,
    locations,
    events: events.filter(({ status }) => status === 'published'),
    organization,
  };
}

/** Adds what a question implies to what it asks: "a printer near Saco" needs the item and a site. */
function listSections({ entries, items, site, locality, dates }) {
  const hasTopic = (topics) => entries.some(({ topic }) => topics.includes(topic));
  const hasListedItem = items.some(({ category }) => category);
  const hasUnlistedItem = items.some(({ unlistedEntry }) => unlistedEntry);

  if (hasUnlistedItem && hasTopic(UNLISTED_ITEM_DEPENDENT_TOPICS)) {
    const isApplicable = ({ topic }) =>
      hasListedItem || !UNLISTED_ITEM_DEPENDENT_TOPICS.includes(topic);
    return [ITEM_SECTION, ...entries.filter(isApplicable)];
  }
  if (!hasListedItem || !hasTopic(ITEM_DEPENDENT_TOPICS)) return entries;
  const needsSite =
    Boolean(site || locality || dates.length > 0) && !hasTopic(['site_hours', 'nearest_site']);
  return [ITEM_SECTION, ...entries, ...(needsSite ? [SITE_SECTION] : [])];
}

function composeAnswer(sections, inquiry) {
  const templates = new Set(sections.map(({ answer }) => answer));
  const paragraphs = [...templates].map((template) => fillAnswer(template, inquiry));
  return {
    answer: paragraphs.flatMap(({ text }) => text || []).join('\n\n'),
    locationIds: [...new Set(paragraphs.flatMap(({ locationIds }) => locationIds))],
    topics: [...new Set([...inquiry.entries, ...sections].map(({ topic }) => topic))],
    entries: inquiry.entries,
  };
}

/**
 * Answers a question from the FAQ and live data. `entries` are the FAQ entries that matched.
 *
 * @returns {Promise<{ answer: string, locationIds: string[], topics: string[], entries: object[] }>}
 */
export async function generateAnswer(context, { question, position }) {
  const inquiry = await buildInquiry(context, { question, position });
  const reply = composeAnswer(listSections(inquiry), inquiry);
  if (!reply.answer) return composeAnswer([NO_MATCH_SECTION], { ...inquiry, entries: [] });

  // A refusal or a safety reply keeps its exact wording.
  const isRewordable = inquiry.entries.every(
    ({ kind, topic }) => kind === 'answer' && topic !== 'out_of_scope',
  );
  if (!isRewordable) return reply;
  return { ...reply, answer: await rewordAnswer(context, question, reply.answer) };
}
