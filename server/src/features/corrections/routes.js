import { Router } from 'express';
import { listCorrections } from './queries.js';
import { requestCorrection } from './service.js';

function serializeCorrection(correction) {
  return {
    id: correction.id,
    shiftId: correction.shiftId,
    role: correction.role,
    clockIn: correction.clockIn,
    clockOut: correction.clockOut,
    reason: correction.reason,
    status: correction.status,
    createdAt: correction.createdAt,
    decidedAt: correction.decidedAt,
    decisionNote: correction.decisionNote,
  };
}

export function createCorrectionRouter(context) {
  const router = Router();

  router.post('/correction-requests', async ({ user, body }, response) => {
    const { correction, isNew } = await requestCorrection(context, user.id, body);
    response.status(isNew ? 201 : 200).json(serializeCorrection(correction));
  });

  router.get('/correction-requests', async ({ user, query }, response) => {
    const page = await listCorrections(context, user.id, query);
    response.json({ ...page, items: page.items.map(serializeCorrection) });
  });

  return router;
}
