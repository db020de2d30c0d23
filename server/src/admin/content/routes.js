import { createSectionRouter } from '../sectionRouter.js';
import { createNewsletterAdminRouter } from './newsletterRoutes.js';
import { createNewsPreviewRouter } from './newsPreviewRoutes.js';
import { createNewsAdminRouter } from './newsRoutes.js';
import { createVideoAdminRouter } from './videoRoutes.js';

/** The form for a new record posts to a fresh id, so submitting it twice creates one record. */
export function createContentAdminRouter(context) {
  const router = createSectionRouter();
  router.get('/content', (_request, response) => response.redirect('/admin/content/news'));
  router.use(
    createNewsAdminRouter(context),
    createNewsPreviewRouter(context),
    createNewsletterAdminRouter(context),
    createVideoAdminRouter(context),
  );
  return router;
}
