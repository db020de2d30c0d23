import { promisify } from 'node:util';
import { HOUR_MS } from '@respruce/rules';
import connectPgSimple from 'connect-pg-simple';
import { csrfSync } from 'csrf-sync';
import session from 'express-session';
import { createSessionToken } from '../features/sessions/tokens.js';
import { assertActiveStaff } from '../http/authentication.js';
import { hashToken } from '../secrets.js';

const IDLE_TIMEOUT_MS = 12 * HOUR_MS;

const PostgresStore = connectPgSimple(session);

const csrf = csrfSync({ size: 32, getTokenFromRequest: (request) => request.body?.csrfToken });

export const requireCsrfToken = csrf.csrfSynchronisedProtection;

/** Presents knex's connection pool as the `pg.Pool` that connect-pg-simple expects. */
function adaptPool({ client }) {
  return {
    async query(sql, values) {
      const connection = await client.acquireConnection();
      try {
        return await connection.query(sql, values);
      } finally {
        await client.releaseConnection(connection);
      }
    },
  };
}

function exposeSessionToTemplates(request, response, next) {
  response.locals.getCsrfToken = () => csrf.generateToken(request);
  response.locals.consumeFlashMessage = () => {
    const { flashMessage } = request.session;
    delete request.session.flashMessage;
    return flashMessage;
  };
  next();
}

export function createSessionLoader({ config, database }) {
  const loadSession = session({
    name: 'respruce.admin',
    secret: config.sessionSecret,
    store: new PostgresStore({
      pool: adaptPool(database),
      tableName: 'admin_sessions',
      pruneSessionInterval: false,
    }),
    resave: false,
    saveUninitialized: false,
    rolling: true,
    // Reads X-Forwarded-Proto, without which no Secure cookie is set behind a TLS proxy.
    proxy: true,
    cookie: {
      path: '/admin',
      sameSite: 'lax',
      secure: config.publicBaseUrl.startsWith('https:'),
      maxAge: IDLE_TIMEOUT_MS,
    },
  });
  return [loadSession, exposeSessionToTemplates];
}

/**
 * Redirects, with an optional message for the next page. The session is saved first, since
 * express-session sends the headers before its own save ends and a browser follows them at once.
 */
export async function redirectWithSession(request, path, flashMessage) {
  request.session.flashMessage = flashMessage;
  await promisify(request.session.save).call(request.session);
  request.res.redirect(303, path);
}

/**
 * Signs an active staff `user` in under a new session id, and throws for any other user. The cookie
 * session refers to a row in `sessions`, so whatever revokes the user's app sessions revokes it too.
 */
export async function startStaffSession(context, request, user) {
  assertActiveStaff(user);
  await promisify(request.session.regenerate).call(request.session);
  request.session.tokenHash = hashToken(await createSessionToken(context, user.id));
  csrf.generateToken(request);
}

export async function endStaffSession({ database }, request) {
  await database('sessions').where({ tokenHash: request.session.tokenHash }).delete();
  await promisify(request.session.destroy).call(request.session);
}

function findActiveStaffUser({ database }, tokenHash) {
  return database('sessions')
    .join('users', 'users.id', 'sessions.userId')
    .where({ tokenHash, role: 'staff', accountStatus: 'active' })
    .first('users.*');
}

/** Sets `request.user`, or redirects to sign-in. Role and status are read on every request. */
export function createStaffGuard(context) {
  return async function requireStaff(request, response, next) {
    const { tokenHash } = request.session;
    request.user = tokenHash && (await findActiveStaffUser(context, tokenHash));
    if (request.user) {
      response.locals.currentUser = request.user;
      next();
      return;
    }
    const canReturn = request.method === 'GET' && request.path !== '/';
    const query = canReturn ? `?${new URLSearchParams({ returnPath: request.originalUrl })}` : '';
    response.redirect(303, `/admin/sign-in${query}`);
  };
}
