import { Router } from 'express';
import { getOwnerKey } from '../../http/ownership.js';
import { requireRecord } from '../../http/problems.js';
import { consumeRateLimit } from '../../http/rateLimits.js';
import { createDownloadLink } from '../downloads/service.js';
import { findOwnedPickup } from '../pickups/queries.js';
import { getCertificateState } from './certificates.js';
import { renderDocumentFile } from './content/index.js';
import { issueGivingStatement } from './givingStatements.js';
import { issueHoursLetter, previewHoursLetter } from './hoursLetters.js';
import { findValidCertificate } from './queries.js';

const PDF_LIMIT = { name: 'documents_per_owner', maxCount: 30, windowSeconds: 3600 };

export function createDocumentRouter(context) {
  const router = Router();

  async function limitPdfRequests({ owner }, _response, next) {
    await consumeRateLimit(context, PDF_LIMIT, getOwnerKey(owner));
    next();
  }

  async function sendDownloadLink(response, { userId }, document) {
    const file = await renderDocumentFile(context, document);
    response.status(201).json(await createDownloadLink(context, file, userId));
  }

  async function requireOwnedPickup({ owner, params: { id } }) {
    return requireRecord(await findOwnedPickup(context, owner, id), `pickup ${id}`);
  }

  router.get('/hours-letters/preview', async ({ user, query }, response) => {
    response.json(await previewHoursLetter(context, user.id, query));
  });

  router.post('/hours-letters', limitPdfRequests, async ({ owner, body }, response) => {
    await sendDownloadLink(response, owner, await issueHoursLetter(context, owner.userId, body));
  });

  router.post('/giving-statements', limitPdfRequests, async ({ owner, user, body }, response) => {
    const statement = await issueGivingStatement(context, { owner, user }, body.taxYear);
    await sendDownloadLink(response, owner, statement);
  });

  router.get('/pickups/:id/certificate', async (request, response) => {
    response.json(await getCertificateState(context, await requireOwnedPickup(request)));
  });

  router.post('/pickups/:id/certificate/pdf-link', limitPdfRequests, async (request, response) => {
    const { id } = await requireOwnedPickup(request);
    const certificate = await findValidCertificate(context, id);
    await sendDownloadLink(
      response,
      request.owner,
      requireRecord(certificate, `a valid certificate for pickup ${id}`),
    );
  });

  return router;
}
