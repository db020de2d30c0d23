import { createSectionRouter } from '../sectionRouter.js';

export function createPeopleAdminRouter(_context) {
  return createSectionRouter();
}
