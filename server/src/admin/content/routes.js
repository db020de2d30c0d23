import { createSectionRouter } from '../sectionRouter.js';

export function createContentAdminRouter(_context) {
  return createSectionRouter();
}
