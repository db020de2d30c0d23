import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton } from '../support/userActions';

export const PASSWORD = 'granite harbor lantern';

// userEvent fires more events after a change, by which time a complete code has closed the screen.
export async function setCodeText(text) {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), text);
}

/** Waits until `messageCount` e-mails have arrived, and returns the code in the last one. */
export async function waitForSignInCode(server, messageCount = 1) {
  await waitFor(async () => expect(await server.call('getMessages')).toHaveLength(messageCount));
  const messages = await server.call('getMessages');
  return messages.at(-1).text.match(/^\d{6}$/m)[0];
}

/** Starts on the first step of the sign-in screen. */
export async function submitPassword(email, password = PASSWORD) {
  await pressButton('Use a password instead');
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

/** Starts on a screen that has the account rows. */
export async function signOut() {
  await pressButton(/^Sign out/);
  await pressButton('Yes, sign out');
  await screen.findByText("You're signed out.");
}

/** Starts on a screen that has the account rows. */
export async function deleteAccount() {
  await pressButton(/^Delete account/);
  await pressButton('Delete');
  await screen.findByText('Your account has been deleted.');
}
