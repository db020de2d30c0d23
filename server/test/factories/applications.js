import { randomUUID } from 'node:crypto';
import { insertApplication } from '../../src/features/applications/queries.js';
import { hashRequestBody } from '../../src/http/idempotency.js';

export function createApplication(context, overrides = {}) {
  return insertApplication(context, {
    id: randomUUID(),
    requestHash: hashRequestBody(overrides),
    displayName: 'Hannah Doucette',
    email: 'hannah@example.org',
    role: 'volunteer',
    message: 'I can come on Saturdays.',
    createdAt: context.clock.now(),
    ...overrides,
  });
}
