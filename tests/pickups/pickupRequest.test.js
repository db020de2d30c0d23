import { screen } from '@testing-library/react-native';
import { pickDate } from '../support/pickDate';
import { setUpTestServer } from '../support/testServer';
import { fillField, pressButton } from '../support/userActions';
import {
  addGalleryPhotos,
  fillWhereStep,
  NOW,
  openItemsStep,
  openReviewStep,
  openWhereStep,
  submitPickup,
} from './pickupSteps';

const server = setUpTestServer();

beforeEach(() => server.setTime(NOW));

describe('Acceptance check 5: pickup without photos', () => {
  it('blocks a request with no photos and shows a message', async () => {
    await openItemsStep(server);
    await fillField('What are you donating?', 'Eight desktops');

    await pressButton('Continue');

    expect(await screen.findByText(/Add at least one photo/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Step 1 of 3: Items')).toBeOnTheScreen();
  });

  it('shows a request with 2 photos in My pickups as Submitted', async () => {
    await openReviewStep(server);

    const [{ id: pickupId }] = await submitPickup(server);
    await pressButton('See my pickups');

    expect(await screen.findByText('Submitted')).toBeOnTheScreen();
    expect(screen.getByText('You asked for Sun, Jan 10')).toBeOnTheScreen();
    expect(await server.call('selectRows', 'photos', { pickupId })).toHaveLength(2);
  });
});

describe('the items step', () => {
  it('adds a photo from the camera', async () => {
    await openItemsStep(server);

    await pressButton('Camera');

    expect(await screen.findByText('1 of 6 added')).toBeOnTheScreen();
  });

  it('stops at six photos', async () => {
    await openItemsStep(server, { deviceState: { pickedPhotoCount: 4 } });

    await addGalleryPhotos();
    await addGalleryPhotos();

    expect(await screen.findByText('6 of 6 added')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Gallery' })).not.toBeOnTheScreen();
  });

  it('explains a denied camera permission', async () => {
    await openItemsStep(server, { deviceState: { permissionPromptAnswer: 'denied' } });

    await pressButton('Camera');

    expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  });

  it('says when a photo cannot be added', async () => {
    const deviceState = { photoPickError: new Error('the image could not be decoded') };
    await openItemsStep(server, { deviceState });

    await pressButton('Gallery');

    expect(await screen.findByText(/couldn't add that photo/)).toBeOnTheScreen();
  });
});

describe('the where step', () => {
  it('fills in the address from a street suggestion', async () => {
    await server.call('createAddressPoints');
    await openWhereStep(server);

    await fillField('Pickup address', '14 Juni');
    await pressButton(/^14 Juniper Ledge Road/);

    expect(screen.getByLabelText('Pickup address')).toHaveDisplayValue(
      '14 Juniper Ledge Road, Portland, ME 04101',
    );
  });

  it('labels a completed town as a town match', async () => {
    await openWhereStep(server);

    await fillField('Pickup address', '3 Quill Rd, Cari');

    expect(await screen.findByText('Caribou, ME 04736 · Town match')).toBeOnTheScreen();
  });

  it.each([
    ['Pickup address', '1 Main St, Portland, OR', /outside Maine/],
    ['Pickup address', '1 Main St, Nowhereville', /couldn't find that address/],
    ['Contact phone', '555-01', /10-digit phone number/],
    ['E-mail (optional)', 'alex@', /Enter an e-mail address like/],
  ])('refuses %s "%s"', async (label, text, expectedMessage) => {
    await openWhereStep(server);
    await fillWhereStep();
    await fillField(label, text);

    await pressButton('Review request');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('takes a later date from the calendar', async () => {
    await openWhereStep(server);

    await pressButton('Calendar');
    await pickDate('2027-01-28');

    expect(screen.getByRole('radio', { name: 'Thursday, January 28, 2027' })).toBeChecked();
  });

  it('continues to the review without a connection', async () => {
    await openWhereStep(server, { deviceState: { isOnline: false } });
    await fillWhereStep();

    await pressButton('Review request');

    expect(await screen.findByLabelText('Step 3 of 3: Review')).toBeOnTheScreen();
  });

  it("returns to the items with the header's Back button", async () => {
    const app = await openWhereStep(server);

    await app.user.press(screen.getByLabelText('Back'));

    expect(await screen.findByDisplayValue('Eight desktops')).toBeOnTheScreen();
  });
});

describe('the review step', () => {
  it('sends the request for a data destruction certificate', async () => {
    const app = await openReviewStep(server);
    await pressButton('Edit items');

    await app.user.press(screen.getByRole('switch', { name: 'Data destruction certificate' }));
    await pressButton('Continue');
    await pressButton('Review request');

    expect(await submitPickup(server)).toMatchObject([{ wantsCertificate: true }]);
  });

  it("sends a signed-in donor's name and e-mail address", async () => {
    const session = await server.call('createSignedInUser');
    await openReviewStep(server, { session });

    expect(await submitPickup(server)).toMatchObject([
      { userId: session.user.id, donorName: session.user.displayName, email: session.user.email },
    ]);
  });

  it('returns to the items when every photo was removed', async () => {
    await openReviewStep(server, { deviceState: { pickedPhotoCount: 1 } });
    await pressButton('Remove photo 1');

    await pressButton('Send request');

    expect(await screen.findByText(/Add at least one photo/)).toBeOnTheScreen();
  });

  it('returns to an address that the server refuses on submit', async () => {
    const app = await openWhereStep(server, { deviceState: { isOnline: false } });
    await fillWhereStep('1 Main St, Portland, OR');
    await pressButton('Review request');
    await screen.findByLabelText('Step 3 of 3: Review');
    await app.setDeviceState({ isOnline: true });

    await pressButton('Send request');

    expect(await screen.findByText(/outside Maine/)).toBeOnTheScreen();
  });
});
