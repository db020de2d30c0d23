import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { createAdminRouter } from './admin/router.js';
import { createApiRouter } from './api.js';
import { createVerificationPageRouter } from './features/verification/routes.js';
import { createErrorHandler } from './http/errorHandler.js';
import { createRequestLogger } from './http/requestLogger.js';

export function createApp(context, { validateResponses = false } = {}) {
  const app = express();
  app.set('trust proxy', context.config.trustedProxyCount);

  // Over plain HTTP, upgrade-insecure-requests would break the admin site's forms and styles.
  const isHttps = context.config.publicBaseUrl.startsWith('https:');
  const directives = { upgradeInsecureRequests: isHttps ? [] : null };

  app.use(createRequestLogger(context));
  app.use(
    helmet({
      contentSecurityPolicy: { directives },
      crossOriginResourcePolicy: { policy: 'same-site' },
    }),
  );
  app.use(compression());
  app.use('/admin', createAdminRouter(context));
  app.use('/verify', createVerificationPageRouter(context));
  app.use(createApiRouter(context, { validateResponses }));
  app.use(createErrorHandler(context));
  return app;
}
