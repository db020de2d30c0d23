import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { createPassEnvironment } from '../../dev/passCertificate.js';
import { completeOrganization } from '../factories/organization.js';
import { callOperation, OPERATIONS } from '../support/operations.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { buildValidRequest } from '../support/validRequests/index.js';

const SEED = 20270108;

const MALFORMED_VALUES = [
  ...[undefined, null, true, [], {}, [null], '', ' ', '\u200b'],
  ...['a\0b', '\ud83d', "%_\\'?", '__proto__', 'x'.repeat(2000), '9'.repeat(30)],
  ...[-1, 0, 1.5, 2 ** 31, 1e308, 5e-324],
  ...['2027-02-30', '0000-00-00', '1900-01-01', '2999-12-31', '2027-13'],
  ...['2027-02-30T12:00:00Z', '2016-12-31T23:59:60Z', '1900-01-01T00:00:00+14:00'],
  JSON.parse('['.repeat(500) + ']'.repeat(500)),
  ...fc.sample(fc.oneof(fc.string({ unit: 'binary' }), fc.double()), { seed: SEED, numRuns: 6 }),
];

const MALFORMED_HEADERS = [
  { Authorization: 'Bearer' },
  { 'Content-Type': 'application/json; charset=unknown' },
  { 'Content-Type': 'text/plain' },
  { 'Content-Encoding': 'gzip' },
  { 'X-Installation-Token': 'ÿ'.repeat(300), 'X-Device-Id': 'ÿ', 'X-Push-Token': 'ÿ' },
];

const server = setUpTestServer(createPassEnvironment());

beforeEach(() => completeOrganization(server));

/** Returns copies of `container` in which one value, at any depth, is malformed. */
function malformMembers(container) {
  if (!Array.isArray(container) && container?.constructor !== Object) return [];
  return Object.entries(container).flatMap(([key, value]) =>
    [...MALFORMED_VALUES, ...malformMembers(value)].map((malformedValue) =>
      Array.isArray(container)
        ? container.with(key, malformedValue)
        : { ...container, [key]: malformedValue },
    ),
  );
}

function malformBody(body) {
  if (body === undefined) return [];
  if (Buffer.isBuffer(body)) return [undefined, {}, Buffer.alloc(0), body.subarray(0, 200)];
  return [...MALFORMED_VALUES, { ...body, padding: 'x'.repeat(110_000) }, ...malformMembers(body)];
}

function listMalformations({ params, query, headers, body }) {
  return [
    { query: { unknown: '\0' } },
    ...MALFORMED_HEADERS.map((changes) => ({ headers: { ...headers, ...changes } })),
    ...malformMembers(params).map((malformedParams) => ({ params: malformedParams })),
    ...malformMembers(query).map((malformedQuery) => ({ query: malformedQuery })),
    ...malformBody(body).map((malformedBody) => ({ body: malformedBody })),
  ];
}

describe.each(OPERATIONS)('$method $path', ({ operationId, method }) => {
  it('accepts the request that the malformed ones start from', async () => {
    const request = await buildValidRequest(server, operationId);

    const { status, content } = await callOperation(server.url, operationId, request);

    expect(status, String(content)).toBeLessThan(300);
  });

  it('answers no malformed request with a 5xx', { timeout: 120_000 }, async () => {
    let request = await buildValidRequest(server, operationId);
    let malformations = listMalformations(request);
    const failures = [];

    for (const index of malformations.keys()) {
      const { status } = await callOperation(server.url, operationId, {
        ...request,
        ...malformations[index],
      });
      if (status >= 500) failures.push(JSON.stringify(malformations[index]).slice(0, 400));
      // Otherwise a rate limit or a used id would turn later requests away before their handler.
      if (status !== 400) await server.database('rateLimits').delete();
      if (status < 300 && method !== 'get') {
        request = await buildValidRequest(server, operationId);
        malformations = listMalformations(request);
      }
    }

    expect(failures).toEqual([]);
  });
});
