/**
 * An error that is sent as RFC 9457 problem JSON. Clients rely on `code`; `title` is plain
 * language, which the admin site shows; `detail` is for programmers. This module holds the general
 * problem types, and each feature's problems.js holds its own.
 */
export class Problem extends Error {
  constructor({ status, code, title }, detail = title, extensions = {}) {
    super(detail);
    this.name = 'Problem';
    this.status = status;
    this.code = code;
    this.title = title;
    this.extensions = extensions;
  }

  toJSON() {
    const { status, code, title, message: detail, extensions } = this;
    return { type: `urn:respruce:problem:${code}`, title, status, code, detail, ...extensions };
  }
}

export const INVALID_REQUEST = {
  status: 400,
  code: 'invalid_request',
  title: 'The request is not valid.',
};
export const UNAUTHENTICATED = {
  status: 401,
  code: 'unauthenticated',
  title: 'Sign in to continue.',
};
export const FORBIDDEN = { status: 403, code: 'forbidden', title: 'Only staff can do this.' };
export const ACCOUNT_CLOSED = {
  status: 403,
  code: 'account_closed',
  title: 'This account is closed.',
};
export const NOT_FOUND = { status: 404, code: 'not_found', title: 'That could not be found.' };
export const METHOD_NOT_ALLOWED = {
  status: 405,
  code: 'method_not_allowed',
  title: 'That method is not allowed here.',
};
export const ID_CONFLICT = {
  status: 409,
  code: 'id_conflict',
  title: 'That id belongs to a different request.',
};
export const STATUS_CONFLICT = {
  status: 409,
  code: 'status_conflict',
  title: 'Its status has changed, so this can no longer be done.',
};
export const PAYLOAD_TOO_LARGE = {
  status: 413,
  code: 'payload_too_large',
  title: 'That is too large to send.',
};
export const UNSUPPORTED_MEDIA_TYPE = {
  status: 415,
  code: 'unsupported_media_type',
  title: 'That kind of content is not supported.',
};
export const INVALID_EMAIL = {
  status: 422,
  code: 'invalid_email',
  title: 'That is not a valid e-mail address.',
};
export const RATE_LIMITED = {
  status: 429,
  code: 'rate_limited',
  title: 'Too many tries. Wait a little and try again.',
};
export const INTERNAL_ERROR = {
  status: 500,
  code: 'internal_error',
  title: 'Something went wrong on our side.',
};
export const SERVICE_UNAVAILABLE = {
  status: 503,
  code: 'service_unavailable',
  title: 'The service is unavailable right now.',
};

/** Returns `record`, or throws not_found if it is missing. `description` is like "receipt 42". */
export function requireRecord(record, description) {
  if (!record) throw new Problem(NOT_FOUND, `${description} does not exist`);
  return record;
}
