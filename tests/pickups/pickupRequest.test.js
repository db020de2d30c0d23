import { screen } from '@testing-library/react-native';
import { pickDate } from '../support/pickDate';
import { setUpTestServer } from '../support/testServer';
import {
  addGalleryPhotos,
  fillField,
  fillWhereStep,
  NOW,
  openItemsStep,
  openReviewStep,
  openWhereStep,
  pressButton,
  sendRequest,
} from './pickupSteps';

const server = setUpTestServer();

beforeEach(() => server.setTime(NOW));

describe('Acceptance check 5: pickup without photos', () => {
  it('blocks a request with no photos and shows a message', async () => {
    const app = await openItemsStep(server);
    await fillField(app, 'What are you donating?', 'Eight desktops');

    await pressButton(app, 'Continue');

    expect(await screen.findByText(/Add at least one photo/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Step 1 of 3: Items')).toBeOnTheScreen();
  });

  it('shows a request with 2 photos in My pickups as Submitted', async () => {
    const app = await openReviewStep(server);

    const [{ id: pickupId }] = await sendRequest(server, app);
    await pressButton(app, 'See my pickups');

    expect(await screen.findByText('Submitted')).toBeOnTheScreen();
    expect(screen.getByText('You asked for Sun, Jan 10')).toBeOnTheScreen();
    expect(await server.call('selectRows', 'photos', { pickupId })).toHaveLength(2);
  });
});

describe('the items step', () => {
  it('adds a photo from the camera', async () => {
    const app = await openItemsStep(server);

    await pressButton(app, 'Camera');

    expect(await screen.findByText('1 of 6 added')).toBeOnTheScreen();
  });

  it('stops at six photos', async () => {
    const app = await openItemsStep(server, { deviceState: { pickedPhotoCount: 4 } });

    await addGalleryPhotos(app);
    await addGalleryPhotos(app);

    expect(await screen.findByText('6 of 6 added')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Gallery' })).not.toBeOnTheScreen();
  });

  it('explains a denied camera permission', async () => {
    const app = await openItemsStep(server, { deviceState: { permissionPromptAnswer: 'denied' } });

    await pressButton(app, 'Camera');

    expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  });

  it('says when a photo cannot be added', async () => {
    const deviceState = { photoPickError: new Error('the image could not be decoded') };
    const app = await openItemsStep(server, { deviceState });

    await pressButton(app, 'Gallery');

    expect(await screen.findByText(/couldn't add that photo/)).toBeOnTheScreen();
  });
});

describe('the where step', () => {
  it('fills in the address from a street suggestion', async () => {
    await server.call('createAddressPoints');
    const app = await openWhereStep(server);

    await fillField(app, 'Pickup address', '14 Juni');
    await pressButton(app, /^14 Juniper Ledge Road/);

    expect(screen.getByLabelText('Pickup address')).toHaveDisplayValue(
      '14 Juniper Ledge Road, Portland, ME 04101',
    );
  });

  it('labels a completed town as a town match', async () => {
    const app = await openWhereStep(server);

    await fillField(app, 'Pickup address', '3 Quill Rd, Cari');

    expect(await screen.findByText('Caribou, ME 04736 · Town match')).toBeOnTheScreen();
  });

  it.each([
    ['Pickup address', '1 Main St, Portland, OR', /outside Maine/],
    ['Pickup address', '1 Main St, Nowhereville', /couldn't find that address/],
    ['Contact phone', '555-01', /10-digit phone number/],
    ['E-mail (optional)', 'alex@', /Enter an e-mail address like/],
  ])('refuses %s "%s"', async (label, text, expectedMessage) => {
    const app = await openWhereStep(server);
    await fillWhereStep(app);
    await fillField(app, label, text);

    await pressButton(app, 'Review request');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('takes a later date from the calendar', async () => {
    const app = await openWhereStep(server);

    await pressButton(app, 'Calendar');
    await pickDate(app.user, '2027-01-28');

    expect(screen.getByRole('radio', { name: 'Thursday, January 28, 2027' })).toBeChecked();
  });

  it('goes on to the review without a connection', async () => {
    const app = await openWhereStep(server, { deviceState: { isOnline: false } });
    await fillWhereStep(app);

    await pressButton(app, 'Review request');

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
    await pressButton(app, 'Edit items');

    await app.user.press(screen.getByRole('switch', { name: 'Data destruction certificate' }));
    await pressButton(app, 'Continue');
    await pressButton(app, 'Review request');

    expect(await sendRequest(server, app)).toMatchObject([{ wantsCertificate: true }]);
  });

  it("sends a signed-in donor's name and e-mail address", async () => {
    const session = await server.call('createSignedInUser');
    const app = await openReviewStep(server, { session });

    expect(await sendRequest(server, app)).toMatchObject([
      { userId: session.user.id, donorName: session.user.displayName, email: session.user.email },
    ]);
  });

  it('returns to the items when every photo was removed', async () => {
    const app = await openReviewStep(server, { deviceState: { pickedPhotoCount: 1 } });
    await pressButton(app, 'Remove photo 1');

    await pressButton(app, 'Send request');

    expect(await screen.findByText(/Add at least one photo/)).toBeOnTheScreen();
  });

  it('returns to an address that the server refuses on submit', async () => {
    const app = await openWhereStep(server, { deviceState: { isOnline: false } });
    await fillWhereStep(app, '1 Main St, Portland, OR');
    await pressButton(app, 'Review request');
    await screen.findByLabelText('Step 3 of 3: Review');
    await app.setDeviceState({ isOnline: true });

    await pressButton(app, 'Send request');

    expect(await screen.findByText(/outside Maine/)).toBeOnTheScreen();
  });
});
