import { PHOTO_MAX_SIDE_PIXELS } from '@respruce/rules';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { toPermissionStatus } from './permissionStatus';

const JPEG_QUALITY = 0.8;

// The iOS container path changes between updates, so callers store only a photo's file name.
const getDirectory = () => new Directory(Paths.document, 'photos');
const getFile = (fileName) => new File(getDirectory(), fileName);

async function renderImage(source, size) {
  const manipulation = ImageManipulator.manipulate(source);
  try {
    if (size) manipulation.resize(size);
    return await manipulation.renderAsync();
  } finally {
    manipulation.release();
  }
}

function getTargetSize({ width, height }) {
  return width >= height
    ? { width: Math.min(width, PHOTO_MAX_SIDE_PIXELS) }
    : { height: Math.min(height, PHOTO_MAX_SIDE_PIXELS) };
}

async function storeCompressedCopy(sourceUri) {
  // The picker may report a size of 0, so the size comes from the decoded, upright image.
  const original = await renderImage(sourceUri);
  const resized = await renderImage(original, getTargetSize(original));
  const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  original.release();
  resized.release();

  const fileName = `${randomUUID()}.jpg`;
  getDirectory().create({ idempotent: true });
  await new File(uri).move(getFile(fileName));
  return fileName;
}

async function storeAssets({ assets }) {
  const fileNames = [];
  // One at a time: a decoded camera image takes about 50 MB.
  for (const { uri } of assets ?? []) fileNames.push(await storeCompressedCopy(uri));
  return fileNames;
}

/** The permission is the camera's; the system's photo picker needs none. */
export const photos = {
  getPermission: async () => toPermissionStatus(await ImagePicker.getCameraPermissionsAsync()),

  requestPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).status,

  /** Resolves to the file names of the stored JPEG copies: one, or none if the user cancels. */
  pickFromCamera: async () =>
    storeAssets(await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] })),

  /** Resolves to the file names of at most `maxCount` stored JPEG copies. */
  async pickFromGallery({ maxCount = 1 } = {}) {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    // Android's fallback document picker ignores selectionLimit.
    return storeAssets({ assets: assets?.slice(0, maxCount) });
  },

  /** Resolves to the file names of a pick that ended after Android had destroyed the activity. */
  recoverPendingPick: async () => storeAssets((await ImagePicker.getPendingResultAsync()) ?? {}),

  getUri: (fileName) => getFile(fileName).uri,

  /** Resolves to an ArrayBuffer, which axios sends as a request body unchanged. */
  readBytes: (fileName) => getFile(fileName).arrayBuffer(),

  async listFileNames() {
    const directory = getDirectory();
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },

  async deleteFile(fileName) {
    const file = getFile(fileName);
    if (file.exists) file.delete();
  },
};
