import express from 'express';
import { createAssetRouter } from './assets.js';
import { createAuditAdminRouter } from './audit/routes.js';
import { createCategoryAdminRouter } from './categories/routes.js';
import { createContentAdminRouter } from './content/routes.js';
import { createDocumentAdminRouter } from './documents/routes.js';
import { createEquipmentAdminRouter } from './equipment/routes.js';
import { createErrorPageHandler, rejectUnknownPath } from './errorPages.js';
import { createEventAdminRouter } from './events/routes.js';
import { createFaqAdminRouter } from './faq/routes.js';
import { parseMultipartForm, parseUrlEncodedForm, rejectNulCharacters } from './forms/parsers.js';
import { createImportAdminRouter } from './imports/routes.js';
import { createLocationAdminRouter } from './locations/routes.js';
import { createNavigationLoader } from './navigation.js';
import { createPeopleAdminRouter } from './people/routes.js';
import { createPickupAdminRouter } from './pickups/routes.js';
import { createReceiptAdminRouter } from './receipts/routes.js';
import { createReportAdminRouter } from './reports/routes.js';
import { createSessionLoader, createStaffGuard, requireCsrfToken } from './sessions.js';
import { createSettingsAdminRouter } from './settings/routes.js';
import { createShiftAdminRouter } from './shifts/routes.js';
import { createSignInRouter, createSignOutRouter } from './sign-in/routes.js';
import { configureTemplates } from './templates.js';
import { createTodayAdminRouter } from './today/routes.js';

function disableCaching(_request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

/** Creates the staff site, an Express sub-app with its own view engine, to mount at /admin. */
export function createAdminRouter(context) {
  const admin = express().disable('x-powered-by');
  configureTemplates(admin);

  admin.use('/assets', createAssetRouter());
  admin.use(disableCaching, createSessionLoader(context), parseUrlEncodedForm);
  admin.use('/sign-in', rejectNulCharacters, requireCsrfToken);
  admin.use(createSignInRouter(context));

  // The guard precedes multer so that only staff can upload. multer precedes the CSRF check
  // because the token is a field of the form.
  admin.use(createStaffGuard(context), createNavigationLoader(context));
  admin.use(parseMultipartForm, rejectNulCharacters, requireCsrfToken);
  admin.use(
    createAuditAdminRouter(context),
    createCategoryAdminRouter(context),
    createContentAdminRouter(context),
    createDocumentAdminRouter(context),
    createEquipmentAdminRouter(context),
    createEventAdminRouter(context),
    createFaqAdminRouter(context),
    createImportAdminRouter(context),
    createLocationAdminRouter(context),
    createPeopleAdminRouter(context),
    createPickupAdminRouter(context),
    createReceiptAdminRouter(context),
    createReportAdminRouter(context),
    createSettingsAdminRouter(context),
    createShiftAdminRouter(context),
    createSignOutRouter(context),
    createTodayAdminRouter(context),
  );

  admin.use(rejectUnknownPath, createErrorPageHandler(context));
  return admin;
}
