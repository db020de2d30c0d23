import { Router } from 'express';
import { getPublicFileUrl } from '../files/urls.js';
import { listNewsletters } from './queries.js';

export function createNewsletterRouter(context) {
  const router = Router();

  function serializeNewsletter({ id, title, issueDate, pdfFileId, sizeBytes, coverFileId }) {
    return {
      id,
      year: Number(issueDate.slice(0, 4)),
      title,
      issueDate,
      pdfUrl: getPublicFileUrl(context, pdfFileId),
      sizeBytes,
      coverUrl: getPublicFileUrl(context, coverFileId),
    };
  }

  router.get('/newsletters', async (_request, response) => {
    const newsletters = await listNewsletters(context);
    response.json({ items: newsletters.map(serializeNewsletter) });
  });

  return router;
}
