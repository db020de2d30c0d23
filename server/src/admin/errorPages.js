import { toProblem } from '../http/errorHandler.js';
import { NOT_FOUND, Problem } from '../http/problems.js';

const INVALID_CSRF_TOKEN = {
  status: 403,
  code: 'invalid_csrf_token',
  title: 'This form has expired.',
};

const ADVICE_BY_CODE = {
  invalid_csrf_token: 'Nothing was saved. Go back, copy what you typed, and reload the page.',
  not_found: 'It may have been deleted, or the link may be incomplete.',
  internal_error: 'Go back and try again in a moment.',
};

export function rejectUnknownPath() {
  throw new Problem(NOT_FOUND, 'no admin route matches the path');
}

export function createErrorPageHandler({ logger }) {
  return function renderErrorPage(error, request, response, next) {
    if (response.headersSent) {
      next(error);
      return;
    }
    const problem =
      error.code === 'EBADCSRFTOKEN' ? new Problem(INVALID_CSRF_TOKEN) : toProblem(error, request);
    if (problem.status >= 500) logger.error({ err: error }, 'admin request failed');
    response.removeHeader('Content-Disposition');
    response.status(problem.status).type('html');
    response.render('views/error', {
      title: problem.title,
      advice: ADVICE_BY_CODE[problem.code] ?? 'Nothing was changed.',
    });
  };
}
