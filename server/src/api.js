import { Router } from 'express';
import { createAcceptedCategoryRouter } from './features/accepted-categories/routes.js';
import { createAccountRouter } from './features/accounts/routes.js';
import { createApplicationRouter } from './features/applications/routes.js';
import { createAssistantRouter } from './features/assistant/routes.js';
import { createBadgeRouter } from './features/badges/routes.js';
import { createCorrectionRouter } from './features/corrections/routes.js';
import { createDocumentRouter } from './features/documents/routes.js';
import { createDownloadRouter } from './features/downloads/routes.js';
import { createEquipmentRequestRouter } from './features/equipment-requests/routes.js';
import { createEventRouter } from './features/events/routes.js';
import { createFileRouter } from './features/files/routes.js';
import { createGeoRouter } from './features/geo/routes.js';
import { createHealthRouter } from './features/health/routes.js';
import { createLocationRouter } from './features/locations/routes.js';
import { createNewsRouter } from './features/news/routes.js';
import { createNewsletterRouter } from './features/newsletters/routes.js';
import { createNotificationRouter } from './features/notifications/routes.js';
import { createOrganizationRouter } from './features/organization/routes.js';
import { createPhotoRouter } from './features/photos/routes.js';
import { createPickupRouter } from './features/pickups/routes.js';
import { createReceiptRouter } from './features/receipts/routes.js';
import { createSessionRouter } from './features/sessions/routes.js';
import { createShiftRouter } from './features/shifts/routes.js';
import { createSummaryRouter } from './features/summary/routes.js';
import { createVideoRouter } from './features/videos/routes.js';
import { createAuthentication } from './http/authentication.js';
import { createRequestValidation } from './http/requestValidation.js';

/** Creates the router for every operation in openapi.yaml. */
export function createApiRouter(context, { validateResponses }) {
  const router = Router();
  router.use(createAuthentication(context));
  router.use(createRequestValidation({ validateResponses }));
  router.use(
    createAcceptedCategoryRouter(context),
    createAccountRouter(context),
    createApplicationRouter(context),
    createAssistantRouter(context),
    createBadgeRouter(context),
    createCorrectionRouter(context),
    createDocumentRouter(context),
    createDownloadRouter(context),
    createEquipmentRequestRouter(context),
    createEventRouter(context),
    createFileRouter(context),
    createGeoRouter(context),
    createHealthRouter(context),
    createLocationRouter(context),
    createNewsRouter(context),
    createNewsletterRouter(context),
    createNotificationRouter(context),
    createOrganizationRouter(context),
    createPhotoRouter(context),
    createPickupRouter(context),
    createReceiptRouter(context),
    createSessionRouter(context),
    createShiftRouter(context),
    createSummaryRouter(context),
    createVideoRouter(context),
  );
  return router;
}
