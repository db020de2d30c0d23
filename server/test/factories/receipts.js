import { issueReceipt } from '../../src/features/receipts/service.js';

/** Issues a receipt as staff would. Call `completeOrganization` first. */
export function createReceipt(context, { donatedAt, ...overrides } = {}) {
  return issueReceipt(context, {
    source: 'walk_in',
    site: { name: 'Westbrook warehouse', address: '12 Millrace Way, Westbrook, ME 04092' },
    donorName: 'Alex Morin',
    email: 'alex@example.org',
    items: [{ category: 'Laptops', qty: 2, condition: 'working', description: 'ThinkPad T480' }],
    donatedAt: new Date(donatedAt ?? context.clock.now()),
    ...overrides,
  });
}
