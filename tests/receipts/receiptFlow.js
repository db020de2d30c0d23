import { screen, waitFor } from '@testing-library/react-native';
import { buildPosition } from '../../dev/fakeGeolocation';
import { renderApp } from '../support/renderApp';

/** Opens the receipt form 100 m from a new site. */
export async function openReceiptForm(server, options) {
  await server.call('completeOrganization');
  const location = await server.call('createLocation');
  const deviceState = { position: buildPosition(location, 100) };
  const app = await renderApp(server, {
    path: `locations/${location.id}`,
    deviceState,
    ...options,
  });
  await waitFor(() => expect(screen.getByRole('button', { name: 'Get receipt' })).toBeEnabled());
  await app.user.press(screen.getByRole('button', { name: 'Get receipt' }));
  await screen.findByLabelText('Name');
  return { ...app, location };
}

export async function addItem(user, categoryName, description) {
  await user.press(screen.getByRole('button', { name: /^Add (an|another) item/ }));
  await user.paste(screen.getByLabelText('Search items'), categoryName);
  await user.press(screen.getByText(categoryName));
  await user.paste(screen.getByLabelText(`Description of ${categoryName}`), description);
}

export async function fillReceiptForm(user) {
  await user.paste(screen.getByLabelText('Name'), 'Linh Nguyễn');
  await user.paste(screen.getByLabelText('E-mail'), 'linh@example.org');
  await addItem(user, 'Laptops', 'ThinkPad T480');
}

export function submitReceiptForm(user) {
  return user.press(screen.getByRole('button', { name: 'Send my receipt' }));
}
