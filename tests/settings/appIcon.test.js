import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createFakeAppIcon } from '../../dev/fakeAppIcon';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { pressButton, pressRadio } from '../support/userActions';

const server = setUpTestServer();

async function openIconGrid(adapters) {
  const app = await renderApp(server, { path: 'settings', adapters });
  await app.user.press(await screen.findByText('App icon'));
  await screen.findByText('Maine flag');
  return app;
}

async function chooseIcon(name) {
  await pressRadio(name);
  if (Platform.OS === 'android') {
    await pressButton('Change icon');
  }
}

describe('acceptance check 12: app icon', () => {
  it('shows 17 options', async () => {
    await openIconGrid();

    expect(screen.getAllByRole('radio')).toHaveLength(17);
  });

  it('changes the home-screen icon when the flag is chosen', async () => {
    const { device } = await openIconGrid();

    await chooseIcon('Maine flag');

    expect(
      await screen.findByRole('radio', { name: 'Maine flag', checked: true }),
    ).toBeOnTheScreen();
    expect(await device.appIcon.getIconId()).toBe('MaineFlag');
  });
});

describe('App icon', () => {
  it('keeps the current icon selected when the system refuses the change', async () => {
    const setIcon = () => Promise.reject(new Error('alternate icons are not supported'));
    await openIconGrid({ appIcon: { ...createFakeAppIcon(), setIcon } });

    await chooseIcon('Moose');

    expect(await screen.findByText(/couldn't change the icon/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Classic' })).toBeChecked();
  });

  it("selects the system's icon when the saved one differs", async () => {
    const { device, restartApp } = await openIconGrid();
    await device.appIcon.setIcon('Puffin');

    await restartApp('settings/app-icon');

    expect(await screen.findByRole('radio', { name: 'Puffin', checked: true })).toBeOnTheScreen();
  });
});
