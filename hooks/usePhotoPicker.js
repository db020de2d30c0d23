import { useMutation } from '@tanstack/react-query';
import { useDevice } from './useDevice';
import { usePermission } from './usePermission';

/**
 * `pickPhotos('camera' | 'gallery')` passes the chosen file names to `onPick`. `notice` holds the
 * props of a Notice that explains why the last pick failed, or is null.
 */
export function usePhotoPicker({ maxCount, onPick }) {
  const { photos } = useDevice();
  const permission = usePermission('photos');

  async function pickFileNames(source) {
    if (source === 'gallery') return photos.pickFromGallery({ maxCount });
    return (await permission.requestPermission()) === 'granted' ? photos.pickFromCamera() : [];
  }

  const pick = useMutation({
    mutationFn: pickFileNames,
    onSuccess: (fileNames) => onPick(fileNames),
  });

  function getNotice() {
    if (pick.isError) {
      return { tint: 'error', message: "We couldn't add that photo. Try again, or pick another." };
    }
    if (pick.variables !== 'camera' || permission.status !== 'denied') return null;
    return {
      tint: 'warning',
      icon: 'camera-off-outline',
      title: 'Camera access is off',
      message: 'Allow the camera to take a photo here, or choose one from your gallery.',
      action: { label: 'Open system settings', onPress: permission.openSettings },
    };
  }

  return {
    pickPhotos: pick.mutate,
    pendingSource: pick.isPending ? pick.variables : null,
    notice: getNotice(),
  };
}
