import { requireRecord } from '../../http/problems.js';
import { submitForm } from '../forms/submitForm.js';
import { readFilters } from '../lists/filters.js';
import { fetchListPage } from '../lists/paging.js';
import { createSectionRouter } from '../sectionRouter.js';
import { CATEGORY_ICONS, CATEGORY_SCHEMA, toCategoryFields } from './form.js';
import {
  deleteCategory,
  findCategory,
  listCategorySections,
  saveCategory,
  selectCategories,
} from './queries.js';

const LIST_PATH = '/admin/categories';

export function createCategoryAdminRouter(context) {
  const router = createSectionRouter();

  async function requireCategory({ params: { id } }) {
    return requireRecord(await findCategory(context, id), `category ${id}`);
  }

  async function renderEditor(response, category, form = { values: toCategoryFields(category) }) {
    const sections = await listCategorySections(context);
    response.render('categories/edit', { category, form, sections, iconNames: CATEGORY_ICONS });
  }

  function submitCategory(request, response, category) {
    return submitForm(context, request, {
      schema: CATEGORY_SCHEMA,
      problemFields: { category_name_taken: 'name' },
      renderForm: (form) => renderEditor(response, category, form),
      async save(transaction, values) {
        const id = await saveCategory(transaction, { ...values, id: category?.id });
        return {
          summary: `${category ? 'Updated' : 'Added'} the category ${values.name}`,
          path: `${LIST_PATH}/${id}`,
          redirectPath: LIST_PATH,
        };
      },
    });
  }

  router.get('/categories', async (request, response) => {
    const sections = await listCategorySections(context);
    const filters = readFilters(request, { section: sections });
    const page = await fetchListPage(request, selectCategories(context, filters));
    response.render('categories/list', { filters, page, sections });
  });

  router.get('/categories/new', (_request, response) =>
    renderEditor(response, null, { values: { icon: CATEGORY_ICONS[0] } }),
  );

  router.post('/categories/new', (request, response) => submitCategory(request, response, null));

  router.get('/categories/:id', async (request, response) => {
    await renderEditor(response, await requireCategory(request));
  });

  router.post('/categories/:id', async (request, response) => {
    await submitCategory(request, response, await requireCategory(request));
  });

  router.post('/categories/:id/delete', async (request, response) => {
    const category = await requireCategory(request);
    await submitForm(context, request, {
      renderForm: () => renderEditor(response, category),
      async save(transaction) {
        await deleteCategory(transaction, category.id);
        return { summary: `Deleted the category ${category.name}`, path: LIST_PATH };
      },
    });
  });

  return router;
}
