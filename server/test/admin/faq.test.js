import { beforeEach, expect, it } from 'vitest';
import { ENTRY_SCHEMA, toFormValues } from '../../src/admin/faq/entrySchema.js';
import { listFaqEntries } from '../../src/features/assistant/queries.js';
import { getPageText, signInAsStaff } from '../support/adminClient.js';
import { getReply } from '../support/assistantRequests.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const QUESTION = 'Do you offer tours?';
const TOUR_ENTRY = {
  topic: 'about',
  kind: 'answer',
  question: 'Can I take a tour?',
  answer: 'Tours start at <noon> on first Fridays.',
  phrasings: 'Can visitors look around?',
  keywords: 'tour, field trip',
};

const server = setUpTestServer();
let staff;

beforeEach(async () => {
  staff = await signInAsStaff(server);
});

async function addTourEntry() {
  await staff.post('/admin/faq/new', TOUR_ENTRY).expect(303);
  return (await listFaqEntries(server)).at(-1);
}

it('shows the answer to a tried question and the entry that it came from', async () => {
  await addTourEntry();

  const text = await staff.getText(`/admin/faq?question=${QUESTION}`);

  expect(text).toContain(
    'Tours start at <noon> on first Fridays. From Can I take a tour? (About us)',
  );
});

it('gives an edited answer at once', async () => {
  const { id } = await addTourEntry();
  await getReply(server, QUESTION);

  await staff.post(`/admin/faq/${id}`, { ...TOUR_ENTRY, answer: 'Tours are paused.' });

  expect((await getReply(server, QUESTION)).answer).toBe('Tours are paused.');
});

it('stops giving the answer of a deleted entry', async () => {
  const { id } = await addTourEntry();

  await staff.post(`/admin/faq/${id}/delete`).expect(303);

  expect((await getReply(server, QUESTION)).answer).not.toContain('Tours');
});

it('records who added an entry', async () => {
  const { id } = await addTourEntry();

  expect(await staff.getText(`/admin/faq/${id}`)).toContain(
    'Added the FAQ entry “Can I take a tour?” Dana Thibodeau',
  );
});

it('finds an entry by a keyword', async () => {
  await addTourEntry();

  const text = await staff.getText('/admin/faq?q=field+trip');

  expect(text).toContain('Can I take a tour?');
  expect(text).not.toContain('What can I donate?');
});

it('refuses an unknown placeholder and keeps what was typed', async () => {
  const response = await staff.post('/admin/faq/new', { ...TOUR_ENTRY, answer: 'Call {phone}.' });

  expect(getPageText(response)).toMatch(/Call \{phone\}\..*\{phone\} is not in the Live data list/);
});

it('accepts every starter entry unchanged', async () => {
  for (const entry of await listFaqEntries(server)) {
    expect(entry).toMatchObject(ENTRY_SCHEMA.parse(toFormValues(entry)));
  }
});

it('declines every question when the FAQ is empty', async () => {
  await server.database('faqEntries').delete();

  expect(await staff.getText('/admin/faq?question=Do+you+take+laptops')).toContain(
    'No entry matched',
  );
});
