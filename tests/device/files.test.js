import { File } from 'expo-file-system';
import { files } from '../../services/device/files';

const mockSizesByUri = new Map();

jest.mock('expo-file-system', () => {
  class MockEntry {
    constructor(parent, name) {
      this.uri = `${parent.uri}/${name}`;
    }
    get exists() {
      return mockSizesByUri.has(this.uri);
    }
    get size() {
      return mockSizesByUri.get(this.uri);
    }
    create() {}
    delete() {
      mockSizesByUri.delete(this.uri);
    }
    // As in the library, a moved file takes the URI of its destination.
    async move(destination, { overwrite }) {
      if (destination.exists && !overwrite) throw new Error('the destination exists');
      mockSizesByUri.set(destination.uri, this.size);
      this.delete();
      this.uri = destination.uri;
    }
  }
  const Paths = { cache: { uri: 'file:///cache' }, document: { uri: 'file:///documents' } };
  return { Directory: MockEntry, File: MockEntry, Paths };
});

const SAVED_URI = 'file:///documents/downloads/issue.pdf';

function downloadIssue({ bytesWritten, error, onProgress = jest.fn() }) {
  File.downloadFileAsync = async (_url, destination, options) => {
    mockSizesByUri.set(destination.uri, bytesWritten);
    options.onProgress({ bytesWritten, totalBytes: -1 });
    if (error) throw error;
    return destination;
  };
  return files.download({
    url: 'https://example.org/issue',
    fileName: 'issue.pdf',
    sizeBytes: 900,
    onProgress,
  });
}

beforeEach(() => mockSizesByUri.clear());

describe('the files adapter', () => {
  it('replaces an earlier file with a complete download', async () => {
    mockSizesByUri.set(SAVED_URI, 500);

    await downloadIssue({ bytesWritten: 900 });

    expect([...mockSizesByUri]).toEqual([[files.getUri('issue.pdf'), 900]]);
  });

  it('reports the bytes written', async () => {
    const onProgress = jest.fn();

    await downloadIssue({ bytesWritten: 900, onProgress });

    expect(onProgress).toHaveBeenCalledWith(900);
  });

  it('leaves no file after an interrupted download', async () => {
    const download = downloadIssue({ bytesWritten: 300, error: new Error('connection reset') });

    await expect(download).rejects.toThrow('connection reset');
    expect(mockSizesByUri.size).toBe(0);
  });

  it("keeps the earlier file when a Wi-Fi portal's page arrives instead", async () => {
    mockSizesByUri.set(SAVED_URI, 500);

    await expect(downloadIssue({ bytesWritten: 120 })).rejects.toThrow('must have 900 bytes');
    expect([...mockSizesByUri]).toEqual([[SAVED_URI, 500]]);
  });

  it('removes a saved file', async () => {
    mockSizesByUri.set(SAVED_URI, 500);

    await files.remove('issue.pdf');

    expect(mockSizesByUri.size).toBe(0);
  });
});
