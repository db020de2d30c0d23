import { randomUUID } from 'node:crypto';
import { insertEquipmentRequest } from '../../src/features/equipment-requests/queries.js';

export { decideEquipmentRequest } from '../../src/features/equipment-requests/service.js';

export function createEquipmentRequest(context, { status = 'submitted', ...overrides } = {}) {
  const now = context.clock.now();
  return insertEquipmentRequest(context, {
    id: randomUUID(),
    org: 'Harborview Middle School',
    itemType: 'Laptops',
    qty: 12,
    purpose: 'An after-school coding club.',
    status,
    createdAt: now,
    approvedAt: ['approved', 'fulfilled'].includes(status) ? now : null,
    closedAt: ['submitted', 'approved'].includes(status) ? null : now,
    ...overrides,
  });
}
