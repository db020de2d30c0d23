import { screen } from '@testing-library/react-native';
import { buildPosition } from '../../dev/fakeGeolocation';
import { setUpTestServer } from '../support/testServer';
import { fillField, pressButton } from '../support/userActions';
import { addItem, fillReceiptForm, openReceiptForm, submitReceiptForm } from './receiptFlow';

const server = setUpTestServer();

describe('Receipt form', () => {
  it('shows Sent and e-mails both lines of a receipt made at 100 m (acceptance check 4)', async () => {
    const { user } = await openReceiptForm(server);
    await fillReceiptForm();
    await addItem('Printers', 'Inkjet');
    await pressButton('More Printers');
    await user.press(screen.getAllByRole('radio', { name: 'Not working' })[1]);

    await submitReceiptForm();

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
    const [message] = await server.call('getMessages');
    expect(message.to).toBe('linh@example.org');
    expect(message.text).toContain(
      'Laptops; Qty: 1; Condition: Working; Description: ThinkPad T480',
    );
    expect(message.text).toContain('Printers; Qty: 2; Condition: Not working; Description: Inkjet');
  });

  it('shows a message at each empty field', async () => {
    await openReceiptForm(server);

    await submitReceiptForm();

    expect(await screen.findByText('Enter the name to print on the receipt.')).toBeOnTheScreen();
    expect(screen.getByText('Enter an e-mail address like name@example.com.')).toBeOnTheScreen();
    expect(screen.getByText('Add at least one item.')).toBeOnTheScreen();
  });

  it.each(['0', '100'])('refuses a quantity of %s', async (quantity) => {
    await openReceiptForm(server);
    await fillReceiptForm();
    await fillField('Quantity of Laptops', quantity);

    await submitReceiptForm();

    expect(await screen.findByText('Enter a quantity from 1 to 99.')).toBeOnTheScreen();
  });

  it('keeps what was typed when the donor has left the site', async () => {
    const { location, setDeviceState } = await openReceiptForm(server);
    await fillReceiptForm();
    await setDeviceState({ position: buildPosition(location, 1000) });

    await submitReceiptForm();

    expect(await screen.findByText(/You're 0.6 mi away/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('ThinkPad T480')).toBeOnTheScreen();
  });

  it('asks before a filled form is discarded', async () => {
    await openReceiptForm(server);
    await fillReceiptForm();

    await pressButton('Back');

    expect(await screen.findByText('Discard this receipt?')).toBeOnTheScreen();
  });

  it('remembers the name and e-mail address after a restart', async () => {
    const { restartApp } = await openReceiptForm(server);
    await fillReceiptForm();
    await submitReceiptForm();
    await screen.findByText('Sent');
    await restartApp();

    await pressButton('Get receipt');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Linh Nguyễn');
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('linh@example.org');
  });

  it('sends one e-mail on Retry after a mail outage', async () => {
    await server.call('setMailAvailable', false);
    const { user } = await openReceiptForm(server);
    await fillReceiptForm();
    await submitReceiptForm();
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    await server.call('setMailAvailable', true);

    await user.press(retryButton);

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
    expect(await server.call('getMessages')).toHaveLength(1);
  });
});
