import { createSectionRouter } from '../sectionRouter.js';

export function createPickupAdminRouter(_context) {
  return createSectionRouter();
}
