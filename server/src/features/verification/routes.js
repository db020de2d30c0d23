import { Router } from 'express';
import { toProblem } from '../../http/errorHandler.js';
import { requireRecord } from '../../http/problems.js';
import { consumeRateLimit } from '../../http/rateLimits.js';
import { BANNERS, sendPage } from './page.js';
import { findPublicSummary } from './service.js';

const IP_ADDRESS_LIMIT = { name: 'verifications_per_ip', maxCount: 300, windowSeconds: 600 };

export function createVerificationPageRouter(context) {
  const router = Router();

  router.get('/{:code}', async ({ params, query, ip }, response) => {
    const code = params.code ?? String(query.code ?? '');
    if (code === '') return sendPage(response, BANNERS.form);

    response.locals.code = code;
    await consumeRateLimit(context, IP_ADDRESS_LIMIT, ip);
    const summary = requireRecord(
      await findPublicSummary(context, code),
      'a document with this code',
    );
    return sendPage(response, summary.isVoid ? BANNERS.void : BANNERS.valid, { summary });
  });

  router.use((error, request, response, _next) => {
    const { status, extensions } = toProblem(error, request);
    const { code } = response.locals;
    if (status === 429) {
      response.status(429).set('Retry-After', String(extensions.retryAfterSeconds));
      sendPage(response, BANNERS.rateLimited, { code });
    } else if (status >= 500) {
      context.logger.error({ err: error }, 'verification page failed');
      sendPage(response.status(status), BANNERS.failed, { code });
    } else {
      sendPage(response.status(404), BANNERS.unknown, { code });
    }
  });

  return router;
}
