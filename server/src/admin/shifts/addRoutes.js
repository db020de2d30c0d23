import { formatMinutes, parseShiftEntry } from '@respruce/rules';
import { notifyShiftChange } from '../../features/shifts/notifications.js';
import { addShift } from '../../features/shifts/staffChanges.js';
import { submitForm } from '../forms/submitForm.js';
import { getQueryText, readFilters } from '../lists/filters.js';
import { fetchListPage } from '../lists/paging.js';
import { createSectionRouter } from '../sectionRouter.js';
import {
  assertLongShiftReviewed,
  createEntrySchema,
  ENTRY_PROBLEM_FIELDS,
  listRoleOptions,
} from './entryForm.js';
import { requireShiftOwner, selectPersonOptions } from './queries.js';

export function createAddShiftRouter(context) {
  const router = createSectionRouter('userId');

  async function loadFormPage(userId) {
    return {
      person: await requireShiftOwner(context, userId),
      roles: await listRoleOptions(context),
    };
  }

  router.get('/shifts/new', async (request, response) => {
    const userId = getQueryText(request, 'userId');
    if (userId) {
      response.render('shifts/new', await loadFormPage(userId));
      return;
    }
    const filters = readFilters(request);
    const page = await fetchListPage(request, selectPersonOptions(context, filters.q));
    response.render('shifts/choosePerson', { filters, page });
  });

  router.post('/shifts/new/:userId', async (request, response) => {
    const { person, roles } = await loadFormPage(request.params.userId);
    await submitForm(context, request, {
      schema: createEntrySchema(roles),
      problemFields: ENTRY_PROBLEM_FIELDS,
      renderForm: (form) => response.render('shifts/new', { person, roles, form }),
      async save(transaction, { role, reason, ...timeFields }) {
        const entry = { userId: person.id, role, ...parseShiftEntry(timeFields) };
        assertLongShiftReviewed(entry, request.body);
        const shift = await addShift(transaction, entry, { staffId: request.user.id, reason });
        await notifyShiftChange(transaction, shift, 'added', reason);
        return {
          summary: `Added a shift of ${formatMinutes(shift.netMinutes)} for ${person.displayName}`,
          note: reason,
          path: `/admin/shifts/${shift.id}`,
        };
      },
    });
  });

  return router;
}
