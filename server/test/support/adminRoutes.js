import { createAdminRouter } from '../../src/admin/router.js';

function listRoutes(router) {
  return router.stack.flatMap(({ route, handle }) => {
    if (!route) return handle.stack ? listRoutes(handle) : [];
    return [route.path]
      .flat()
      .flatMap((path) => Object.keys(route.methods).map((method) => ({ method, path })));
  });
}

/** Lists the `{ method, path }` of every admin route. Paths omit /admin. */
export function listAdminRoutes(context) {
  return listRoutes(createAdminRouter(context).router);
}
