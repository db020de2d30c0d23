import { updateUser } from '../accounts/queries.js';
import { runWithLockedUser } from '../accounts/service.js';
import { reencodeImage } from '../files/images.js';
import { deleteFile, findFile, insertFile } from '../files/queries.js';
import { toDataUrl } from '../files/urls.js';

// The photo travels inside JSON responses, and no screen draws it larger than 128 points.
const PHOTO_MAX_SIDE_PIXELS = 480;

export async function findBadgePhoto(context, { photoFileId }) {
  return photoFileId ? findFile(context, photoFileId) : undefined;
}

/** Returns a `data:` URL, so that the photo has no public address and the app has it offline. */
export async function getBadgePhotoUrl(context, user) {
  const photo = await findBadgePhoto(context, user);
  return photo ? toDataUrl(photo) : null;
}

function replacePhotoFile(context, userId, file) {
  return runWithLockedUser(context, userId, async (transaction, user) => {
    if (user.photoFileId) await deleteFile(transaction, user.photoFileId);
    const photoFileId = file && (await insertFile(transaction, file));
    return updateUser(transaction, { id: userId }, { photoFileId });
  });
}

export async function setBadgePhoto(context, userId, imageBytes) {
  return replacePhotoFile(context, userId, await reencodeImage(imageBytes, PHOTO_MAX_SIDE_PIXELS));
}

export function deleteBadgePhoto(context, userId) {
  return replacePhotoFile(context, userId, null);
}
