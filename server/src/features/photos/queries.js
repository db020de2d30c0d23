import { insertRowIfAbsent } from '../../database/rows.js';
import { getOwnerColumns, matchOwner } from '../../http/ownership.js';

export function findPhoto({ database }, id) {
  return database('photos').where({ id }).first();
}

/** Reads a photo's `contentType` and `content`. With `owner`, only if the photo is theirs. */
export function findPhotoFile({ database }, id, owner) {
  return database('photos')
    .join('files', 'files.id', 'fileId')
    .where('photos.id', id)
    .where(owner ? matchOwner(owner) : {})
    .first('contentType', 'content');
}

export function insertPhoto(context, photo) {
  return insertRowIfAbsent(context, 'photos', photo);
}

/**
 * Attaches those of `photoIds` that are `owner`'s and unattached, and returns their count. A photo
 * uploaded before a sign-in takes the pickup's owner.
 */
export function attachPhotos({ database }, { owner, photoIds, pickupId }) {
  return database('photos')
    .whereIn('id', photoIds)
    .whereNull('pickupId')
    .where(matchOwner(owner))
    .update({
      ...getOwnerColumns(owner),
      pickupId,
      position: database.raw('array_position(?::uuid[], id)', [photoIds]),
    });
}

/** Deletes the files of the photos that match `conditions`, which cascades to the photos. */
export function deletePhotos({ database }, conditions) {
  return database('files')
    .whereIn('id', database('photos').where(conditions).select('fileId').forUpdate())
    .delete();
}
