import { useEffect } from 'react';
import { usePickupDraftStore } from '../../stores/pickupDraftStore';
import { useDevice } from '../useDevice';

const getFileNames = (draft) => draft.photos.map(({ fileName }) => fileName);

/**
 * Deletes a photo's file when it leaves the draft: on removal, submission, discard or sign-out. At
 * launch it also deletes the files that an interrupted pick left behind.
 */
export function usePickupPhotoCleanup() {
  const { photos } = useDevice();

  useEffect(() => {
    function deleteUnusedFiles(fileNames) {
      const usedFileNames = getFileNames(usePickupDraftStore.getState());
      const unusedFileNames = fileNames.filter((fileName) => !usedFileNames.includes(fileName));
      return Promise.all(unusedFileNames.map((fileName) => photos.deleteFile(fileName)));
    }

    photos.listFileNames().then(deleteUnusedFiles).catch(console.warn);
    return usePickupDraftStore.subscribe((_draft, previousDraft) => {
      deleteUnusedFiles(getFileNames(previousDraft)).catch(console.warn);
    });
  }, [photos]);
}
