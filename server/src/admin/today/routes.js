import { createSectionRouter } from '../sectionRouter.js';

export function createTodayAdminRouter(context) {
  const router = createSectionRouter();

  router.get('/', (_request, response) => {
    response.render('today/today', { now: context.clock.now() });
  });

  return router;
}
