import { Linking } from 'react-native';
import { linking } from '../../services/device/linking';

describe('linking.openUrl', () => {
  it('rejects when no installed app handles the URL', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

    await expect(linking.openUrl('tel:2075550100')).rejects.toThrow('No Activity found');
  });
});
