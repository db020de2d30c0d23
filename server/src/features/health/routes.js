import { Router } from 'express';
import { Problem, SERVICE_UNAVAILABLE } from '../../http/problems.js';

export function createHealthRouter({ database, logger }) {
  const router = Router();

  router.get('/health', async (_request, response) => {
    try {
      await database.raw('select 1');
    } catch (error) {
      logger.error({ err: error }, 'health check query failed');
      throw new Problem(SERVICE_UNAVAILABLE, 'the database is unreachable');
    }
    response.json({ status: 'ok' });
  });

  return router;
}
