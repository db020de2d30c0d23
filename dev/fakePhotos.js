import { randomUUID } from 'expo-crypto';
import { createFakePermission } from './fakePermission';
import SAMPLE_PHOTOS from './samplePhotos.json';

const SAMPLE_NAMES = Object.keys(SAMPLE_PHOTOS);

// A file name starts with the name of its sample, so a draft's photos outlive a page reload.
const getBase64 = (fileName) => SAMPLE_PHOTOS[fileName.split('.')[0]];

/**
 * Each pick returns the next drawing of samplePhotos.json (base64 JPEG). In `deviceState`,
 * `pickedPhotoCount` is how many photos the user chooses (default 1; 0 cancels),
 * `pendingPhotoCount` is how many an interrupted pick left, and `photoPickError` makes a pick reject.
 */
export function createFakePhotos(deviceState) {
  const storedFileNames = new Set();
  let pickCount = 0;

  function storePhotos(photoCount) {
    return Array.from({ length: photoCount }, () => {
      const fileName = `${SAMPLE_NAMES[pickCount % SAMPLE_NAMES.length]}.${randomUUID()}.jpg`;
      pickCount += 1;
      storedFileNames.add(fileName);
      return fileName;
    });
  }

  async function pickPhotos({ maxCount = 1 } = {}) {
    const { pickedPhotoCount = 1, photoPickError } = deviceState.getState();
    if (photoPickError) throw photoPickError;
    return storePhotos(Math.min(pickedPhotoCount, maxCount));
  }

  return {
    ...createFakePermission(deviceState, 'cameraPermission'),
    pickFromCamera: () => pickPhotos(),
    pickFromGallery: pickPhotos,
    async recoverPendingPick() {
      const { pendingPhotoCount = 0 } = deviceState.getState();
      if (pendingPhotoCount > 0) deviceState.setState({ pendingPhotoCount: 0 });
      return storePhotos(pendingPhotoCount);
    },
    getUri: (fileName) => `data:image/jpeg;base64,${getBase64(fileName)}`,
    readBytes: async (fileName) =>
      Uint8Array.from(atob(getBase64(fileName)), (character) => character.charCodeAt(0)).buffer,
    listFileNames: async () => [...storedFileNames],
    async deleteFile(fileName) {
      storedFileNames.delete(fileName);
    },
  };
}
