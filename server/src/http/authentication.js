import { findSessionUser } from '../features/sessions/tokens.js';
import { hashToken } from '../secrets.js';
import { ACCOUNT_CLOSED, FORBIDDEN, Problem, UNAUTHENTICATED } from './problems.js';

const INSTALLATION_TOKEN_PATTERN = /^\S{22,200}$/;

/**
 * Sets `request.user` and `request.sessionToken` from the Bearer token, and `request.owner` from
 * that and X-Installation-Token. It runs before the OpenAPI validator, which would report a
 * database failure inside a security handler as a 401.
 */
export function createAuthentication(context) {
  return async function authenticateRequest(request, response, next) {
    const authorization = request.get('Authorization');
    if (authorization) {
      request.sessionToken = authorization.replace(/^Bearer /i, '');
      request.user = await findSessionUser(context, request.sessionToken);
      if (!request.user) {
        throw new Problem(UNAUTHENTICATED, 'the session token is unknown, revoked or expired');
      }
    }

    const installationToken = request.get('X-Installation-Token') ?? '';
    request.owner = {
      userId: request.user?.id ?? null,
      installationHash: INSTALLATION_TOKEN_PATTERN.test(installationToken)
        ? hashToken(installationToken)
        : null,
    };

    // Keeps private responses out of the phone's HTTP cache, which outlives a sign-out.
    response.set('Cache-Control', 'no-store');
    next();
  };
}

function hasActiveAccount({ user }) {
  if (user?.accountStatus === 'closed') throw new Problem(ACCOUNT_CLOSED);
  return Boolean(user);
}

/** Throws forbidden unless `user` is staff, and account_closed unless the account is active. */
export function assertActiveStaff({ role, accountStatus }) {
  if (role !== 'staff') throw new Problem(FORBIDDEN);
  if (accountStatus === 'closed') throw new Problem(ACCOUNT_CLOSED);
}

function hasStaffAccount({ user }) {
  if (user) assertActiveStaff(user);
  return Boolean(user);
}

/** One handler per security scheme in openapi.yaml. Returning false gives a 401. */
export const SECURITY_HANDLERS = {
  installation: (request) => request.owner.installationHash !== null,
  session: (request) => Boolean(request.user),
  activeAccount: hasActiveAccount,
  staff: hasStaffAccount,
};
