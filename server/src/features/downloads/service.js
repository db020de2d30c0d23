import { MINUTE_MS } from '@respruce/rules';
import { generateToken, hashToken } from '../../secrets.js';
import { runWithRequesterLock } from '../accounts/runWithRequesterLock.js';

const DOWNLOAD_LINK_LIFETIME_MS = 2 * MINUTE_MS;

/**
 * Stores a private file and returns a short-lived link that opens it without a session token.
 * With `userId`, deleting that account also deletes the file.
 */
export async function createDownloadLink(
  context,
  { fileName, contentType, content },
  userId = null,
) {
  const token = generateToken();
  const expiresAt = new Date(context.clock.now().getTime() + DOWNLOAD_LINK_LIFETIME_MS);
  const row = {
    tokenHash: hashToken(token),
    userId,
    fileName,
    contentType,
    content,
    expiresAt,
  };
  await runWithRequesterLock(context, userId, ({ database }) => database('downloads').insert(row));
  return { url: `${context.config.publicBaseUrl}/downloads/${token}`, fileName, expiresAt };
}

export function findDownload({ database, clock }, token) {
  return database('downloads')
    .where({ tokenHash: hashToken(token) })
    .where('expiresAt', '>', clock.now())
    .first();
}

export function deleteUserDownloads({ database }, userId) {
  return database('downloads').where({ userId }).delete();
}

export function deleteExpiredDownloads({ database, clock }) {
  return database('downloads').where('expiresAt', '<=', clock.now()).delete();
}
