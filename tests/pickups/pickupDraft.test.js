import { act, screen, waitFor } from '@testing-library/react-native';
import { endSession } from '../../services/session';
import { createDeferred } from '../support/createDeferred';
import { interceptUrl, loseRequest, loseResponse } from '../support/interceptors';
import { setUpTestServer } from '../support/testServer';
import { fillField, pressButton } from '../support/userActions';
import {
  addGalleryPhotos,
  NOW,
  openItemsStep,
  openReviewStep,
  openWhereStep,
  submitPickup,
} from './pickupSteps';

const server = setUpTestServer();

beforeEach(() => server.setTime(NOW));

function listUploads({ device }) {
  return device.network.sentRequests.filter(({ method }) => method === 'put');
}

async function submitWithSecondUpload(app, handleUpload) {
  await app.setDeviceState({
    interceptRequest: (config, sendRequest) =>
      config === listUploads(app)[1] ? handleUpload(config) : sendRequest(config),
  });
  await pressButton('Send request');
}

async function submitWithFailedUpload(app) {
  await submitWithSecondUpload(app, loseRequest);
  await screen.findByText(/Your request is saved on this device/);
}

async function submitWithLostResponse(app) {
  await app.setDeviceState({ interceptRequest: interceptUrl('/pickups', loseResponse) });
  await pressButton('Send request');
  await screen.findByText(/can't reach Respruce/);
  await app.setDeviceState({ interceptRequest: null });
}

describe('sending a pickup', () => {
  it("shows each photo's progress", async () => {
    const app = await openReviewStep(server);
    const uploadTimeout = createDeferred();

    await submitWithSecondUpload(app, (config) => {
      config.onUploadProgress({ progress: 0.4 });
      return uploadTimeout.promise.then(loseRequest);
    });

    expect(await screen.findByText('40%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Photo 1 sent')).toBeOnTheScreen();
    // A mutation that never settles keeps a timer running, and the Jest worker with it.
    uploadTimeout.resolve();
  });

  it('uploads only the failed photo again on Retry', async () => {
    const app = await openReviewStep(server);
    await submitWithFailedUpload(app);

    await submitPickup(server, 'Retry photo 2');

    const [firstUrl, secondUrl, ...retriedUrls] = listUploads(app).map(({ url }) => url);
    expect(firstUrl).not.toBe(secondUrl);
    expect(retriedUrls).toEqual([secondUrl]);
  });

  it('sends the request without a failed photo that was removed', async () => {
    const app = await openReviewStep(server);
    await submitWithFailedUpload(app);

    await pressButton('Remove photo 2');
    const [{ id: pickupId }] = await submitPickup(server);

    expect(await server.call('selectRows', 'photos', { pickupId })).toHaveLength(1);
  });

  it('says when a photo is not an image', async () => {
    const app = await openReviewStep(server);
    jest.spyOn(app.device.photos, 'readBytes').mockResolvedValue(new ArrayBuffer(16));

    await pressButton('Send request');

    expect(await screen.findByText(/couldn't read one photo/)).toBeOnTheScreen();
  });

  it('uploads photos again after the server has deleted them', async () => {
    const app = await openReviewStep(server);
    await submitWithFailedUpload(app);
    await server.call('deleteRows', 'photos');
    await pressButton('Send request');
    await screen.findByText(/need to be sent again/);

    expect(await submitPickup(server)).toHaveLength(1);
  });

  it('creates one pickup when the response is lost and the app restarts', async () => {
    const app = await openReviewStep(server);
    await submitWithLostResponse(app);

    await app.restartApp('request-pickup');

    expect(await submitPickup(server)).toHaveLength(1);
  });

  it('says that a draft edited after a lost response is already stored', async () => {
    const app = await openReviewStep(server);
    await submitWithLostResponse(app);

    await pressButton('Remove photo 2');
    await pressButton('Send request');

    expect(await screen.findByText(/We already have this request/)).toBeOnTheScreen();
  });
});

describe('the pickup draft', () => {
  it('survives a failed upload and a restart', async () => {
    const app = await openReviewStep(server);
    await submitWithFailedUpload(app);

    await app.restartApp('request-pickup');

    expect(await submitPickup(server)).toMatchObject([
      {
        description: 'Eight desktops',
        address: '100 Middle St Ste 210, Portland ME',
        preferredDate: '2027-01-10',
      },
    ]);
  });

  it('keeps a half-typed field across a restart', async () => {
    const app = await openWhereStep(server);
    await fillField('Contact phone', '207 55');

    await app.restartApp('pickups');
    await pressButton('Finish it');

    expect(await screen.findByLabelText('Contact phone')).toHaveDisplayValue('207 55');
  });

  it('asks for a new date once its date is too soon', async () => {
    const app = await openReviewStep(server);
    await server.setTime('2027-01-09T08:00:00-05:00');
    await app.restartApp('request-pickup');

    await pressButton('Send request');

    expect(await screen.findByText('Choose a date at least 2 days from today.')).toBeOnTheScreen();
  });

  it('gets the photo of a pick during which the app was closed', async () => {
    await openItemsStep(server, { deviceState: { pendingPhotoCount: 1 } });

    expect(await screen.findByText('1 of 6 added')).toBeOnTheScreen();
  });

  it('is empty after Discard', async () => {
    const app = await openReviewStep(server);

    await pressButton('Discard draft');
    await pressButton('Discard');

    expect(await screen.findByLabelText('What are you donating?')).toHaveDisplayValue('');
    expect(await app.device.photos.listFileNames()).toEqual([]);
  });

  it('is empty after sign-out', async () => {
    const app = await openReviewStep(server, { session: await server.call('createSignedInUser') });

    await act(() => endSession('signed_out'));

    expect(await screen.findByLabelText('What are you donating?')).toHaveDisplayValue('');
    expect(await app.device.photos.listFileNames()).toEqual([]);
  });

  it('is empty once it is sent', async () => {
    const app = await openReviewStep(server);
    await submitPickup(server);

    await app.restartApp('request-pickup');

    expect(await screen.findByLabelText('What are you donating?')).toHaveDisplayValue('');
  });

  it('leaves no photo files once it is sent', async () => {
    const app = await openReviewStep(server);

    await submitPickup(server);

    expect(await app.device.photos.listFileNames()).toEqual([]);
  });

  it('keeps only its own photo files at launch', async () => {
    const app = await openItemsStep(server);
    const { photos } = app.device;
    await addGalleryPhotos();
    const draftFileNames = await photos.listFileNames();
    await photos.pickFromCamera();

    await app.restartApp('request-pickup');

    await waitFor(async () => expect(await photos.listFileNames()).toEqual(draftFileNames));
  });
});
