import { IMAGE_MAX_BYTES } from '../../features/files/images.js';
import { fields } from '../forms/fields.js';

export const COVER_FIELDS = {
  cover: fields.optional(fields.file(IMAGE_MAX_BYTES)),
  removeCover: fields.checkbox(),
};

export const COVER_PROBLEM_FIELDS = { invalid_image: 'cover', image_too_large: 'cover' };

/** Returns the new cover's bytes, null to remove the cover, or undefined to keep it. */
export function readCoverChange({ cover, removeCover }) {
  if (cover) return cover.buffer;
  return removeCover ? null : undefined;
}
