import { randomUUID } from 'node:crypto';
import { formatFileSize, getLocalDate } from '@respruce/rules';
import { z } from 'zod';
import { findNewsletter } from '../../features/newsletters/queries.js';
import { deleteNewsletter, saveNewsletter } from '../../features/newsletters/service.js';
import { requireRecord } from '../../http/problems.js';
import { fields } from '../forms/fields.js';
import { MEGABYTE } from '../forms/parsers.js';
import { submitForm } from '../forms/submitForm.js';
import { readFilters } from '../lists/filters.js';
import { fetchListPage } from '../lists/paging.js';
import { createSectionRouter } from '../sectionRouter.js';
import { COVER_FIELDS, COVER_PROBLEM_FIELDS, readCoverChange } from './coverFields.js';
import { selectNewsletters } from './queries.js';

const LIST_PATH = '/admin/content/newsletters';
const PDF_FIELD = fields.file(25 * MEGABYTE);
const NEW_ISSUE_SCHEMA = z.object({
  title: fields.text(80),
  issueDate: fields.localDate(),
  pdf: PDF_FIELD,
  ...COVER_FIELDS,
});
const EXISTING_ISSUE_SCHEMA = NEW_ISSUE_SCHEMA.extend({ pdf: fields.optional(PDF_FIELD) });

function renderEditor(response, { id, issue, form }) {
  response.render('content/newsletterForm', { issue, form, path: `${LIST_PATH}/${id}` });
}

export function createNewsletterAdminRouter(context) {
  const router = createSectionRouter();

  router.get('/content/newsletters', async (request, response) => {
    const filters = readFilters(request);
    const page = await fetchListPage(request, selectNewsletters(context, filters));
    response.render('content/newsletterList', { filters, page, formatFileSize });
  });

  router.get('/content/newsletters/new', (_request, response) => {
    const values = { issueDate: getLocalDate(context.clock.now()) };
    renderEditor(response, { id: randomUUID(), form: { values } });
  });

  router.get('/content/newsletters/:id', async (request, response) => {
    const { id } = request.params;
    const issue = requireRecord(await findNewsletter(context, id), `newsletter ${id}`);
    renderEditor(response, { id, issue, form: { values: issue } });
  });

  router.post('/content/newsletters/:id', async (request, response) => {
    const { id } = request.params;
    const issue = await findNewsletter(context, id);
    await submitForm(context, request, {
      schema: issue ? EXISTING_ISSUE_SCHEMA : NEW_ISSUE_SCHEMA,
      problemFields: { ...COVER_PROBLEM_FIELDS, invalid_pdf: 'pdf' },
      renderForm: (form) => renderEditor(response, { id, issue, form }),
      async save(transaction, values) {
        const files = { pdf: values.pdf?.buffer, cover: readCoverChange(values) };
        await saveNewsletter(transaction, { ...values, ...files, id });
        return {
          summary: `${issue ? 'Saved' : 'Published'} the newsletter “${values.title}”`,
          path: `${LIST_PATH}/${id}`,
          redirectPath: LIST_PATH,
        };
      },
    });
  });

  router.post('/content/newsletters/:id/delete', (request) =>
    submitForm(context, request, {
      async save(transaction) {
        const { title } = await deleteNewsletter(transaction, request.params.id);
        return { summary: `Deleted the newsletter “${title}”`, path: LIST_PATH };
      },
    }),
  );

  return router;
}
