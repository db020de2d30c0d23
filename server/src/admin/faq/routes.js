import { createSectionRouter } from '../sectionRouter.js';

export function createFaqAdminRouter(_context) {
  return createSectionRouter();
}
