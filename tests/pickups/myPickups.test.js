import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { pressButton } from '../support/userActions';
import { NOW } from './pickupSteps';

const server = setUpTestServer();
const SCHEDULED = { status: 'scheduled', scheduledDate: '2027-01-12' };
const COMPLETED = { status: 'completed', completedDate: '2027-01-08' };
let session;

beforeEach(async () => {
  await server.setTime(NOW);
  session = await server.call('createSignedInUser');
});

function createPickup(columns) {
  return server.call('createPickup', { userId: session.user.id, ...columns });
}

async function openPickup(columns) {
  const { id } = await createPickup(columns);
  return renderApp(server, { path: `pickups/${id}`, session });
}

async function openListWithPickup() {
  await createPickup();
  const app = await renderApp(server, { path: 'pickups', session });
  await screen.findByText('Submitted');
  return app;
}

describe('My pickups', () => {
  it('offers a request when the list is empty', async () => {
    await renderApp(server, { path: 'pickups' });
    await screen.findByText('Nothing yet');

    await pressButton('Request a pickup');

    expect(await screen.findByLabelText('Step 1 of 3: Items')).toBeOnTheScreen();
  });

  it('opens a saved pickup offline after a restart', async () => {
    const app = await openListWithPickup();
    await app.setDeviceState({ isOnline: false });
    await app.restartApp('pickups');

    await pressButton(/Twelve office desktops/);

    expect(await screen.findByText(/\(207\) 555-0142/)).toBeOnTheScreen();
    expect(await screen.findByText('Offline')).toBeOnTheScreen();
  });

  it('shows in the list a status that the detail screen fetched', async () => {
    await openListWithPickup();
    await server.call('updateRows', 'pickups', {}, SCHEDULED);
    await pressButton(/Twelve office desktops/);
    await screen.findByText('Date confirmed');

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /Scheduled/ })).toBeOnTheScreen();
  });
});

describe('the pickup screen', () => {
  it('shows the scheduled date and the note from staff', async () => {
    await openPickup({ ...SCHEDULED, scheduleNote: 'Before noon.' });

    expect(await screen.findByText('Tuesday, January 12, 2027 Before noon.')).toBeOnTheScreen();
  });

  it('shows the reason for declining', async () => {
    await openPickup({ status: 'declined', declinedAt: NOW, declineReason: 'No freezers, sorry.' });

    expect(await screen.findByText('No freezers, sorry.')).toBeOnTheScreen();
  });

  it('opens the receipt of a completed pickup', async () => {
    await server.call('completeOrganization');
    const receipt = await server.call('createReceipt', { owner: { userId: session.user.id } });
    await openPickup({ ...COMPLETED, receiptId: receipt.id });

    await pressButton('View receipt');

    expect(await screen.findByText(/ThinkPad T480/)).toBeOnTheScreen();
  });

  it('says what a missing receipt needs', async () => {
    await openPickup(COMPLETED);

    expect(await screen.findByText(/give our staff your name and e-mail/)).toBeOnTheScreen();
  });

  it('shows a requested certificate as pending', async () => {
    await openPickup({ ...COMPLETED, wantsCertificate: true });

    expect(await screen.findByText(/^Requested\./)).toBeOnTheScreen();
  });

  it("requests a photo with its owner's credentials", async () => {
    await openPickup();

    const photo = await screen.findByLabelText('Photo 1 of 1');

    expect(photo.props.source).toMatchObject([
      {
        uri: expect.stringContaining(`${server.url}/photos/`),
        headers: { Authorization: `Bearer ${session.token}` },
      },
    ]);
  });
});
