import { randomUUID } from 'node:crypto';
import { findNewsPost } from '../../features/news/queries.js';
import {
  deleteNewsPost,
  publishNewsPost,
  saveNewsPost,
  unpublishNewsPost,
} from '../../features/news/service.js';
import { requireRecord } from '../../http/problems.js';
import { describeNotified } from '../audit/describeNotified.js';
import { listRecordHistory } from '../audit/queries.js';
import { submitForm } from '../forms/submitForm.js';
import { readFilters } from '../lists/filters.js';
import { fetchListPage } from '../lists/paging.js';
import { createSectionRouter } from '../sectionRouter.js';
import { COVER_PROBLEM_FIELDS, readCoverChange } from './coverFields.js';
import { NEWS_POST_SCHEMA } from './newsSchemas.js';
import { selectNewsPosts } from './queries.js';

const LIST_PATH = '/admin/content/news';
const STATUS_LABELS = { draft: 'Draft', published: 'Published' };

export function createNewsAdminRouter(context) {
  const router = createSectionRouter();

  async function renderEditor(response, { id, post, form }) {
    const path = `${LIST_PATH}/${id}`;
    const history = await listRecordHistory(context, path);
    response.render('content/newsForm', { post, path, form, history });
  }

  router.get('/content/news', async (request, response) => {
    const filters = readFilters(request, { status: STATUS_LABELS });
    const page = await fetchListPage(request, selectNewsPosts(context, filters));
    response.render('content/newsList', { filters, page, statusLabels: STATUS_LABELS });
  });

  router.get('/content/news/new', (_request, response) =>
    renderEditor(response, { id: randomUUID() }),
  );

  router.get('/content/news/:id', async (request, response) => {
    const { id } = request.params;
    const post = requireRecord(await findNewsPost(context, id), `news post ${id}`);
    await renderEditor(response, { id, post, form: { values: post } });
  });

  router.post('/content/news/:id', async (request, response) => {
    const { id } = request.params;
    const path = `${LIST_PATH}/${id}`;
    await submitForm(context, request, {
      schema: NEWS_POST_SCHEMA,
      problemFields: COVER_PROBLEM_FIELDS,
      renderForm: async (form) =>
        renderEditor(response, { id, post: await findNewsPost(context, id), form }),
      async save(transaction, values) {
        const post = await saveNewsPost(transaction, {
          ...values,
          id,
          cover: readCoverChange(values),
        });
        if (!values.publish || post.status === 'published') {
          return { summary: `Saved the story “${post.title}”`, path };
        }
        const note = describeNotified(await publishNewsPost(transaction, id));
        return { summary: `Published the story “${post.title}”`, note, path };
      },
    });
  });

  router.post('/content/news/:id/unpublish', (request) =>
    submitForm(context, request, {
      async save(transaction) {
        const { id, title } = await unpublishNewsPost(transaction, request.params.id);
        return { summary: `Unpublished the story “${title}”`, path: `${LIST_PATH}/${id}` };
      },
    }),
  );

  router.post('/content/news/:id/delete', (request) =>
    submitForm(context, request, {
      async save(transaction) {
        const { title } = await deleteNewsPost(transaction, request.params.id);
        return { summary: `Deleted the story “${title}”`, path: LIST_PATH };
      },
    }),
  );

  return router;
}
