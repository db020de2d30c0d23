import { Router } from 'express';
import { checkAddress } from './service.js';
import { suggestAddresses } from './suggestions.js';

export function createGeoRouter(context) {
  const router = Router();

  router.get('/geo/suggest', async (request, response) => {
    response.json({ items: await suggestAddresses(context, request.query.q) });
  });

  router.post('/geo/check', async (request, response) => {
    response.json(await checkAddress(context, request.body.address));
  });

  return router;
}
