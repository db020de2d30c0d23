import { Router } from 'express';
import { requireRecord } from '../../http/problems.js';
import { findPublicFile } from './queries.js';

export function createFileRouter(context) {
  const router = Router();

  router.get('/files/:id', async (request, response) => {
    const { id } = request.params;
    const file = requireRecord(await findPublicFile(context, id), `public file ${id}`);
    response.set('Cache-Control', 'public, max-age=31536000, immutable');
    response.type(file.contentType).send(file.content);
  });

  return router;
}
