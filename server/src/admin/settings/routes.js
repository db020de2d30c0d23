import { CLOCK_IN_RADIUS_METERS } from '@respruce/rules';
import { getOrganization, getWarehouse } from '../../features/organization/queries.js';
import { formatCoordinates } from '../forms/coordinates.js';
import { assertCoordinatesReviewed, resolveCoordinates } from '../forms/resolveCoordinates.js';
import { submitForm } from '../forms/submitForm.js';
import { createSectionRouter } from '../sectionRouter.js';
import { listSetupSteps } from '../today/checklist.js';
import { ORGANIZATION_SCHEMA, STORY_SCHEMA, WAREHOUSE_SCHEMA } from './forms.js';

async function countDoneSteps(context) {
  return (await listSetupSteps(context)).filter(({ isDone }) => isDone).length;
}

/** Returns the form's outcome. A change that completes a set-up step leads back to the checklist. */
async function updateOrganization(transaction, changes, outcome) {
  const previousDoneCount = await countDoneSteps(transaction);
  await transaction.database('organization').update(changes);
  const hasCompletedStep = (await countDoneSteps(transaction)) > previousDoneCount;
  return { ...outcome, redirectPath: hasCompletedStep ? '/admin/' : outcome.path };
}

function toWarehouseFields(organization) {
  const warehouse = getWarehouse(organization) ?? {};
  return {
    ...warehouse,
    coordinates: formatCoordinates(warehouse),
    shiftRoles: organization.shiftRoles.map((name) => ({ name })),
  };
}

function renderWarehouse(response, form) {
  response.render('settings/warehouse', { form, radiusMeters: CLOCK_IN_RADIUS_METERS });
}

export function createSettingsAdminRouter(context) {
  const router = createSectionRouter();

  router.get('/settings', async (_request, response) => {
    response.render('settings/organization', { form: { values: await getOrganization(context) } });
  });

  router.post('/settings', (request, response) =>
    submitForm(context, request, {
      schema: ORGANIZATION_SCHEMA,
      renderForm: (form) => response.render('settings/organization', { form }),
      save: (transaction, values) =>
        updateOrganization(transaction, values, {
          summary: "Updated the organization's details",
          note: `${values.legalName}, ${values.address}, EIN ${values.ein}`,
          path: '/admin/settings',
        }),
    }),
  );

  router.get('/settings/warehouse', async (_request, response) => {
    renderWarehouse(response, { values: toWarehouseFields(await getOrganization(context)) });
  });

  router.post('/settings/warehouse', (request, response) =>
    submitForm(context, request, {
      schema: WAREHOUSE_SCHEMA,
      renderForm: (form) => renderWarehouse(response, form),
      async save(transaction, values) {
        assertCoordinatesReviewed(request.body);
        const point = await resolveCoordinates(transaction, values);
        const changes = {
          warehouseName: values.name,
          warehouseAddress: values.address,
          warehouseLat: point.lat,
          warehouseLng: point.lng,
          shiftRoles: values.shiftRoles,
        };
        return updateOrganization(transaction, changes, {
          summary: 'Updated the warehouse and shift roles',
          note: `${values.address} (${formatCoordinates(point)})\n${values.shiftRoles.join(', ')}`,
          path: '/admin/settings/warehouse',
        });
      },
    }),
  );

  router.get('/settings/story', async (_request, response) => {
    response.render('settings/story', { form: { values: await getOrganization(context) } });
  });

  router.post('/settings/story', (request, response) =>
    submitForm(context, request, {
      schema: STORY_SCHEMA,
      renderForm: (form) => response.render('settings/story', { form }),
      save: (transaction, { story, impact }) =>
        updateOrganization(
          transaction,
          { story, impact: JSON.stringify(impact) },
          { summary: 'Updated the story and impact numbers', path: '/admin/settings/story' },
        ),
    }),
  );

  return router;
}
