import { fileURLToPath } from 'node:url';
import { isLocalDate } from '@respruce/rules';
import express from 'express';
import OpenApiValidator from 'express-openapi-validator';
import { SECURITY_HANDLERS } from './authentication.js';
import { INVALID_REQUEST, Problem } from './problems.js';

export const OPENAPI_PATH = fileURLToPath(new URL('../../openapi.yaml', import.meta.url));

const JSON_BODY_LIMIT = '100kb';
const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
const TIME_SUFFIX_PATTERN =
  /^T([01]\d|2[0-3])(:[0-5]\d){2}(\.\d{1,9})?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;

export function isUuid(text) {
  return UUID_PATTERN.test(text);
}

export function isDateTime(text) {
  return isLocalDate(text.slice(0, 10)) && TIME_SUFFIX_PATTERN.test(text.slice(10));
}

// The validator's own formats accept February 30, leap seconds and "urn:uuid:" prefixes, which
// Date and PostgreSQL do not.
const FORMATS = {
  date: { type: 'string', validate: isLocalDate },
  'date-time': { type: 'string', validate: isDateTime },
  uuid: { type: 'string', validate: isUuid },
};

// PostgreSQL stores neither NUL characters nor unpaired surrogates.
function rejectUnstorableText(key, value) {
  if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
    throw new SyntaxError(`"${key}" must not contain a NUL character or an unpaired surrogate`);
  }
  return value;
}

function rejectNulInUrl(request, _response, next) {
  if (request.url.includes('%00')) {
    throw new Problem(INVALID_REQUEST, 'the URL must not contain a NUL character');
  }
  next();
}

export function createRequestValidation({ validateResponses }) {
  return [
    rejectNulInUrl,
    express.json({ limit: JSON_BODY_LIMIT, reviver: rejectUnstorableText }),
    OpenApiValidator.middleware({
      apiSpec: OPENAPI_PATH,
      fileUploader: false,
      formats: FORMATS,
      ajvFormats: ['uri'],
      validateResponses,
      validateSecurity: { handlers: SECURITY_HANDLERS },
    }),
  ];
}
