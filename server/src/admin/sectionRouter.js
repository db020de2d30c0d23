import { Router } from 'express';
import { NOT_FOUND, Problem } from '../http/problems.js';
import { isUuid } from '../http/requestValidation.js';

function requireUuid(_request, _response, next, value, name) {
  next(isUuid(value) ? undefined : new Problem(NOT_FOUND, `${name} must be a UUID`));
}

/** Creates a router that answers 404 when `:id`, or another named parameter, is not a UUID. */
export function createSectionRouter(...uuidParameterNames) {
  const router = Router();
  for (const name of ['id', ...uuidParameterNames]) router.param(name, requireUuid);
  return router;
}
