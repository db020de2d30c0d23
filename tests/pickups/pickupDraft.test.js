import { act, screen, waitFor } from '@testing-library/react-native';
import { endSession } from '../../services/session';
import { setUpTestServer } from '../support/testServer';
import {
  addGalleryPhotos,
  fillField,
  NOW,
  openItemsStep,
  openReviewStep,
  openWhereStep,
  pressButton,
  sendRequest,
} from './pickupSteps';

const server = setUpTestServer();

beforeEach(() => server.setTime(NOW));

function listUploads({ device }) {
  return device.network.sentRequests.filter(({ method }) => method === 'put');
}

async function submitWithSecondUpload(app, handleUpload) {
  await app.setDeviceState({
    interceptRequest: (config, forwardRequest) =>
      config === listUploads(app)[1] ? handleUpload(config) : forwardRequest(config),
  });
  await pressButton(app, 'Send request');
}

async function submitWithFailedUpload(app) {
  await submitWithSecondUpload(app, () => Promise.reject(new Error('Network Error')));
  await screen.findByText(/Your request is saved on this device/);
}

async function submitWithLostResponse(app) {
  await app.setDeviceState({
    async interceptRequest(config, forwardRequest) {
      const response = await forwardRequest(config);
      if (config.url === '/pickups') throw new Error('Network Error');
      return response;
    },
  });
  await pressButton(app, 'Send request');
  await screen.findByText(/can't reach Respruce/);
  await app.setDeviceState({ interceptRequest: null });
}

describe('sending a pickup', () => {
  it("shows each photo's progress", async () => {
    const app = await openReviewStep(server);

    await submitWithSecondUpload(
      app,
      (config) => new Promise(() => config.onUploadProgress({ progress: 0.4 })),
    );

    expect(await screen.findByText('40%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Photo 1 sent')).toBeOnTheScreen();
  });

  it('uploads only the failed photo again on Retry', async () => {
    const app = await openReviewStep(server);
    await submitWithFailedUpload(app);

    await sendRequest(server, app, 'Retry photo 2');

    const [firstUrl, secondUrl, ...retriedUrls] = listUploads(app).map(({ url }) => url);
    expect(firstUrl).not.toBe(secondUrl);
    expect(retriedUrls).toEqual([secondUrl]);
  });

  it('sends the request without a failed photo that was removed', async () => {
    const app = await openReviewStep(server);
    await submitWithFailedUpload(app);

    await pressButton(app, 'Remove photo 2');
    const [{ id: pickupId }] = await sendRequest(server, app);

    expect(await server.call('selectRows', 'photos', { pickupId })).toHaveLength(1);
  });

  it('says when a photo is not an image', async () => {
    const app = await openReviewStep(server);
    jest.spyOn(app.device.photos, 'readBytes').mockResolvedValue(new ArrayBuffer(16));

    await pressButton(app, 'Send request');

    expect(await screen.findByText(/couldn't read one photo/)).toBeOnTheScreen();
  });

  it('uploads photos again after the server has deleted them', async () => {
    const app = await openReviewStep(server);
    await submitWithFailedUpload(app);
    await server.call('deleteRows', 'photos');
    await pressButton(app, 'Send request');
    await screen.findByText(/need to be sent again/);

    expect(await sendRequest(server, app)).toHaveLength(1);
  });

  it('creates one pickup when the response is lost and the app restarts', async () => {
    const app = await openReviewStep(server);
    await submitWithLostResponse(app);

    await app.restartApp('request-pickup');

    expect(await sendRequest(server, app)).toHaveLength(1);
  });

  it('says that a draft edited after a lost response is already stored', async () => {
    const app = await openReviewStep(server);
    await submitWithLostResponse(app);

    await pressButton(app, 'Remove photo 2');
    await pressButton(app, 'Send request');

    expect(await screen.findByText(/We already have this request/)).toBeOnTheScreen();
  });
});

describe('the pickup draft', () => {
  it('survives a failed upload and a restart', async () => {
    const app = await openReviewStep(server);
    await submitWithFailedUpload(app);

    await app.restartApp('request-pickup');

    expect(await sendRequest(server, app)).toMatchObject([
      {
        description: 'Eight desktops',
        address: '100 Middle St Ste 210, Portland ME',
        preferredDate: '2027-01-10',
      },
    ]);
  });

  it('keeps a half-typed field across a restart', async () => {
    const app = await openWhereStep(server);
    await fillField(app, 'Contact phone', '207 55');

    await app.restartApp('pickups');
    await pressButton(app, 'Finish it');

    expect(await screen.findByLabelText('Contact phone')).toHaveDisplayValue('207 55');
  });

  it('asks for a new date once its date is too soon', async () => {
    const app = await openReviewStep(server);
    await server.setTime('2027-01-09T08:00:00-05:00');
    await app.restartApp('request-pickup');

    await pressButton(app, 'Send request');

    expect(await screen.findByText('Choose a date at least 2 days from today.')).toBeOnTheScreen();
  });

  it('is empty after Discard', async () => {
    const app = await openReviewStep(server);

    await pressButton(app, 'Discard draft');
    await pressButton(app, 'Discard');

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
    await sendRequest(server, app);

    await app.restartApp('request-pickup');

    expect(await screen.findByLabelText('What are you donating?')).toHaveDisplayValue('');
  });

  it('leaves no photo files once it is sent', async () => {
    const app = await openReviewStep(server);

    await sendRequest(server, app);

    expect(await app.device.photos.listFileNames()).toEqual([]);
  });

  it('keeps only its own photo files at launch', async () => {
    const app = await openItemsStep(server);
    const { photos } = app.device;
    await addGalleryPhotos(app);
    const draftFileNames = await photos.listFileNames();
    await photos.pickFromCamera();

    await app.restartApp('request-pickup');

    await waitFor(async () => expect(await photos.listFileNames()).toEqual(draftFileNames));
  });
});
