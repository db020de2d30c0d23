import { screen, waitFor } from '@testing-library/react-native';
import { pickDate } from '../support/pickDate';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { pressButton, pressRadio } from '../support/userActions';

const server = setUpTestServer();
let session;

beforeEach(async () => {
  await server.setTime('2027-01-08T10:00:00-05:00');
  await server.call('completeOrganization');
  session = await server.call('createSignedInUser');
});

async function shareDocument({ device }, buttonName) {
  await pressButton(buttonName);
  await waitFor(() => expect(device.sharing.sharedItems).toHaveLength(1));
  return device.sharing.sharedItems[0].fileName;
}

describe('Hours letter', () => {
  function addTwoHourShift(date, overrides) {
    const times = { clockIn: `${date}T15:00:00Z`, clockOut: `${date}T17:00:00Z` };
    return server.call('createShift', session.user.id, { ...times, ...overrides });
  }

  async function openLetter() {
    await addTwoHourShift('2026-12-10');
    await addTwoHourShift('2027-01-05');
    const app = await renderApp(server, { path: 'hours-letter', session });
    await screen.findByText('2 shifts in your letter');
    return app;
  }

  it('shares a letter for the chosen period', async () => {
    const app = await openLetter();
    await pressRadio('Last month');
    await screen.findByText('1 shift in your letter');

    await shareDocument(app, 'Get PDF letter');

    expect(await server.call('selectRows', 'documents')).toMatchObject([
      { content: { from: '2026-12-01', to: '2026-12-31' } },
    ]);
  });

  it('says which shifts will be left out before the download', async () => {
    await addTwoHourShift('2027-01-02', { status: 'auto_closed' });

    await openLetter();

    expect(
      screen.getByText('Jan 2, 2027: auto-closed, waiting for staff review'),
    ).toBeOnTheScreen();
  });

  it('disables the download when the picked dates hold no shift', async () => {
    await openLetter();

    await pressButton(/From/);
    await pickDate('2027-01-06');

    expect(await screen.findByText(/no confirmed shifts/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Get PDF letter' })).toBeDisabled();
  });
});

describe('My receipts', () => {
  it("shares a tax year's giving statement", async () => {
    await server.call('createReceipt', {
      owner: { userId: session.user.id },
      donatedAt: '2026-06-01T12:00:00Z',
    });
    const app = await renderApp(server, { path: 'receipts', session });

    expect(await shareDocument(app, 'Get 2026 giving statement')).toMatch(
      /^Respruce-giving-statement-D-\d+\.pdf$/,
    );
  });
});

describe("a pickup's certificate", () => {
  let pickup;

  beforeEach(async () => {
    pickup = await server.call('createCertificatePickup', { userId: session.user.id });
  });

  it('shows as requested until it is issued', async () => {
    await renderApp(server, { path: `pickups/${pickup.id}`, session });

    expect(await screen.findByText(/once every drive is wiped or destroyed/)).toBeOnTheScreen();
  });

  it('can be shared once it is issued', async () => {
    const { number } = await server.call('createCertificate', pickup);
    const app = await renderApp(server, { path: `pickups/${pickup.id}`, session });

    expect(await shareDocument(app, 'Get certificate')).toBe(
      `Respruce-destruction-certificate-${number}.pdf`,
    );
  });
});
