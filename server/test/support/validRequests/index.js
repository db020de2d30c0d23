import { createSignedInUser } from '../../factories/users.js';
import { ACCOUNT_REQUESTS } from './accountRequests.js';
import { CONTENT_REQUESTS } from './contentRequests.js';
import { DONATION_REQUESTS } from './donationRequests.js';
import { VOLUNTEER_REQUESTS } from './volunteerRequests.js';

// One builder per operationId: `(context, user)` creates the records that the request refers to.
const REQUEST_BUILDERS = {
  ...ACCOUNT_REQUESTS,
  ...CONTENT_REQUESTS,
  ...DONATION_REQUESTS,
  ...VOLUNTEER_REQUESTS,
};

/**
 * Builds a request for `callOperation` that succeeds. `session` must be a staff account's, and is
 * a new one by default. The organization must be complete and wallet passes configured.
 */
export async function buildValidRequest(context, operationId, session) {
  const { user, headers } = session ?? (await createSignedInUser(context, { role: 'staff' }));
  const request = await REQUEST_BUILDERS[operationId](context, user);
  return { ...request, headers: { ...headers, ...request.headers } };
}
