import { fireEvent, screen, waitFor } from '@testing-library/react-native';

export const PASSWORD = 'granite harbor lantern';

export async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name, disabled: false }));
}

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
export async function submitPassword(user, email, password = PASSWORD) {
  await pressButton(user, 'Use a password instead');
  await user.paste(screen.getByLabelText('E-mail'), email);
  await user.paste(await screen.findByLabelText('Password'), password);
  await pressButton(user, 'Sign in');
}

/** Starts on a screen that has the account rows. */
export async function signOut(user) {
  await pressButton(user, /^Sign out/);
  await pressButton(user, 'Yes, sign out');
  await screen.findByText("You're signed out.");
}

/** Starts on a screen that has the account rows. */
export async function deleteAccount(user) {
  await pressButton(user, /^Delete account/);
  await pressButton(user, 'Delete');
  await screen.findByText('Your account has been deleted.');
}
