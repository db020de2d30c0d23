import { screen, waitFor } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { pressButton } from '../support/userActions';

const server = setUpTestServer();

const getQrText = () => screen.UNSAFE_getByType(QRCode).props.value;

async function openBadge() {
  const session = await server.call('createSignedInUser');
  const app = await renderApp(server, { session, path: 'badge' });
  await screen.findByLabelText('Badge QR code');
  return { ...app, account: session.user };
}

describe('Badge', () => {
  it('shows the name, the role and a QR code of the badge code', async () => {
    const { account } = await openBadge();

    expect(screen.getByText('Robin Pelletier')).toBeOnTheScreen();
    expect(screen.getByText('Volunteer · Active')).toBeOnTheScreen();
    expect(getQrText()).toBe(account.badgeCode);
  });

  it('shows the photo and the QR code after a restart with no connection', async () => {
    const { account, setDeviceState, restartApp } = await openBadge();
    await pressButton('Add a photo');
    await pressButton('Choose photo');
    await screen.findByText('Your badge has its new photo.');
    await setDeviceState({ isOnline: false });

    await restartApp('badge');

    expect(await screen.findByLabelText('Photo of Robin Pelletier')).toBeOnTheScreen();
    expect(getQrText()).toBe(account.badgeCode);
  });

  it('shows the new code after staff replace the badge', async () => {
    const { account, restartApp } = await openBadge();
    const { badgeCode } = await server.call('replaceBadge', account.id);

    await restartApp('badge');

    await waitFor(() => expect(getQrText()).toBe(badgeCode));
  });

  it('says that wallet passes are not available when the server has no certificate', async () => {
    const { device } = await openBadge();

    await pressButton('Add to wallet');

    expect(await screen.findByText('Wallet passes are not available')).toBeOnTheScreen();
    expect(device.linking.openedUrls).toEqual([]);
  });
});

describe('acceptance check 9: closed account', () => {
  it('shows Inactive with no QR code and no wallet button', async () => {
    const { account, restartApp } = await openBadge();
    await server.call('closeAccount', account.id);

    await restartApp('badge');

    expect(await screen.findByText('Inactive')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Badge QR code')).not.toBeOnTheScreen();
    expect(screen.queryByText('Add to wallet')).not.toBeOnTheScreen();
  });

  it('shows Inactive/unknown when staff scan the old code', async () => {
    const { account } = await openBadge();
    const codeInView = getQrText();
    await screen.unmountAsync();
    await server.call('closeAccount', account.id);

    await renderApp(server, {
      session: await server.call('createSignedInUser', { role: 'staff' }),
      path: 'scan',
      deviceState: { cameraPermission: 'granted', codeInView },
    });

    expect(await screen.findByText('Inactive/unknown')).toBeOnTheScreen();
  });
});
