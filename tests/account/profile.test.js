import { screen, waitFor } from '@testing-library/react-native';
import { createSession } from '../../services/api/sessions';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { PASSWORD, setCodeText, pressButton, waitForSignInCode } from './accountActions';

const EMAIL = 'robin@example.org';
const NEW_PASSWORD = 'blueberry ferry snowshoe';
const PHOTO_LABEL = 'Photo of Robin Pelletier';
const server = setUpTestServer();

async function openProfile({ password, deviceState } = {}) {
  const session = await server.call('createSignedInUser', { email: EMAIL, password });
  return renderApp(server, { session, path: 'profile', deviceState });
}

async function saveNewPassword(user, newPassword = NEW_PASSWORD) {
  await user.paste(await screen.findByLabelText('New password'), newPassword);
  await pressButton(user, 'Save password');
}

async function expectNewPasswordToWork() {
  await screen.findByText('Password saved');
  expect(await createSession({ email: EMAIL, password: NEW_PASSWORD })).toHaveProperty('token');
}

describe('the badge photo', () => {
  it('is uploaded from the camera and leaves no file on the device', async () => {
    const { user, device } = await openProfile();

    await pressButton(user, 'Take photo');

    expect(await screen.findByLabelText(PHOTO_LABEL)).toBeOnTheScreen();
    expect(await device.photos.listFileNames()).toEqual([]);
  });

  it('is uploaded on Retry without being chosen again', async () => {
    const { user, setDeviceState } = await openProfile({ deviceState: { isOnline: false } });
    await pressButton(user, 'Choose photo');
    await screen.findByText("Your photo wasn't changed");
    await setDeviceState({ isOnline: true, pickedPhotoCount: 0 });

    await pressButton(user, 'Retry');

    expect(await screen.findByLabelText(PHOTO_LABEL)).toBeOnTheScreen();
  });

  it('can be removed', async () => {
    const { user } = await openProfile();
    await pressButton(user, 'Choose photo');

    await pressButton(user, 'Remove photo');

    await waitFor(() => expect(screen.queryByLabelText(PHOTO_LABEL)).not.toBeOnTheScreen());
  });

  it('explains a denied camera', async () => {
    const { user } = await openProfile({ deviceState: { permissionPromptAnswer: 'denied' } });

    await pressButton(user, 'Take photo');

    expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  });
});

describe('the password', () => {
  it('is set for the first time with an e-mailed code', async () => {
    const { user } = await openProfile();
    await pressButton(user, /^Set a password/);

    await saveNewPassword(user);
    await setCodeText(await waitForSignInCode(server));

    await expectNewPasswordToWork();
  });

  it('is changed with the current one', async () => {
    const { user } = await openProfile({ password: PASSWORD });
    await pressButton(user, /^Change password/);

    await user.paste(await screen.findByLabelText('Current password'), PASSWORD);
    await saveNewPassword(user);

    await expectNewPasswordToWork();
  });

  it('is reset with a code when the current one is forgotten', async () => {
    const { user } = await openProfile({ password: PASSWORD });
    await pressButton(user, /^Change password/);

    await pressButton(user, 'Forgot your current password?');
    await saveNewPassword(user);
    await setCodeText(await waitForSignInCode(server));

    await expectNewPasswordToWork();
  });

  it('keeps the form and the session after a wrong current password', async () => {
    const { user } = await openProfile({ password: PASSWORD });
    await pressButton(user, /^Change password/);

    await user.paste(await screen.findByLabelText('Current password'), 'incorrect');
    await saveNewPassword(user);

    expect(await screen.findByText("That isn't your current password.")).toBeOnTheScreen();
    expect(screen.getByLabelText('New password')).toHaveDisplayValue(NEW_PASSWORD);
  });

  it('needs 10 characters', async () => {
    const { user } = await openProfile();
    await pressButton(user, /^Set a password/);

    await saveNewPassword(user, 'ninechars');

    expect(await screen.findByText('Use at least 10 characters.')).toBeOnTheScreen();
  });
});
