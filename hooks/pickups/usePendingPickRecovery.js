import { useEffect } from 'react';
import { addDraftPhotos } from '../../stores/pickupDraftStore';
import { useDevice } from '../useDevice';

/** Adds to the draft the photos of a pick during which Android closed the app to free memory. */
export function usePendingPickRecovery() {
  const { photos } = useDevice();

  useEffect(() => {
    async function recoverPhotos() {
      const fileNames = await photos.recoverPendingPick();
      if (fileNames.length > 0) await addDraftPhotos(fileNames);
    }
    recoverPhotos().catch(console.warn);
  }, [photos]);
}
