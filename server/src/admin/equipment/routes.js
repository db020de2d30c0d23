import {
  canChangeEquipmentStatus,
  EQUIPMENT_STATUS_LABELS,
  formatEquipmentItems,
} from '@respruce/rules';
import { z } from 'zod';
import { decideEquipmentRequest } from '../../features/equipment-requests/service.js';
import { requireRecord } from '../../http/problems.js';
import { listRecordHistory } from '../audit/queries.js';
import { fields } from '../forms/fields.js';
import { submitForm } from '../forms/submitForm.js';
import { readFilters } from '../lists/filters.js';
import { fetchListPage } from '../lists/paging.js';
import { createSectionRouter } from '../sectionRouter.js';
import { findRequestWithRequester, selectEquipmentRequests } from './queries.js';

const NOTE = fields.text(500);
const OPTIONAL_NOTE = fields.optional(NOTE, '');

const DECISIONS = [
  { action: 'approve', status: 'approved', staffNote: OPTIONAL_NOTE },
  { action: 'decline', status: 'declined', staffNote: NOTE },
  { action: 'fulfill', status: 'fulfilled', staffNote: OPTIONAL_NOTE },
];

const TEMPLATE_VALUES = {
  statusLabels: EQUIPMENT_STATUS_LABELS,
  canChangeEquipmentStatus,
  formatEquipmentItems,
};

export function createEquipmentAdminRouter(context) {
  const router = createSectionRouter();

  async function renderRequest(response, id, failedForms = {}) {
    const equipmentRequest = await findRequestWithRequester(context, id);
    response.render('equipment/detail', {
      ...TEMPLATE_VALUES,
      equipmentRequest: requireRecord(equipmentRequest, `equipment request ${id}`),
      history: await listRecordHistory(context, `/admin/equipment/${id}`),
      failedForms,
    });
  }

  router.get('/equipment', async (request, response) => {
    const filters = readFilters(request, { status: EQUIPMENT_STATUS_LABELS });
    const page = await fetchListPage(request, selectEquipmentRequests(context, filters));
    response.render('equipment/list', { ...TEMPLATE_VALUES, filters, page });
  });

  router.get('/equipment/:id', (request, response) => renderRequest(response, request.params.id));

  for (const { action, status, staffNote } of DECISIONS) {
    const schema = z.object({ staffNote });
    router.post(`/equipment/:id/${action}`, (request, response) => {
      const { id } = request.params;
      return submitForm(context, request, {
        schema,
        renderForm: (form) => renderRequest(response, id, { [action]: form }),
        async save(transaction, values) {
          const decidedRequest = await decideEquipmentRequest(transaction, id, {
            ...values,
            status,
          });
          const items = formatEquipmentItems(decidedRequest);
          return {
            summary: `${EQUIPMENT_STATUS_LABELS[status]} ${items} for ${decidedRequest.org}`,
            note: values.staffNote || null,
            path: `/admin/equipment/${decidedRequest.id}`,
          };
        },
      });
    });
  }

  return router;
}
