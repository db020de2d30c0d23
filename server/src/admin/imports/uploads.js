import { DAY_MS } from '@respruce/rules';
import { NOT_FOUND, Problem } from '../../http/problems.js';

const UPLOAD_LIFETIME_MS = DAY_MS;

const UPLOAD_NOT_FOUND = {
  ...NOT_FOUND,
  code: 'upload_not_found',
  title: 'That file was already imported, or its preview has expired.',
};

export async function insertUpload({ database, clock }, importerKey, { originalname, buffer }) {
  const [{ id }] = await database('importUploads').insert(
    { importerKey, fileName: originalname, content: buffer, createdAt: clock.now() },
    'id',
  );
  return id;
}

export async function requireUpload({ database }, importerKey, id) {
  const upload = await database('importUploads').where({ importerKey, id }).first();
  if (!upload) throw new Problem(UPLOAD_NOT_FOUND, `upload ${id} does not exist`);
  return upload;
}

export function deleteUpload({ database }, id) {
  return database('importUploads').where({ id }).delete();
}

export function deleteExpiredUploads({ database, clock }) {
  const cutoff = new Date(clock.now() - UPLOAD_LIFETIME_MS);
  return database('importUploads').where('createdAt', '<', cutoff).delete();
}
