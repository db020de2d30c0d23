import { formatDateHours, getLocalDate } from '@respruce/rules';
import { findLocation, findPlaceRating } from '../../features/locations/queries.js';
import { hasIssuerDetails } from '../../features/organization/issuer.js';
import { getOrganization } from '../../features/organization/queries.js';
import { requireRecord } from '../../http/problems.js';
import { listRecordHistory } from '../audit/queries.js';
import { assertCoordinatesReviewed, findExactCoordinates } from '../forms/resolveCoordinates.js';
import { FormError, submitForm } from '../forms/submitForm.js';
import { readFilters } from '../lists/filters.js';
import { fetchListPage } from '../lists/paging.js';
import { createSectionRouter } from '../sectionRouter.js';
import { LOCATION_SCHEMA, toLocationFields } from './form.js';
import { getActivationErrors } from './getActivationErrors.js';
import { deleteLocation, saveLocation, selectLocations } from './queries.js';
import { WEEKDAY_NAMES } from './weeklyHours.js';

const STATUS_LABELS = { live: 'Live', hidden: 'Hidden' };

function formatHoursToday({ donationHours, closedDates, timezone }, now) {
  return formatDateHours(donationHours, closedDates, getLocalDate(now, timezone));
}

export function createLocationAdminRouter(context) {
  const router = createSectionRouter();

  async function requireLocation({ params: { id } }) {
    return requireRecord(await findLocation(context, id), `location ${id}`);
  }

  async function renderEditor(response, location, form) {
    response.render('locations/edit', {
      location,
      form,
      weekdayNames: WEEKDAY_NAMES,
      hasIssuerDetails: hasIssuerDetails(await getOrganization(context)),
      rating: location && (await findPlaceRating(context, location.placeId)),
      history: location && (await listRecordHistory(context, `/admin/locations/${location.id}`)),
    });
  }

  function submitLocation(request, response, location) {
    return submitForm(context, request, {
      schema: LOCATION_SCHEMA,
      renderForm: (form) => renderEditor(response, location, form),
      async save(transaction, values) {
        assertCoordinatesReviewed(request.body);
        values.coordinates ??= await findExactCoordinates(transaction, values.address);
        const errors = getActivationErrors(values, await getOrganization(transaction));
        if (values.active && Object.keys(errors).length > 0) throw new FormError(errors);
        const id = await saveLocation(transaction, { ...values, id: location?.id });
        const visibility = values.active ? 'live in the app' : 'hidden from the app';
        return {
          summary: `${location ? 'Updated' : 'Added'} ${values.name}, ${visibility}`,
          path: `/admin/locations/${id}`,
        };
      },
    });
  }

  router.get('/locations', async (request, response) => {
    const filters = readFilters(request, { status: STATUS_LABELS });
    response.render('locations/list', {
      filters,
      page: await fetchListPage(request, selectLocations(context, filters)),
      statusLabels: STATUS_LABELS,
      formatHoursToday: (location) => formatHoursToday(location, context.clock.now()),
    });
  });

  router.get('/locations/new', (_request, response) =>
    renderEditor(response, null, { values: { active: true } }),
  );

  router.post('/locations/new', (request, response) => submitLocation(request, response, null));

  router.get('/locations/:id', async (request, response) => {
    const location = await requireLocation(request);
    await renderEditor(response, location, { values: toLocationFields(location) });
  });

  router.post('/locations/:id', async (request, response) => {
    await submitLocation(request, response, await requireLocation(request));
  });

  router.post('/locations/:id/delete', async (request, response) => {
    const location = await requireLocation(request);
    await submitForm(context, request, {
      renderForm: () => renderEditor(response, location, { values: toLocationFields(location) }),
      async save(transaction) {
        await deleteLocation(transaction, location.id);
        return { summary: `Deleted ${location.name}`, path: '/admin/locations' };
      },
    });
  });

  return router;
}
