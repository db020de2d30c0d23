import { createSectionRouter } from '../sectionRouter.js';

export function createShiftAdminRouter(_context) {
  return createSectionRouter();
}
