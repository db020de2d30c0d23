import { USER_ROLE_LABELS } from '@respruce/rules';
import { z } from 'zod';
import { findUserByEmail } from '../../features/accounts/queries.js';
import { findApplication } from '../../features/applications/queries.js';
import { approveApplication, declineApplication } from '../../features/applications/service.js';
import { requireRecord } from '../../http/problems.js';
import { listRecordHistory } from '../audit/queries.js';
import { fields } from '../forms/fields.js';
import { submitForm } from '../forms/submitForm.js';
import { readFilters } from '../lists/filters.js';
import { fetchListPage } from '../lists/paging.js';
import { createSectionRouter } from '../sectionRouter.js';
import { countWaitingApplications, selectApplications } from './queries.js';

const LIST_PATH = '/admin/people/applications';
const LABELS = {
  role: { volunteer: USER_ROLE_LABELS.volunteer, member: USER_ROLE_LABELS.member },
  status: { approved: 'Approved', declined: 'Declined' },
};
const DECISION_SCHEMA = z.object({ reason: fields.optional(fields.text(1000)) });
const DECISIONS = {
  approve: { label: LABELS.status.approved, applyDecision: approveApplication },
  decline: { label: LABELS.status.declined, applyDecision: declineApplication },
};

export function createApplicationAdminRouter(context) {
  const router = createSectionRouter();

  async function requireApplication({ params: { id } }) {
    return requireRecord(await findApplication(context, id), `application ${id}`);
  }

  async function renderApplication(request, form) {
    const application = await requireApplication(request);
    request.res.render('people/application', {
      application,
      form,
      labels: LABELS,
      account: await findUserByEmail(context, application.email),
      history: await listRecordHistory(context, `${LIST_PATH}/${application.id}`),
    });
  }

  router.get('/people/applications', async (request, response) => {
    const filters = readFilters(request, LABELS);
    const page = await fetchListPage(request, selectApplications(context, filters));
    const waitingCount = await countWaitingApplications(context);
    response.render('people/applications', { filters, page, waitingCount, labels: LABELS });
  });

  router.get('/people/applications/:id', (request) => renderApplication(request));

  for (const [decisionName, { label, applyDecision }] of Object.entries(DECISIONS)) {
    router.post(`/people/applications/:id/${decisionName}`, async (request) => {
      const { id, displayName } = await requireApplication(request);
      await submitForm(context, request, {
        schema: DECISION_SCHEMA,
        renderForm: (form) => renderApplication(request, form),
        async save(transaction, { reason }) {
          await applyDecision(transaction, id, reason);
          return {
            summary: `${label} the application of ${displayName}`,
            note: reason,
            path: `${LIST_PATH}/${id}`,
            redirectPath: LIST_PATH,
          };
        },
      });
    });
  }

  return router;
}
