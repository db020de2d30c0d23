import { apiClient } from './client';

/**
 * @param {import('./schema').components['schemas']['Credentials']['email']} email
 * @returns {Promise<void>}
 */
export function requestSignInCode(email) {
  return apiClient.post('/sign-in-codes', { email }, { isAnonymous: true });
}

/**
 * @param {import('./schema').components['schemas']['Credentials']} credentials
 * @returns {Promise<import('./schema').components['schemas']['Session']>}
 */
export function createSession(credentials) {
  return apiClient.post('/sessions', credentials, { isAnonymous: true });
}

/**
 * Revokes `token`, which need not be the current session's.
 *
 * @param {import('./schema').components['schemas']['Session']['token']} token
 * @returns {Promise<void>}
 */
export function deleteSession(token) {
  return apiClient.delete('/sessions/current', {
    isAnonymous: true,
    headers: { Authorization: `Bearer ${token}` },
  });
}
