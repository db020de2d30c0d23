import { createSectionRouter } from '../sectionRouter.js';

export function createEventAdminRouter(_context) {
  return createSectionRouter();
}
