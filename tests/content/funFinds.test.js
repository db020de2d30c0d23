import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { pressButton } from '../support/userActions';

const server = setUpTestServer();
const SIGN_IN_EXPLANATION = 'This video needs a sign-in';

async function openVideo(videoScenario) {
  await server.call('createVideo', { videoId: 'boombox1985' });
  const app = await renderApp(server, { path: 'fun-finds', deviceState: { videoScenario } });
  await pressButton(/A boombox/);
  return app;
}

describe('a Fun Finds video', () => {
  it('plays without an explanation', async () => {
    await openVideo('plays');

    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
    expect(screen.queryByText(SIGN_IN_EXPLANATION)).not.toBeOnTheScreen();
  });

  it('explains a required sign-in and opens in the video app (acceptance check 11)', async () => {
    const { device } = await openVideo('restricted');
    await screen.findByText(SIGN_IN_EXPLANATION);

    await pressButton('Open in video app');

    expect(device.linking.openedUrls).toEqual(['https://www.youtube.com/watch?v=boombox1985']);
  });

  it('says that a removed video is not available', async () => {
    await openVideo('removed');

    expect(await screen.findByText("This video isn't available")).toBeOnTheScreen();
  });

  it('offers Retry when the player cannot load', async () => {
    await openVideo('offline');

    expect(await screen.findByText("We couldn't play this video")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});
