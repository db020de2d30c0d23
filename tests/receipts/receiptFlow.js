import { screen, userEvent } from '@testing-library/react-native';
import { buildPosition } from '../../dev/fakeGeolocation';
import { renderApp } from '../support/renderApp';
import { fillField, pressButton } from '../support/userActions';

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
  await pressButton('Get receipt');
  await screen.findByLabelText('Name');
  return { ...app, location };
}

export async function addItem(categoryName, description) {
  await pressButton(/^Add (an|another) item/);
  await fillField('Search items', categoryName);
  await userEvent.press(screen.getByText(categoryName));
  await fillField(`Description of ${categoryName}`, description);
}

export async function fillReceiptForm() {
  await fillField('Name', 'Linh Nguyễn');
  await fillField('E-mail', 'linh@example.org');
  await addItem('Laptops', 'ThinkPad T480');
}

export function submitReceiptForm() {
  return pressButton('Send my receipt');
}
