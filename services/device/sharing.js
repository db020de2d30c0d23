import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

const getDirectory = () => new Directory(Paths.cache, 'shared');

async function deleteSharedFiles() {
  const directory = getDirectory();
  if (directory.exists) directory.delete();
}

export const sharing = {
  shareText: ({ title, message }) => Share.share({ title, message }, { subject: title }),

  /** Downloads a PDF and opens the share sheet with it. */
  async sharePdf({ url, fileName }) {
    // The receiving app may read the file after shareAsync resolves, so the next share deletes it.
    await deleteSharedFiles();
    const directory = getDirectory();
    directory.create();
    const file = await File.downloadFileAsync(url, new File(directory, fileName));
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  deleteSharedFiles,
};
