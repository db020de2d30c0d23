import { autoCloseOverdueShifts } from '../../features/shifts/service.js';
import { getQueryText, readFilters } from '../lists/filters.js';
import { fetchListPage } from '../lists/paging.js';
import { createSectionRouter } from '../sectionRouter.js';
import { createAddShiftRouter } from './addRoutes.js';
import { createCorrectionAdminRouter } from './correctionRoutes.js';
import { createShiftDetailRouter } from './detailRoutes.js';
import { listRoleOptions } from './entryForm.js';
import { countWaitingItems, requireShiftOwner, selectShifts } from './queries.js';

const STATUS_FILTERS = ['open', 'needs_review'];

export function createShiftAdminRouter(context) {
  const router = createSectionRouter();

  router.get('/shifts', async (request, response) => {
    await autoCloseOverdueShifts(context);
    const roles = await listRoleOptions(context);
    const filters = readFilters(request, { status: STATUS_FILTERS, role: roles });
    const userId = getQueryText(request, 'userId');
    const person = userId && (await requireShiftOwner(context, userId));
    response.render('shifts/list', {
      roles,
      filters,
      person,
      page: await fetchListPage(request, selectShifts(context, { ...filters, userId })),
      waitingCounts: await countWaitingItems(context),
    });
  });

  // The detail router comes last, since /shifts/:id also matches the other two prefixes.
  router.use(
    createAddShiftRouter(context),
    createCorrectionAdminRouter(context),
    createShiftDetailRouter(context),
  );
  return router;
}
