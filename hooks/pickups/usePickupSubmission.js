import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { createPickup } from '../../services/api/pickups';
import {
  clearDraft,
  renewDraftIds,
  reservePickupId,
  usePickupDraftStore,
} from '../../stores/pickupDraftStore';
import { usePhotoUploads } from './usePhotoUploads';
import { usePickupListKey } from './usePickups';

/** Sends the draft's photos, then the pickup. The draft is cleared only once the server has it. */
export function usePickupSubmission() {
  const queryClient = useQueryClient();
  const listKey = usePickupListKey();
  const { uploadsById, uploadPhotos, resetUploads } = usePhotoUploads();
  // The mutation's own data arrives after onSuccess, which would show the cleared form in between.
  const [submittedPickup, setSubmittedPickup] = useState(null);

  async function submitDraft(values) {
    const { photos } = usePickupDraftStore.getState();
    const id = await reservePickupId();
    await uploadPhotos(photos);
    return createPickup({ ...values, id, photos: photos.map((photo) => photo.id) });
  }

  async function handleError({ code }) {
    if (code === 'id_conflict') await renewDraftIds();
    if (code === 'id_conflict' || code === 'unknown_photo') resetUploads();
  }

  function handleSuccess(pickup) {
    setSubmittedPickup(pickup);
    clearDraft();
    queryClient.invalidateQueries({ queryKey: listKey });
  }

  const submission = useMutation({
    mutationFn: submitDraft,
    onSuccess: handleSuccess,
    onError: handleError,
  });
  return { submission, submittedPickup, uploadsById };
}
