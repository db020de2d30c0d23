import { createSectionRouter } from '../sectionRouter.js';

export function createEquipmentAdminRouter(_context) {
  return createSectionRouter();
}
