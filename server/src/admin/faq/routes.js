import { QUESTION_MAX_LENGTH } from '@respruce/rules';
import { PLACEHOLDERS } from '../../features/assistant/facts/fillAnswer.js';
import { generateAnswer } from '../../features/assistant/generateAnswer.js';
import {
  deleteFaqEntry,
  findFaqEntry,
  insertFaqEntry,
  listFaqEntries,
  updateFaqEntry,
} from '../../features/assistant/queries.js';
import { requireRecord } from '../../http/problems.js';
import { listRecordHistory } from '../audit/queries.js';
import { submitForm } from '../forms/submitForm.js';
import { getQueryText, matchSearch, readFilters } from '../lists/filters.js';
import { fetchListPage } from '../lists/paging.js';
import { createSectionRouter } from '../sectionRouter.js';
import { ENTRY_SCHEMA, toFormValues } from './entrySchema.js';
import { KIND_LABELS, TOPIC_LABELS } from './labels.js';

const LABELS = { topic: TOPIC_LABELS, kind: KIND_LABELS };

function buildOutcome(verb, { id, question }) {
  return {
    summary: `${verb} the FAQ entry “${question}”`,
    path: `/admin/faq/${id}`,
    redirectPath: '/admin/faq',
  };
}

export function createFaqAdminRouter(context) {
  const router = createSectionRouter();

  async function requireEntry({ params: { id } }) {
    return requireRecord(await findFaqEntry(context, id), `FAQ entry ${id}`);
  }

  async function renderEntry(response, entry, form) {
    const history = entry ? await listRecordHistory(context, `/admin/faq/${entry.id}`) : [];
    response.render('faq/form', {
      entry,
      form,
      history,
      labels: LABELS,
      placeholders: PLACEHOLDERS,
    });
  }

  router.get('/faq', async (request, response) => {
    const filters = readFilters(request, { topic: TOPIC_LABELS });
    const keywordsText = context.database.raw("array_to_string(keywords, ', ')");
    const query = listFaqEntries(context).where(
      matchSearch(['question', 'answer', keywordsText], filters.q),
    );
    if (filters.topic) query.where({ topic: filters.topic });

    const question = getQueryText(request, 'question').slice(0, QUESTION_MAX_LENGTH);
    response.render('faq/list', {
      filters,
      labels: LABELS,
      page: await fetchListPage(request, query),
      questionForm: { values: { question } },
      reply: question && (await generateAnswer(context, { question, position: null })),
    });
  });

  router.get('/faq/new', (_request, response) => renderEntry(response));

  router.post('/faq/new', (request, response) =>
    submitForm(context, request, {
      schema: ENTRY_SCHEMA,
      renderForm: (form) => renderEntry(response, null, form),
      save: async (transaction, values) =>
        buildOutcome('Added', await insertFaqEntry(transaction, values)),
    }),
  );

  router.get('/faq/:id', async (request, response) => {
    const entry = await requireEntry(request);
    await renderEntry(response, entry, { values: toFormValues(entry) });
  });

  router.post('/faq/:id', async (request, response) => {
    const entry = await requireEntry(request);
    await submitForm(context, request, {
      schema: ENTRY_SCHEMA,
      renderForm: (form) => renderEntry(response, entry, form),
      async save(transaction, values) {
        const savedEntry = await updateFaqEntry(transaction, entry.id, values);
        return buildOutcome('Saved', requireRecord(savedEntry, `FAQ entry ${entry.id}`));
      },
    });
  });

  router.post('/faq/:id/delete', async (request) => {
    const entry = await requireEntry(request);
    await submitForm(context, request, {
      async save(transaction) {
        await deleteFaqEntry(transaction, entry.id);
        return buildOutcome('Deleted', entry);
      },
    });
  });

  return router;
}
