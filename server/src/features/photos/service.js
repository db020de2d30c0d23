import { DAY_MS, PHOTO_MAX_SIDE_PIXELS } from '@respruce/rules';
import { assertSameRequest, hashRequestBody } from '../../http/idempotency.js';
import { getOwnerColumns } from '../../http/ownership.js';
import { hashToken } from '../../secrets.js';
import { runWithRequesterLock } from '../accounts/runWithRequesterLock.js';
import { reencodeImage } from '../files/images.js';
import { deleteFile, insertFile } from '../files/queries.js';
import { deletePhotos, findPhoto, insertPhoto } from './queries.js';

async function storePhoto(context, photo, bytes) {
  const file = await reencodeImage(bytes, PHOTO_MAX_SIDE_PIXELS);
  return runWithRequesterLock(context, photo.userId, async (transaction) => {
    const fileId = await insertFile(transaction, file);
    const row = await insertPhoto(transaction, {
      ...photo,
      fileId,
      createdAt: context.clock.now(),
    });
    if (row) return row;
    // A concurrent request stored the same id first.
    await deleteFile(transaction, fileId);
    return findPhoto(transaction, photo.id);
  });
}

/** Stores an image as photo `id`. A repeated upload stores nothing and returns `isNew: false`. */
export async function uploadPhoto(context, owner, { id, bytes }) {
  const fingerprint = { digest: hashToken(bytes) };
  const existingPhoto = await findPhoto(context, id);
  const newPhoto = { id, ...getOwnerColumns(owner), requestHash: hashRequestBody(fingerprint) };
  const photo = existingPhoto ?? (await storePhoto(context, newPhoto, bytes));
  assertSameRequest(photo, owner, fingerprint);
  return { photo, isNew: !existingPhoto };
}

export function deleteUnattachedPhotos(context) {
  const cutoff = new Date(context.clock.now() - DAY_MS);
  return deletePhotos(context, (builder) =>
    builder.whereNull('pickupId').where('createdAt', '<', cutoff),
  );
}
