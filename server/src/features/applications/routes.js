import { Router } from 'express';
import { submitApplication } from './service.js';

export function createApplicationRouter(context) {
  const router = Router();

  router.post('/applications', async ({ body, ip }, response) => {
    const { application, isNew } = await submitApplication(context, body, ip);
    const { id, email, createdAt } = application;
    response.status(isNew ? 201 : 200).json({ id, email, createdAt });
  });

  return router;
}
