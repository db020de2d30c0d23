import { Router } from 'express';
import { listEquipmentRequests } from './queries.js';
import {
  cancelEquipmentRequest,
  requireEquipmentRequest,
  submitEquipmentRequest,
} from './service.js';

function serializeEquipmentRequest(equipmentRequest) {
  const { id, userId, org, itemType, qty, purpose, status, staffNote } = equipmentRequest;
  const { createdAt, approvedAt, closedAt } = equipmentRequest;
  return {
    id,
    userId,
    org,
    itemType,
    qty,
    purpose,
    status,
    staffNote,
    createdAt,
    approvedAt,
    closedAt,
  };
}

export function createEquipmentRequestRouter(context) {
  const router = Router();

  router.post('/equipment-requests', async ({ user, body }, response) => {
    const { equipmentRequest, isNew } = await submitEquipmentRequest(context, user.id, body);
    response.status(isNew ? 201 : 200).json(serializeEquipmentRequest(equipmentRequest));
  });

  router.get('/equipment-requests', async ({ user, query }, response) => {
    const page = await listEquipmentRequests(context, user.id, query);
    response.json({ ...page, items: page.items.map(serializeEquipmentRequest) });
  });

  router.get('/equipment-requests/:id', async ({ user, params: { id } }, response) => {
    const equipmentRequest = await requireEquipmentRequest(context, { id, userId: user.id });
    response.json(serializeEquipmentRequest(equipmentRequest));
  });

  router.post('/equipment-requests/:id/cancel', async ({ user, params: { id } }, response) => {
    response.json(serializeEquipmentRequest(await cancelEquipmentRequest(context, user.id, id)));
  });

  return router;
}
