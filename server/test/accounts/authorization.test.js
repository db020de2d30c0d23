// Walks openapi.yaml, so a new operation is covered as soon as it is described there.
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildGuest, createSignedInUser } from '../factories/users.js';
import { OPERATIONS } from '../support/operations.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

// An operation that omits `security` by mistake fails the test of this list.
const PUBLIC_OPERATION_IDS = [
  'askAssistant',
  'checkAddress',
  'createApplication',
  'createSession',
  'getDownload',
  'getHealth',
  'getLocationRating',
  'getNewsPost',
  'getNewsPostWebPage',
  'getOrganization',
  'getPublicFile',
  'getVideo',
  'listAcceptedCategories',
  'listEvents',
  'listLocations',
  'listNewsPosts',
  'listNewsletters',
  'listVideos',
  'requestSignInCode',
  'suggestAddresses',
];

const server = setUpTestServer();

/** Lists the operations that are closed to a caller who satisfies only `callerSchemes`. */
function listForbiddenOperations(callerSchemes) {
  const isSatisfied = (requirement) =>
    Object.keys(requirement).every((scheme) => callerSchemes.includes(scheme));
  return OPERATIONS.filter(({ security }) => security.length > 0 && !security.some(isSatisfied));
}

async function expectRefusals(operations, headers, expectedProblem) {
  expect(operations).not.toHaveLength(0);
  for (const { operationId, method, path } of operations) {
    const url = path.replace(/{[^}]+}/g, () => randomUUID());
    const response = await server.api[method](url).set(headers);
    expect.soft(response.body, operationId).toMatchObject(expectedProblem);
  }
}

describe('authorization of the operations in openapi.yaml', () => {
  it('leaves only the listed operations public', () => {
    const protectedOperations = listForbiddenOperations([]);

    const publicIds = OPERATIONS.filter(
      (operation) => !protectedOperations.includes(operation),
    ).map(({ operationId }) => operationId);

    expect(publicIds.sort()).toEqual(PUBLIC_OPERATION_IDS);
  });

  it('refuses every protected operation to a caller with no token', () =>
    expectRefusals(listForbiddenOperations([]), {}, { status: 401, code: 'unauthenticated' }));

  it('refuses every account operation to a guest', async () => {
    const operations = listForbiddenOperations(['installation']);

    await expectRefusals(operations, buildGuest().headers, {
      status: 401,
      code: 'unauthenticated',
    });
  });

  it('refuses every protected operation to a revoked session', async () => {
    const { headers } = await createSignedInUser(server, { role: 'staff' });
    await server.api.delete('/sessions/current').set(headers);

    await expectRefusals(
      listForbiddenOperations([]),
      { ...buildGuest().headers, ...headers },
      { status: 401 },
    );
  });

  it.each(['volunteer', 'member'])('refuses every staff operation to a %s', async (role) => {
    const { headers } = await createSignedInUser(server, { role });
    const operations = listForbiddenOperations(['installation', 'session', 'activeAccount']);

    await expectRefusals(operations, headers, { status: 403, code: 'forbidden' });
  });

  it('refuses every staff and member operation to a closed staff account', async () => {
    const { headers } = await createSignedInUser(server, {
      role: 'staff',
      accountStatus: 'closed',
    });
    const operations = listForbiddenOperations(['installation', 'session']);

    await expectRefusals(operations, headers, { status: 403, code: 'account_closed' });
  });
});
