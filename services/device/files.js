import { Directory, File, Paths } from 'expo-file-system';

// The iOS container path changes between updates, so callers store file names, not URIs.
function getSavedFile(fileName) {
  const directory = new Directory(Paths.document, 'downloads');
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

function deleteIfPresent(file) {
  if (file.exists) file.delete();
}

export const files = {
  /**
   * Saves `url` as `fileName`, calling `onProgress(bytesWritten)`. If the download fails, is
   * aborted or is not `sizeBytes` long, it rejects and leaves any earlier file in place.
   */
  async download({ url, fileName, sizeBytes, signal, onProgress }) {
    // Android streams into its destination, and leaves a partial file there after a failure.
    const partialName = `${fileName}.partial`;
    try {
      const file = await File.downloadFileAsync(url, new File(Paths.cache, partialName), {
        idempotent: true,
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      if (file.size !== sizeBytes) {
        throw new Error(`${fileName} must have ${sizeBytes} bytes; received ${file.size}`);
      }
      await file.move(getSavedFile(fileName), { overwrite: true });
    } finally {
      deleteIfPresent(new File(Paths.cache, partialName));
    }
  },

  getUri: (fileName) => getSavedFile(fileName).uri,
  remove: async (fileName) => deleteIfPresent(getSavedFile(fileName)),
};
