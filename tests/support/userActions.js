import { screen, userEvent } from '@testing-library/react-native';

/** Waits until the button is enabled before pressing it. */
export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function pressRadio(name) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
