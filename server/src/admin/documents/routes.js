import { createSectionRouter } from '../sectionRouter.js';

export function createDocumentAdminRouter(_context) {
  return createSectionRouter();
}
