import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { buildPosition, WAREHOUSE_POSITION } from '../../dev/fakeGeolocation';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { pressButton } from '../support/userActions';

const server = setUpTestServer();

function createSiteAt(distanceMeters, columns) {
  const { lat, lng } = buildPosition(WAREHOUSE_POSITION, distanceMeters);
  return server.call('createLocation', { name: 'Near Depot', lat, lng, ...columns });
}

describe("Home's nearest site card", () => {
  it('skips a closer site that is closed', async () => {
    await createSiteAt(1000, { donationHours: [] });
    await createSiteAt(5000, { name: 'Far Café' });

    await renderApp(server);

    expect(await screen.findByRole('button', { name: /^Nearest open site/ })).toHaveTextContent(
      /Far Café.*3\.1 mi/,
    );
  });

  it("opens the site's details", async () => {
    await createSiteAt(1000);
    await renderApp(server);

    await pressButton(/^Nearest open site/);

    expect(await screen.findByRole('heading', { name: 'Near Depot' })).toBeOnTheScreen();
  });

  it('opens the receipt form at the site', async () => {
    await createSiteAt(20);
    await renderApp(server);

    await pressButton('Get receipt');

    expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
  });

  it('appears once location is allowed', async () => {
    await createSiteAt(1000);
    const deviceState = { locationPermission: 'undetermined' };
    await renderApp(server, { deviceState });

    await pressButton('Use my location');

    expect(await screen.findByText('Near Depot')).toBeOnTheScreen();
  });

  it('offers the site search when location is denied', async () => {
    await createSiteAt(1000);
    await renderApp(server, { deviceState: { locationPermission: 'denied' } });

    await pressButton(/^Find an open site/);

    expect(await screen.findByLabelText('Search sites')).toBeOnTheScreen();
  });
});

describe('a return to the foreground with no new position', () => {
  async function suspendAppAtSite(suspendedAt, resumedAt) {
    await server.setTime('2027-01-12T09:00:00Z');
    await createSiteAt(20);
    const { device } = await renderApp(server);
    await screen.findByText("You're at");
    device.geolocation.watchPosition = () => jest.fn();

    await server.setTime(suspendedAt);
    await act(async () => focusManager.setFocused(false));
    await server.setTime(resumedAt);
    await act(async () => focusManager.setFocused(true));
  }

  it('keeps the position after a minute', async () => {
    await suspendAppAtSite('2027-01-12T10:00:00Z', '2027-01-12T10:01:00Z');

    expect(screen.getByText("You're at")).toBeOnTheScreen();
  });

  it('discards the position after an hour', async () => {
    await suspendAppAtSite('2027-01-12T10:00:00Z', '2027-01-12T11:00:00Z');

    expect(screen.queryByText("You're at")).not.toBeOnTheScreen();
  });
});
