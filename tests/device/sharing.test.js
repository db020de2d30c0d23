import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { sharing } from '../../services/device/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const LINK = { url: 'https://api.example.org/downloads/token', fileName: 'receipt.pdf' };

beforeEach(() => shareAsync.mockClear());

describe('sharing.sharePdf', () => {
  it('shares the downloaded file under its own name', async () => {
    jest
      .spyOn(File, 'downloadFileAsync')
      .mockImplementation(async (_url, destination) => destination);

    await sharing.sharePdf(LINK);

    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/^file:.*\/receipt\.pdf$/),
      expect.objectContaining({ mimeType: 'application/pdf' }),
    );
  });

  it('opens no share sheet when the download fails', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error('response has status 404'));

    await expect(sharing.sharePdf(LINK)).rejects.toThrow('404');
    expect(shareAsync).not.toHaveBeenCalled();
  });
});
