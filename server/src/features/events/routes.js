import { Router } from 'express';
import { listUpcomingEvents } from './queries.js';

export function createEventRouter(context) {
  const router = Router();

  router.get('/events', async (_request, response) => {
    response.json({ items: await listUpcomingEvents(context) });
  });

  return router;
}
