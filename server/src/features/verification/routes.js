import { fileURLToPath } from 'node:url';
import { Router } from 'express';
import nunjucks from 'nunjucks';
import { BRAND_COLORS, BRAND_NAME } from '../../brand.js';
import { toProblem } from '../../http/errorHandler.js';
import { requireRecord } from '../../http/problems.js';
import { consumeRateLimit } from '../../http/rateLimits.js';
import { getIconPath } from '../../icons.js';
import { findPublicSummary } from './service.js';

const IP_ADDRESS_LIMIT = { name: 'verifications_per_ip', maxCount: 300, windowSeconds: 600 };

const templates = new nunjucks.Environment(
  new nunjucks.FileSystemLoader(fileURLToPath(new URL('.', import.meta.url))),
  { autoescape: true },
);

const BANNERS = {
  form: {
    tone: 'neutral',
    icon: getIconPath('shield-search'),
    heading: 'Verify a document',
    text: 'Enter the code from the bottom of a Respruce receipt, letter, statement or certificate.',
  },
  valid: {
    tone: 'valid',
    icon: getIconPath('check-decagram'),
    heading: 'Valid',
    text: 'We issued this document. Check that your copy matches the details below.',
  },
  void: {
    tone: 'void',
    icon: getIconPath('close-octagon'),
    heading: 'Void',
    text: 'We issued this document and have since withdrawn it. Ask its holder for a current one.',
  },
  unknown: {
    tone: 'warning',
    icon: getIconPath('alert-circle-outline'),
    heading: 'No document has this code',
    text: 'Check each character and try again. If the code is right, we cannot vouch for the document.',
  },
  rateLimited: {
    tone: 'warning',
    icon: getIconPath('alert-circle-outline'),
    heading: 'Too many checks',
    text: 'Wait 10 minutes, then try again.',
  },
  failed: {
    tone: 'warning',
    icon: getIconPath('alert-circle-outline'),
    heading: "We can't check this right now",
    text: 'Something went wrong on our side. Try again in a moment.',
  },
};

function sendPage(response, banner, values) {
  response.set({ 'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex' }).send(
    templates.render('page.njk', {
      ...values,
      banner,
      brandName: BRAND_NAME,
      colors: BRAND_COLORS,
    }),
  );
}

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
