import {
  ACCOUNT_CLOSED,
  FORBIDDEN,
  INTERNAL_ERROR,
  INVALID_REQUEST,
  METHOD_NOT_ALLOWED,
  NOT_FOUND,
  PAYLOAD_TOO_LARGE,
  Problem,
  UNAUTHENTICATED,
  UNSUPPORTED_MEDIA_TYPE,
} from './problems.js';

const MIDDLEWARE_PROBLEM_TYPES = [
  INVALID_REQUEST,
  UNAUTHENTICATED,
  FORBIDDEN,
  NOT_FOUND,
  METHOD_NOT_ALLOWED,
  PAYLOAD_TOO_LARGE,
  UNSUPPORTED_MEDIA_TYPE,
];

/** Converts an error from a service, the body parser or the OpenAPI validator to a Problem. */
export function toProblem(error, request) {
  if (error instanceof Problem) return error;
  if (error.status === 403 && request.user?.accountStatus === 'closed') {
    return new Problem(ACCOUNT_CLOSED);
  }
  const problemType = MIDDLEWARE_PROBLEM_TYPES.find(({ status }) => status === error.status);
  if (!problemType) return new Problem(INTERNAL_ERROR);
  const errors = error.errors?.map(({ path, message }) => ({ path, message }));
  return new Problem(problemType, error.message, problemType === INVALID_REQUEST ? { errors } : {});
}

export function createErrorHandler({ logger }) {
  return function handleError(error, request, response, _next) {
    const problem = toProblem(error, request);
    // Any other problem was thrown on purpose, and the request log has its status.
    if (problem.code === INTERNAL_ERROR.code) logger.error({ err: error }, 'request failed');
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const { retryAfterSeconds } = problem.extensions;
    if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
    response.status(problem.status).type('application/problem+json').send(JSON.stringify(problem));
  };
}
