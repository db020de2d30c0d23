import { Router } from 'express';
import { getVolunteerSummary } from './service.js';

export function createSummaryRouter(context) {
  const router = Router();

  router.get('/summary', async ({ user }, response) => {
    response.json(await getVolunteerSummary(context, user));
  });

  return router;
}
