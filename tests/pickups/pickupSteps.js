import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { fillField, pressButton, pressRadio } from '../support/userActions';

export const NOW = '2027-01-08T19:30:00-05:00';

export async function openItemsStep(server, { deviceState, ...options } = {}) {
  const app = await renderApp(server, {
    path: 'request-pickup',
    deviceState: { pickedPhotoCount: 2, ...deviceState },
    ...options,
  });
  await screen.findByLabelText('Step 1 of 3: Items');
  return app;
}

export async function addGalleryPhotos() {
  await pressButton('Gallery');
  await screen.findByText(/of 6 added/);
}

export async function openWhereStep(server, options) {
  const app = await openItemsStep(server, options);
  await addGalleryPhotos();
  await fillField('What are you donating?', 'Eight desktops');
  await pressButton('Continue');
  await screen.findByLabelText('Step 2 of 3: Where');
  return app;
}

export async function fillWhereStep(address = '100 Middle St Ste 210, Portland ME') {
  await fillField('Pickup address', address);
  await pressRadio('Sunday, January 10, 2027');
  await fillField('Contact phone', '2075550142');
}

export async function openReviewStep(server, options) {
  const app = await openWhereStep(server, options);
  await fillWhereStep();
  await pressButton('Review request');
  await screen.findByLabelText('Step 3 of 3: Review');
  return app;
}

/** Sends the reviewed request, and returns every pickup that the server then has. */
export async function submitPickup(server, buttonName = 'Send request') {
  await pressButton(buttonName);
  await screen.findByText('Thank you!');
  return server.call('selectRows', 'pickups');
}
