import { hashToken } from '../secrets.js';
import { isOwnedBy } from './ownership.js';
import { ID_CONFLICT, Problem } from './problems.js';

function sortKeys(_key, value) {
  if (value?.constructor !== Object) return value;
  return Object.fromEntries(
    Object.entries(value).sort(([first], [second]) => (first < second ? -1 : 1)),
  );
}

/** Returns a digest of a request body that does not depend on the order of its keys. */
export function hashRequestBody(body) {
  return hashToken(JSON.stringify(body, sortKeys));
}

/** Throws id_conflict unless `owner` created `record` from the same `body`. */
export function assertSameRequest(record, owner, body) {
  if (!isOwnedBy(record, owner) || record.requestHash !== hashRequestBody(body)) {
    throw new Problem(ID_CONFLICT, `id ${record.id} was used with another owner or body`);
  }
}
