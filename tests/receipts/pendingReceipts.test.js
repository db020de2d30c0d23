import { act, screen } from '@testing-library/react-native';
import { syncPendingReceipts } from '../../services/pendingReceipts';
import { endSession, startSession } from '../../services/session';
import { loseResponse } from '../support/interceptors';
import { setUpTestServer } from '../support/testServer';
import { pressButton } from '../support/userActions';
import { addItem, fillReceiptForm, openReceiptForm, submitReceiptForm } from './receiptFlow';

const server = setUpTestServer();

async function submitWithoutSignal(options, deviceState = { isOnline: false }) {
  const app = await openReceiptForm(server, options);
  await fillReceiptForm();
  await app.setDeviceState(deviceState);
  await submitReceiptForm();
  await screen.findByText('Waiting to send');
  return app;
}

describe('a receipt submitted with no signal', () => {
  it('waits in My receipts after a restart', async () => {
    const { restartApp } = await submitWithoutSignal();

    await restartApp('receipts');

    expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
  });

  it('is sent on reconnect with its original donation date', async () => {
    await server.setTime('2027-12-31T19:30:00-05:00');
    const { setDeviceState } = await submitWithoutSignal();
    await server.setTime('2028-01-02T10:00:00-05:00');

    await setDeviceState({ isOnline: true });

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
    expect(screen.getByText('December 31, 2027')).toBeOnTheScreen();
  });

  it('is issued once when the first response is lost', async () => {
    const { setDeviceState } = await submitWithoutSignal({}, { interceptRequest: loseResponse });
    await setDeviceState({ interceptRequest: null });

    await pressButton('Send now');

    await screen.findByText('Sent');
    expect(await server.call('selectRows', 'receipts')).toHaveLength(1);
  });

  it("keeps waiting when a Wi-Fi portal's page comes back as a 200", async () => {
    const respondWithPortalPage = async (config) => ({
      status: 200,
      headers: {},
      data: '<html>Sign in to Wi-Fi</html>',
      config,
    });

    await submitWithoutSignal({}, { interceptRequest: respondWithPortalPage });

    expect(screen.getByText('Saved on this phone')).toBeOnTheScreen();
  });

  it('stays with the reason when it is refused after 8 days', async () => {
    await server.setTime('2027-03-01T12:00:00-05:00');
    const { setDeviceState } = await submitWithoutSignal();
    await server.setTime('2027-03-09T12:00:00-05:00');

    await setDeviceState({ isOnline: true });

    expect(await screen.findByText(/waited more than 7 days/)).toBeOnTheScreen();
    expect(screen.getByText(/ThinkPad T480/)).toBeOnTheScreen();
  });

  it('can be corrected away from the site after its category is removed', async () => {
    const { setDeviceState } = await submitWithoutSignal();
    await server.call('deleteRows', 'acceptedCategories', { name: 'Laptops' });
    await setDeviceState({ isOnline: true, position: null });
    await pressButton('Edit');
    await pressButton('Remove Laptops');
    await addItem('Desktops', 'Tower');

    await submitReceiptForm();

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
  });

  it("takes the server's date when the phone's clock is a day ahead", async () => {
    await server.setTime('2027-03-02T12:00:00-05:00');
    const { setDeviceState } = await submitWithoutSignal();
    await server.call('setTime', '2027-03-01T12:00:00-05:00');

    await setDeviceState({ isOnline: true });

    await screen.findByText('Sent');
    expect(await server.call('selectRows', 'receipts')).toMatchObject([
      { donationDate: '2027-03-01' },
    ]);
  });

  it('is sent under its own account only', async () => {
    const session = await server.call('createSignedInUser');
    const { setDeviceState } = await submitWithoutSignal({ session });
    await act(() => endSession('signed_out'));
    await setDeviceState({ isOnline: true });
    await act(syncPendingReceipts);

    await act(() => startSession(session));
    await act(syncPendingReceipts);

    expect(await server.call('selectRows', 'receipts')).toMatchObject([
      { userId: session.user.id },
    ]);
  });
});
