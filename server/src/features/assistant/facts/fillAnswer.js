import { describeEvents } from './eventFacts.js';
import { formatList, formatNames, joinSentences } from './sentences.js';
import { describeClosures, describeSites } from './siteFacts.js';

const PLACEHOLDER_PATTERN = /\{(\w+)\}/g;

function listDistinct(items, field) {
  return [...new Set(items.flatMap((item) => item[field] ?? []))];
}

function describeContact({ organization: { phone, email } }) {
  const channels = [phone, email].filter(Boolean);
  return { text: channels.length > 0 && `You can reach us at ${channels.join(' or ')}.` };
}

function describeListedItems(items) {
  const categories = listDistinct(items, 'category');
  const names = formatNames(categories.flatMap(({ name }) => name.split(' and ')));
  // The donor may not know that a fax machine is listed under Printers.
  const otherNames = listDistinct(items, 'text')
    .filter((text) => !names.toLowerCase().includes(text.toLowerCase().slice(0, -1)))
    .map((text) => `“${text}”`);
  return joinSentences([
    `We take ${names}, working or not, for free.`,
    otherNames.length > 0 && `That covers ${formatList(otherNames)}.`,
    ...categories.map(({ note }) => note),
  ]);
}

function describeItems(inquiry) {
  const listedItems = inquiry.items.filter(({ category }) => category);
  const paragraphs = listDistinct(inquiry.items, 'unlistedEntry').map(
    ({ answer }) => fillAnswer(answer, { ...inquiry, items: [] }).text,
  );
  if (listedItems.length > 0) paragraphs.unshift(describeListedItems(listedItems));
  if (paragraphs.length > 0) return { text: paragraphs.join('\n') };
  return {
    text: joinSentences([
      "That's not on our list by that name. We take nearly all electronics, so try a more general word, or check with us before you bring it.",
      describeContact(inquiry).text,
    ]),
  };
}

function describeImpact({ organization: { impact } }) {
  return {
    text: joinSentences(
      impact.map(({ label, value }) => `${label}: ${value.toLocaleString('en-US')}.`),
    ),
  };
}

function describeStory({ organization: { story } }) {
  const firstParagraph = story.split(/\n\s*\n/).find((paragraph) => !paragraph.startsWith('#'));
  return { text: firstParagraph?.replace(/\[(.*?)\]\(.*?\)|[*_]/g, '$1').trim() };
}

/** The live data that an answer can include. `description` is shown to staff. */
export const PLACEHOLDERS = {
  items: { description: 'Whether the items in the question are accepted', getFact: describeItems },
  site: { description: 'The named or closest site and its hours', getFact: describeSites },
  closures: { description: "That site's closed days in the next year", getFact: describeClosures },
  events: { description: 'The next event and the closest one', getFact: describeEvents },
  contact: { description: 'A sentence with your phone and e-mail', getFact: describeContact },
  impact: { description: 'Your impact numbers', getFact: describeImpact },
  story: { description: 'The first paragraph of your story', getFact: describeStory },
  categories: {
    description: 'The accepted categories',
    getFact: ({ categories }) => ({ text: formatNames(categories.map(({ name }) => name)) }),
  },
  roles: {
    description: 'The shift roles',
    getFact: ({ organization }) => ({ text: formatNames(organization.shiftRoles) }),
  },
  warehouse: {
    description: 'The warehouse address',
    getFact: ({ organization }) => ({ text: organization.warehouseAddress }),
  },
  ein: { description: 'Your EIN', getFact: ({ organization }) => ({ text: organization.ein }) },
};

export function listPlaceholderNames(template) {
  return [...template.matchAll(PLACEHOLDER_PATTERN)].map(([, name]) => name);
}

/** Fills in the placeholders of `template`, and leaves out a sentence whose data is not set. */
export function fillAnswer(template, inquiry) {
  const facts = Object.fromEntries(
    listPlaceholderNames(template).map((name) => [name, PLACEHOLDERS[name].getFact(inquiry)]),
  );
  const text = template
    .split(/(?<=[.?!])(?=\s)/)
    .filter((sentence) => listPlaceholderNames(sentence).every((name) => facts[name].text))
    .join('')
    .replace(PLACEHOLDER_PATTERN, (_, name) => facts[name].text);
  return {
    text: text.trim(),
    locationIds: Object.values(facts).flatMap(({ locationIds = [] }) => locationIds),
  };
}
