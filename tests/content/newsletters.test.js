import { screen } from '@testing-library/react-native';
import { queryClient } from '../../services/queryCache';
import { renderApp, TABLET_WINDOW } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { pressButton } from '../support/userActions';

const server = setUpTestServer();
let issue;

beforeEach(async () => {
  issue = await server.call('createNewsletter');
});

function findButton(name) {
  return screen.findByRole('button', { name });
}

async function startSaving(deviceState) {
  const app = await renderApp(server, { path: 'newsletters', deviceState });
  await pressButton('Save The repair issue');
  return app;
}

async function saveIssue() {
  const app = await startSaving();
  await screen.findByText('Saved for offline');
  return app;
}

async function saveHalfOfIssue() {
  const app = await startSaving({ isDownloadPaused: true });
  await screen.findByText('50%');
  return app;
}

describe('browsing newsletters', () => {
  it("shows only the chosen year's issues", async () => {
    await server.call('createNewsletter', { title: 'Winter roads', issueDate: '2025-01-01' });
    const { user } = await renderApp(server, { path: 'newsletters' });

    await user.press(await screen.findByRole('tab', { name: '2025' }));

    expect(screen.getByText('Winter roads')).toBeOnTheScreen();
    expect(screen.queryByText('The repair issue')).not.toBeOnTheScreen();
  });

  it("shows the reader beside the list in a tablet's Newsletters tab", async () => {
    const { user } = await renderApp(server, { window: TABLET_WINDOW });

    await user.press(await screen.findByRole('tab', { name: 'Newsletters' }));

    expect(await screen.findByText('Page 1 of 2')).toBeOnTheScreen();
    expect(screen.getByText('The repair issue')).toBeOnTheScreen();
  });

  it('opens an unsaved issue on Retry once the connection is back', async () => {
    const { user, setDeviceState } = await renderApp(server, { path: 'newsletters' });
    const readButton = await findButton(/^Read The repair issue/);
    await setDeviceState({ isOnline: false });
    await user.press(readButton);
    await screen.findByText("We couldn't open this issue");
    await setDeviceState({ isOnline: true });

    await pressButton('Retry');

    expect(await screen.findByText('Page 1 of 2')).toBeOnTheScreen();
  });
});

describe('a saved issue', () => {
  it('opens in airplane mode after a cold start (acceptance check 10)', async () => {
    const { setDeviceState, restartApp } = await saveIssue();
    await setDeviceState({ isOnline: false });
    await restartApp('newsletters');

    await pressButton(/^Read The repair issue/);

    expect(await screen.findByText('Page 1 of 2')).toBeOnTheScreen();
  });

  it('is listed offline when the cached list is gone', async () => {
    const { setDeviceState, restartApp } = await saveIssue();
    await setDeviceState({ isOnline: false });
    queryClient.clear();

    await restartApp('newsletters');

    expect(await screen.findByText('The repair issue')).toBeOnTheScreen();
  });

  it('has its file deleted by Remove', async () => {
    const { user, device } = await saveIssue();

    await pressButton('Remove The repair issue');
    await user.press(screen.getByLabelText('Remove'));

    await findButton('Save The repair issue');
    const uri = device.files.getUri(`newsletter-${issue.id}.pdf`);
    await expect(device.state.getState().readFileAsBase64(uri)).rejects.toThrow('does not exist');
  });

  it('can be read online when its file is missing', async () => {
    const { device } = await saveIssue();
    await device.files.remove(`newsletter-${issue.id}.pdf`);
    await pressButton(/^Read The repair issue/);

    await pressButton('Read online');

    expect(await screen.findByText('Page 1 of 2')).toBeOnTheScreen();
  });

  it('can be updated after staff replace its PDF', async () => {
    const { restartApp } = await saveIssue();
    await server.call('deleteRows', 'newsletters');
    await server.call('createNewsletter', { id: issue.id, pageCount: 5 });
    await restartApp(`newsletters/${issue.id}`);
    await screen.findByText('Page 1 of 2');

    await pressButton('Update The repair issue');

    expect(await screen.findByText('Page 1 of 5')).toBeOnTheScreen();
  });
});

describe('an interrupted download', () => {
  it('is reported and not saved when the connection drops', async () => {
    const { setDeviceState } = await saveHalfOfIssue();

    await setDeviceState({ isOnline: false, isDownloadPaused: false });

    expect(await screen.findByText(/We couldn't save this issue/)).toBeOnTheScreen();
    expect(await findButton('Save The repair issue')).toBeOnTheScreen();
  });

  it('is neither reported nor saved after Cancel', async () => {
    await saveHalfOfIssue();

    await pressButton('Cancel The repair issue');

    expect(await findButton('Save The repair issue')).toBeOnTheScreen();
    expect(screen.queryByText(/We couldn't save this issue/)).not.toBeOnTheScreen();
  });
});
