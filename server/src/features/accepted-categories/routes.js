import { Router } from 'express';
import { listAcceptedCategories } from './queries.js';

export function createAcceptedCategoryRouter(context) {
  const router = Router();

  router.get('/accepted-categories', async (_request, response) => {
    response.json({ items: await listAcceptedCategories(context) });
  });

  return router;
}
