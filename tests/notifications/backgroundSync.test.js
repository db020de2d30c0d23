import { WAREHOUSE_POSITION } from '../../dev/fakeGeolocation';
import { buildReceiptRequest } from '../../server/test/support/receiptRequests';
import { enqueueClockAction } from '../../services/clockQueue';
import { savePendingReceipt } from '../../stores/pendingReceiptStore';
import { buildClockIn } from '../../utils/clockActions';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

// The walkthrough mounts none of the foreground syncs, so only the background task sends anything.
async function launchAtWalkthrough(session) {
  const deviceState = { notificationPermission: 'denied' };
  const { device } = await renderApp(server, { session, deviceState, onboardingDone: false });
  return device;
}

beforeEach(() => server.call('completeOrganization'));

describe('the background task with notifications denied', () => {
  it('sends a queued clock action', async () => {
    const session = await server.call('createSignedInUser');
    const device = await launchAtWalkthrough(session);
    await enqueueClockAction(session.user.id, buildClockIn('Sorting', WAREHOUSE_POSITION));

    await device.backgroundTask.run();

    expect(await server.call('selectRows', 'shifts')).toMatchObject([{ status: 'open' }]);
  });

  it("sends a guest's pending receipt", async () => {
    const device = await launchAtWalkthrough();
    const request = buildReceiptRequest(await server.call('createLocation'));
    await savePendingReceipt({ request, userId: null });

    await device.backgroundTask.run();

    expect(await server.call('selectRows', 'receipts')).toMatchObject([{ id: request.id }]);
  });
});
