import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';

const URI_PREFIX = 'fake-file:';

function encodeBase64(bytes) {
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

/**
 * Keeps downloads in AsyncStorage as base64. While `deviceState.isDownloadPaused`, a download stays
 * half done. The fake PDF view reads both kinds of URI through `deviceState.readFileAsBase64`.
 */
export function createFakeFiles(deviceState, { httpAdapter }) {
  function assertOnline() {
    if (!deviceState.getState().isOnline) throw new Error('the device is offline');
  }

  async function fetchBytes(url) {
    assertOnline();
    const { data } = await axios({ url, adapter: httpAdapter, responseType: 'arraybuffer' });
    return new Uint8Array(data);
  }

  function waitWhilePaused(signal) {
    return new Promise((resolve, reject) => {
      const unsubscribe = deviceState.subscribe(({ isDownloadPaused }) => {
        if (isDownloadPaused) return;
        unsubscribe();
        resolve();
      });
      signal.addEventListener('abort', () => reject(new Error('the download was aborted')));
    });
  }

  async function readFileAsBase64(uri) {
    if (!uri.startsWith(URI_PREFIX)) return encodeBase64(await fetchBytes(uri));
    const content = await AsyncStorage.getItem(uri);
    if (content === null) throw new Error(`${uri} does not exist`);
    return content;
  }

  deviceState.setState({ readFileAsBase64 });
  const getUri = (fileName) => URI_PREFIX + fileName;

  return {
    getUri,
    async download({ url, fileName, sizeBytes, signal, onProgress }) {
      const bytes = await fetchBytes(url);
      onProgress(bytes.length / 2);
      if (deviceState.getState().isDownloadPaused) await waitWhilePaused(signal);
      assertOnline();
      if (bytes.length !== sizeBytes) throw new Error(`${url} does not have ${sizeBytes} bytes`);
      await AsyncStorage.setItem(getUri(fileName), encodeBase64(bytes));
    },
    remove: (fileName) => AsyncStorage.removeItem(getUri(fileName)),
  };
}
