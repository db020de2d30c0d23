import { useMutation } from '@tanstack/react-query';
import { saveSessionUser } from '../../services/account';
import { deleteBadgePhoto, setBadgePhoto } from '../../services/api/account';
import { showToast } from '../../stores/toastStore';
import { useDevice } from '../useDevice';
import { usePhotoPicker } from '../usePhotoPicker';

/** Changes the badge photo. A failed upload keeps its bytes in memory for `retryUpload`. */
export function useBadgePhoto() {
  const { photos } = useDevice();

  const upload = useMutation({
    mutationFn: (jpegBytes) => (jpegBytes ? setBadgePhoto(jpegBytes) : deleteBadgePhoto()),
    onSuccess: async (user) => {
      await saveSessionUser(user);
      showToast(user.photoUrl ? 'Your badge has its new photo.' : 'Your photo was removed.');
    },
  });

  const { pickPhotos, pendingSource, notice } = usePhotoPicker({
    maxCount: 1,
    async onPick([fileName]) {
      if (!fileName) return;
      upload.mutate(await photos.readBytes(fileName));
      await photos.deleteFile(fileName);
    },
  });

  return {
    error: upload.error,
    pickerNotice: notice,
    isBusy: pendingSource !== null || upload.isPending,
    takePhoto: () => pickPhotos('camera'),
    choosePhoto: () => pickPhotos('gallery'),
    removePhoto: () => upload.mutate(null),
    retryUpload: () => upload.mutate(upload.variables),
  };
}
