import * as ImagePicker from 'expo-image-picker';
import { photos } from '../../services/device/photos';

// Maps each file URI to the image that the file holds.
const mockImages = new Map();

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

jest.mock('expo-image-manipulator', () => {
  function manipulate(source) {
    const original = mockImages.get(source) ?? source;
    let scale = 1;
    async function renderAsync() {
      const size = {
        width: Math.round(original.width * scale),
        height: Math.round(original.height * scale),
      };
      async function saveAsync({ format }) {
        mockImages.set('cache/output', { ...size, format });
        return { uri: 'cache/output' };
      }
      return { ...size, saveAsync, release: jest.fn() };
    }
    function resize({ width, height }) {
      scale = width ? width / original.width : height / original.height;
    }
    return { renderAsync, resize, release: jest.fn() };
  }
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
});

jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
      this.name = this.uri.split('/').at(-1);
      this.exists = [...mockImages.keys()].some((uri) => uri.startsWith(this.uri));
    }
    create() {}
    list() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      return [...mockImages.keys()]
        .filter((uri) => uri.startsWith(this.uri))
        .map((uri) => new Entry(uri));
    }
    delete() {
      if (!mockImages.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
    }
    async move(destination) {
      mockImages.set(destination.uri, mockImages.get(this.uri));
      this.delete();
    }
  }
  return { Directory: Entry, File: Entry, Paths: { document: 'document' } };
});

function buildPickerResult(...sizes) {
  const assets = sizes.map((size, index) => {
    mockImages.set(`cache/${index}`, size);
    return { uri: `cache/${index}`, width: 0, height: 0 };
  });
  return { canceled: false, assets };
}

const SMALL_SIZE = { width: 800, height: 600 };

beforeEach(() => mockImages.clear());

describe('the photos adapter', () => {
  it.each([
    [
      { width: 4032, height: 3024 },
      { width: 1600, height: 1200 },
    ],
    [
      { width: 3024, height: 4032 },
      { width: 1200, height: 1600 },
    ],
    [SMALL_SIZE, SMALL_SIZE],
  ])('stores a photo of %j as a JPEG of %j', async (size, expectedSize) => {
    ImagePicker.launchCameraAsync.mockResolvedValue(buildPickerResult(size));

    const [fileName] = await photos.pickFromCamera();

    expect(mockImages.get(photos.getUri(fileName))).toEqual({ ...expectedSize, format: 'jpeg' });
  });

  it('resolves a file name in the document directory', () => {
    expect(photos.getUri('first.jpg')).toBe('document/photos/first.jpg');
  });

  it('stores at most maxCount photos when the picker returns more', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(
      buildPickerResult(SMALL_SIZE, SMALL_SIZE, SMALL_SIZE),
    );

    await photos.pickFromGallery({ maxCount: 2 });

    expect(await photos.listFileNames()).toHaveLength(2);
  });

  it('returns no file names when the user cancels', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await photos.pickFromGallery()).toEqual([]);
  });

  it('stores the photo of a pending pick', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(buildPickerResult(SMALL_SIZE));

    const [fileName] = await photos.recoverPendingPick();

    expect(await photos.listFileNames()).toEqual([fileName]);
  });

  it.each([[null], [{ code: 'ERR_IMAGE_PICKER', message: 'The pick failed' }]])(
    'recovers nothing from the pending result %j',
    async (pendingResult) => {
      ImagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);

      expect(await photos.recoverPendingPick()).toEqual([]);
    },
  );

  it('deletes a file', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue(buildPickerResult(SMALL_SIZE));
    const [fileName] = await photos.pickFromCamera();

    await photos.deleteFile(fileName);

    expect(await photos.listFileNames()).toEqual([]);
  });

  it('ignores the deletion of a file that does not exist', async () => {
    await expect(photos.deleteFile('missing.jpg')).resolves.toBeUndefined();
  });

  it("returns the camera permission's status", async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({
      status: 'denied',
      granted: false,
    });

    expect(await photos.requestPermission()).toBe('denied');
  });
});
