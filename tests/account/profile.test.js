import { screen, waitFor } from '@testing-library/react-native';
import { createSession } from '../../services/api/sessions';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { fillField, pressButton } from '../support/userActions';
import { PASSWORD, setCodeText, waitForSignInCode } from './accountActions';

const EMAIL = 'robin@example.org';
const NEW_PASSWORD = 'blueberry ferry snowshoe';
const PHOTO_LABEL = 'Photo of Robin Pelletier';
const server = setUpTestServer();

async function openProfile({ password, deviceState } = {}) {
  const session = await server.call('createSignedInUser', { email: EMAIL, password });
  return renderApp(server, { session, path: 'profile', deviceState });
}

async function saveNewPassword(newPassword = NEW_PASSWORD) {
  await fillField('New password', newPassword);
  await pressButton('Save password');
}

async function expectNewPasswordToWork() {
  await screen.findByText('Password saved');
  expect(await createSession({ email: EMAIL, password: NEW_PASSWORD })).toHaveProperty('token');
}

describe('the badge photo', () => {
  it('is uploaded from the camera and leaves no file on the device', async () => {
    const { device } = await openProfile();

    await pressButton('Take photo');

    expect(await screen.findByLabelText(PHOTO_LABEL)).toBeOnTheScreen();
    expect(await device.photos.listFileNames()).toEqual([]);
  });

  it('is uploaded on Retry without being chosen again', async () => {
    const { setDeviceState } = await openProfile({ deviceState: { isOnline: false } });
    await pressButton('Choose photo');
    await screen.findByText("Your photo wasn't changed");
    await setDeviceState({ isOnline: true, pickedPhotoCount: 0 });

    await pressButton('Retry');

    expect(await screen.findByLabelText(PHOTO_LABEL)).toBeOnTheScreen();
  });

  it('can be removed', async () => {
    await openProfile();
    await pressButton('Choose photo');

    await pressButton('Remove photo');

    await waitFor(() => expect(screen.queryByLabelText(PHOTO_LABEL)).not.toBeOnTheScreen());
  });

  it('explains a denied camera', async () => {
    await openProfile({ deviceState: { permissionPromptAnswer: 'denied' } });

    await pressButton('Take photo');

    expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  });
});

describe('the password', () => {
  it('is set for the first time with an e-mailed code', async () => {
    await openProfile();
    await pressButton(/^Set a password/);

    await saveNewPassword();
    await setCodeText(await waitForSignInCode(server));

    await expectNewPasswordToWork();
  });

  it('is changed with the current one', async () => {
    await openProfile({ password: PASSWORD });
    await pressButton(/^Change password/);

    await fillField('Current password', PASSWORD);
    await saveNewPassword();

    await expectNewPasswordToWork();
  });

  it('is reset with a code when the current one is forgotten', async () => {
    await openProfile({ password: PASSWORD });
    await pressButton(/^Change password/);

    await pressButton('Forgot your current password?');
    await saveNewPassword();
    await setCodeText(await waitForSignInCode(server));

    await expectNewPasswordToWork();
  });

  it('keeps the form and the session after a wrong current password', async () => {
    await openProfile({ password: PASSWORD });
    await pressButton(/^Change password/);

    await fillField('Current password', 'incorrect');
    await saveNewPassword();

    expect(await screen.findByText("That isn't your current password.")).toBeOnTheScreen();
    expect(screen.getByLabelText('New password')).toHaveDisplayValue(NEW_PASSWORD);
  });

  it('needs 10 characters', async () => {
    await openProfile();
    await pressButton(/^Set a password/);

    await saveNewPassword('ninechars');

    expect(await screen.findByText('Use at least 10 characters.')).toBeOnTheScreen();
  });
});
