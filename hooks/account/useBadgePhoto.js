import { useMutation } from '@tanstack/react-query';
import { saveSessionUser } from '../../services/account';
import { deleteBadgePhoto, setBadgePhoto } from '../../services/api/account';
import { showToast } from '../../stores/toastStore';
import { useDevice } from '../useDevice';
import { usePermission } from '../usePermission';

/** Changes the badge photo. A failed upload keeps its bytes in memory for `retryUpload`. */
export function useBadgePhoto() {
  const { photos } = useDevice();
  const cameraPermission = usePermission('photos');

  const upload = useMutation({
    mutationFn: (jpegBytes) => (jpegBytes ? setBadgePhoto(jpegBytes) : deleteBadgePhoto()),
    onSuccess: async (user) => {
      await saveSessionUser(user);
      showToast(user.photoUrl ? 'Your badge has its new photo.' : 'Your photo was removed.');
    },
  });

  async function pickFileNames(source) {
    if (source === 'gallery') return photos.pickFromGallery();
    const permissionStatus = await cameraPermission.requestPermission();
    return permissionStatus === 'granted' ? photos.pickFromCamera() : [];
  }

  const pick = useMutation({
    mutationFn: async (source) => {
      const [fileName] = await pickFileNames(source);
      if (!fileName) return;
      upload.mutate(await photos.readBytes(fileName));
      await photos.deleteFile(fileName);
    },
    onError: () => showToast("We couldn't open that photo. Try another one."),
  });

  return {
    error: upload.error,
    isBusy: pick.isPending || upload.isPending,
    isCameraDenied: pick.variables === 'camera' && cameraPermission.status === 'denied',
    openSettings: cameraPermission.openSettings,
    takePhoto: () => pick.mutate('camera'),
    choosePhoto: () => pick.mutate('gallery'),
    removePhoto: () => upload.mutate(null),
    retryUpload: () => upload.mutate(upload.variables),
  };
}
