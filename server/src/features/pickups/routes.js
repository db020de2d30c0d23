import { Router } from 'express';
import { requireRecord } from '../../http/problems.js';
import { findOwnedPickup, listOwnedPickups } from './queries.js';
import { requestPickup } from './service.js';

function serializePickup(pickup) {
  return {
    id: pickup.id,
    number: pickup.number,
    userId: pickup.userId,
    status: pickup.status,
    photos: pickup.photoIds,
    description: pickup.description,
    address: pickup.address,
    lat: pickup.lat,
    lng: pickup.lng,
    preferredDate: pickup.preferredDate,
    contactPhone: pickup.contactPhone,
    donorName: pickup.donorName,
    email: pickup.email,
    wantsCertificate: pickup.wantsCertificate,
    createdAt: pickup.createdAt,
    scheduledDate: pickup.scheduledDate,
    scheduleNote: pickup.scheduleNote,
    completedDate: pickup.completedDate,
    receiptId: pickup.receiptId,
    declineReason: pickup.declineReason,
  };
}

export function createPickupRouter(context) {
  const router = Router();

  router.post('/pickups', async ({ owner, ip, body }, response) => {
    const { pickup, isNew } = await requestPickup(context, { owner, ipAddress: ip }, body);
    response.status(isNew ? 201 : 200).json(serializePickup(pickup));
  });

  router.get('/pickups', async ({ owner, query }, response) => {
    const page = await listOwnedPickups(context, owner, query);
    response.json({ ...page, items: page.items.map(serializePickup) });
  });

  router.get('/pickups/:id', async ({ owner, params: { id } }, response) => {
    const pickup = requireRecord(await findOwnedPickup(context, owner, id), `pickup ${id}`);
    response.json(serializePickup(pickup));
  });

  return router;
}
