import { Router } from 'express';
import { requireRecord } from '../../http/problems.js';
import { findDownload } from './service.js';

export function createDownloadRouter(context) {
  const router = Router();

  router.get('/downloads/:token', async (request, response) => {
    const download = requireRecord(
      await findDownload(context, request.params.token),
      'an unexpired download with this token',
    );
    response.attachment(download.fileName).type(download.contentType).send(download.content);
  });

  return router;
}
