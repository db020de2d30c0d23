import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { pressButton } from '../support/userActions';

const server = setUpTestServer();

async function openReceipts(donationTimes) {
  await server.call('completeOrganization');
  const session = await server.call('createSignedInUser');
  for (const donatedAt of donationTimes) {
    await server.call('createReceipt', { email: session.user.email, donatedAt });
  }
  const app = await renderApp(server, { path: 'receipts', session });
  await screen.findAllByText('Westbrook warehouse');
  return app;
}

describe('My receipts', () => {
  it('shows "Nothing yet" with no receipts', async () => {
    await renderApp(server, { path: 'receipts' });

    expect(await screen.findByText('Nothing yet')).toBeOnTheScreen();
  });

  it("groups receipts by the tax year of the site's date", async () => {
    await openReceipts(['2025-12-31T23:30:00-05:00', '2026-01-01T00:30:00-05:00']);

    expect(screen.getByText('2025 tax year')).toBeOnTheScreen();
    expect(screen.getByText('2026 tax year')).toBeOnTheScreen();
  });

  it("shares a receipt's PDF", async () => {
    const { user, device } = await openReceipts(['2026-06-01T12:00:00Z']);
    await user.press(screen.getByText('Westbrook warehouse'));

    await pressButton('Share PDF');

    await waitFor(() =>
      expect(device.sharing.sharedItems).toMatchObject([
        { fileName: expect.stringMatching(/receipt-R-\d+\.pdf$/) },
      ]),
    );
  });

  it('opens a cached receipt after an offline restart', async () => {
    const { user, setDeviceState, restartApp } = await openReceipts(['2026-06-01T12:00:00Z']);
    await setDeviceState({ isOnline: false });
    await restartApp('receipts');

    await user.press(await screen.findByText('Westbrook warehouse'));

    expect(await screen.findByText('June 1, 2026')).toBeOnTheScreen();
  });
});
