import { PICKUP_MAX_PHOTO_COUNT } from '@respruce/rules';
import { randomUUID } from 'expo-crypto';
import { createPersistedStore } from './createPersistedStore';

// `photos` is `[{ id, fileName }]`. `values` holds the form's fields once one of them has changed.
const EMPTY_DRAFT = { stepIndex: 0, photos: [], values: null, pickupId: null };

export const usePickupDraftStore = createPersistedStore({
  name: 'pickupDraft',
  version: 1,
  initialState: EMPTY_DRAFT,
  isPrivate: true,
});

export function hasDraftContent({ photos, values }) {
  return photos.length > 0 || Boolean(values?.description || values?.address);
}

export function updateDraft(changes) {
  return usePickupDraftStore.setState(changes);
}

export function clearDraft() {
  return updateDraft(EMPTY_DRAFT);
}

export function addDraftPhotos(fileNames) {
  const newPhotos = fileNames.map((fileName) => ({ id: randomUUID(), fileName }));
  return updateDraft(({ photos }) => ({
    photos: [...photos, ...newPhotos].slice(0, PICKUP_MAX_PHOTO_COUNT),
  }));
}

export function removeDraftPhoto(photoId) {
  return updateDraft(({ photos }) => ({ photos: photos.filter(({ id }) => id !== photoId) }));
}

/** Saves the id before its first use, so that a retry after a restart creates no second pickup. */
export async function reservePickupId() {
  const pickupId = usePickupDraftStore.getState().pickupId ?? randomUUID();
  await updateDraft({ pickupId });
  return pickupId;
}

/** Makes the draft a new request, after its ids turn out to belong to a stored one. */
export function renewDraftIds() {
  return updateDraft(({ photos }) => ({
    pickupId: null,
    photos: photos.map((photo) => ({ ...photo, id: randomUUID() })),
  }));
}
