import { screen } from '@testing-library/react-native';
import { loseResponse } from '../support/interceptors';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { fillField } from '../support/userActions';

const server = setUpTestServer();

async function openForm() {
  const session = await server.call('createSignedInUser');
  const app = await renderApp(server, { session, path: 'equipment-requests' });
  await app.user.press(await screen.findByText('New request'));
  await screen.findByLabelText('Organization');
  return { ...app, submitForm: () => app.user.press(screen.getByText('Send request')) };
}

async function openFilledForm(quantity = '8') {
  const app = await openForm();
  await fillField('Organization', 'Alder Library');
  await app.user.press(screen.getByText('Tablets'));
  await fillField('Quantity', quantity);
  await fillField('Purpose', 'A lending shelf');
  return app;
}

async function submitWithLostResponse() {
  const app = await openFilledForm();
  await app.setDeviceState({ interceptRequest: loseResponse });
  await app.submitForm();
  await screen.findByText(/We can't reach Respruce/);
  await app.setDeviceState({ interceptRequest: null });
  return app;
}

describe('New equipment request', () => {
  it('appears in the list as Submitted', async () => {
    const { user, submitForm } = await openFilledForm();

    await submitForm();
    await user.press(await screen.findByText('Done'));

    expect(await screen.findByText('8 × Tablets')).toBeOnTheScreen();
    expect(screen.getByText('Submitted')).toBeOnTheScreen();
  });

  it('sends an item type that the member types', async () => {
    const { user, submitForm } = await openFilledForm();
    await user.press(screen.getByText('Something else'));
    await fillField('Kind of equipment', 'Projectors');

    await submitForm();

    expect(await screen.findByText(/You asked for 8 × Projectors/)).toBeOnTheScreen();
  });

  it('shows a message at each of the four empty fields', async () => {
    const { submitForm } = await openForm();

    await submitForm();

    expect(await screen.findAllByRole('alert')).toHaveLength(4);
  });

  it.each(['0', '501', '1.5'])('refuses a quantity of %s', async (quantity) => {
    const { submitForm } = await openFilledForm(quantity);

    await submitForm();

    expect(await screen.findByText('Enter a number from 1 to 500.')).toBeOnTheScreen();
  });

  it('creates one request when it is sent again after a lost response', async () => {
    const { submitForm } = await submitWithLostResponse();

    await submitForm();
    await screen.findByText('Request sent');

    expect(await server.call('selectRows', 'equipmentRequests')).toHaveLength(1);
  });

  it('explains an edit made after a lost response', async () => {
    const { user, submitForm } = await submitWithLostResponse();
    await user.press(screen.getByText('Laptops'));

    await submitForm();

    expect(await screen.findByText(/reached us before your last changes/)).toBeOnTheScreen();
  });

  it('asks before discarding a filled form', async () => {
    const { user } = await openFilledForm();

    await user.press(screen.getByLabelText('Back'));

    expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
  });
});
