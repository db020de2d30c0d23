import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { fillField, pressButton } from '../support/userActions';
import { PASSWORD, setCodeText, submitPassword, waitForSignInCode } from './accountActions';

const EMAIL = 'robin@example.org';
const server = setUpTestServer();

beforeEach(() => server.call('createUser', { email: EMAIL, password: PASSWORD }));

const findIdentityCard = () => screen.findByRole('button', { name: /^Robin Pelletier, Volunteer/ });

async function openSignIn() {
  const app = await renderApp(server, { path: 'more' });
  await pressButton('Sign in');
  return app;
}

async function requestCode() {
  const app = await openSignIn();
  await fillField('E-mail', 'Robin@Example.org ');
  await pressButton('E-mail me a code');
  const codeInput = await screen.findByLabelText('6-digit code');
  return { ...app, codeInput, code: await waitForSignInCode(server) };
}

describe('signing in with a code', () => {
  it('signs in when the sixth digit is typed', async () => {
    const { user, codeInput, code } = await requestCode();
    await user.type(codeInput, code.slice(0, 5));

    await setCodeText(codeInput.props.value + code[5]);

    expect(await findIdentityCard()).toBeOnTheScreen();
  });

  it.each([
    ['a space', (code) => `${code.slice(0, 3)} ${code.slice(3)}`],
    ['other numbers', (code) => `for the next 10 minutes.\n\n${code}\n\n2027`],
  ])('accepts a code pasted with %s', async (_description, buildText) => {
    const { code } = await requestCode();

    await setCodeText(buildText(code));

    expect(await findIdentityCard()).toBeOnTheScreen();
  });

  it('offers the field to one-time-code autofill', async () => {
    const { codeInput } = await requestCode();

    expect(codeInput).toHaveProp('autoComplete', 'one-time-code');
  });

  it('empties the boxes and explains after a wrong code', async () => {
    const { codeInput, code } = await requestCode();

    await setCodeText(code === '000000' ? '000001' : '000000');

    expect(await screen.findByText(/That code isn't right/)).toBeOnTheScreen();
    expect(codeInput).toHaveDisplayValue('');
  });

  it('keeps a complete code through a lost connection and a seventh digit', async () => {
    const { codeInput, code, setDeviceState } = await requestCode();
    await setDeviceState({ isOnline: false });
    await setCodeText(code);
    await screen.findByText(/We can't reach Respruce/);

    await setCodeText(`${code}7`);

    expect(codeInput).toHaveDisplayValue(code);
  });

  it('counts down before it offers a new code', async () => {
    await server.setTime('2027-03-02T09:00:00-05:00');
    await requestCode();

    await server.setTime('2027-03-02T09:00:06-05:00');

    expect(await screen.findByText(/Resend in 0:24/)).toBeOnTheScreen();
    expect(screen.queryByText('Send a new code')).not.toBeOnTheScreen();
  });

  it('signs in with a code that was sent again after the countdown', async () => {
    await server.setTime('2027-03-02T09:00:00-05:00');
    await requestCode();
    await server.setTime('2027-03-02T09:00:30-05:00');

    await pressButton('Send a new code');
    await screen.findByText(/Resend in 0:30/);
    await setCodeText(await waitForSignInCode(server, 2));

    expect(await findIdentityCard()).toBeOnTheScreen();
  });

  it('keeps the address and explains when there is no connection', async () => {
    const { setDeviceState } = await openSignIn();
    await setDeviceState({ isOnline: false });
    await fillField('E-mail', EMAIL);

    await pressButton('E-mail me a code');

    expect(await screen.findByText(/We can't reach Respruce/)).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(EMAIL);
  });
});

describe('signing in with a password', () => {
  it('stays signed in after a restart', async () => {
    const { restartApp } = await openSignIn();
    await submitPassword(EMAIL);
    await findIdentityCard();

    await restartApp('more');

    expect(await findIdentityCard()).toBeOnTheScreen();
  });

  it('keeps the token in the secure store only', async () => {
    const { device } = await openSignIn();

    await submitPassword(EMAIL);
    await findIdentityCard();

    const token = await device.secureStore.getItem('sessionToken');
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    const keysWithToken = entries.filter(([, value]) => value.includes(token)).map(([key]) => key);
    expect(keysWithToken).toEqual(['fakeSecureStore.sessionToken']);
  });

  it('explains a wrong password and keeps what was typed', async () => {
    await openSignIn();

    await submitPassword(EMAIL, 'incorrect');

    expect(await screen.findByText(/e-mail and password don't match/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('incorrect');
  });

  it('works after a half-typed code', async () => {
    await requestCode();
    await setCodeText('12');

    await submitPassword(EMAIL);

    expect(await findIdentityCard()).toBeOnTheScreen();
  });

  it('can be left empty in favor of a code', async () => {
    await openSignIn();
    await pressButton('Use a password instead');
    await fillField('E-mail', EMAIL);

    await pressButton('Use a code instead');
    await pressButton('E-mail me a code');

    expect(await screen.findByText('Check your e-mail')).toBeOnTheScreen();
  });
});

describe('a failed request', () => {
  it('signs out and says why after a 401', async () => {
    const session = await server.call('createSignedInUser');
    await server.call('deleteRows', 'sessions');

    const { device } = await renderApp(server, { session, path: 'volunteer' });

    expect(await screen.findByText('You were signed out')).toBeOnTheScreen();
    await waitFor(async () => expect(await device.secureStore.getItem('sessionToken')).toBeNull());
  });

  it('signs nobody out after a 5xx', async () => {
    const session = await server.call('createSignedInUser');
    const { setDeviceState, returnToForeground } = await renderApp(server, {
      session: { ...session, user: { ...session.user, displayName: 'Outdated name' } },
      path: 'badge',
    });
    await screen.findByText('Robin Pelletier');
    const response = { data: { status: 500, code: 'internal_error' } };
    await setDeviceState({ interceptRequest: (config) => Promise.reject({ config, response }) });

    await returnToForeground();

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
    expect(screen.getByLabelText('Badge QR code')).toBeOnTheScreen();
  });
});
