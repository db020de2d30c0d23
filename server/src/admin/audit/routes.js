import { readFilters } from '../lists/filters.js';
import { fetchListPage } from '../lists/paging.js';
import { SECTIONS } from '../navigation.js';
import { createSectionRouter } from '../sectionRouter.js';
import { selectAuditEntries } from './queries.js';

const READ_ONLY_SECTION_KEYS = ['today', 'reports'];

const SECTION_LABELS = Object.fromEntries(
  SECTIONS.filter(({ key }) => !READ_ONLY_SECTION_KEYS.includes(key)).map(({ key, label }) => [
    key,
    label,
  ]),
);

export function createAuditAdminRouter(context) {
  const router = createSectionRouter();

  router.get('/audit-log', async (request, response) => {
    const filters = readFilters(request, { section: SECTION_LABELS });
    const page = await fetchListPage(request, selectAuditEntries(context, filters));
    response.render('audit/list', { filters, page, sectionLabels: SECTION_LABELS });
  });

  return router;
}
