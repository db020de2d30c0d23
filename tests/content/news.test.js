import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '../../services/queryCache';
import { renderApp, TABLET_WINDOW } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { pressButton } from '../support/userActions';

const server = setUpTestServer();

async function openPost(overrides) {
  const post = await server.call('createNewsPost', { ...overrides });
  const app = await renderApp(server, { path: `news/${post.id}` });
  await screen.findByRole('heading', { name: post.title });
  return { ...app, post };
}

describe('the news list', () => {
  it('loads the next page at the end of the list', async () => {
    await Promise.all(Array.from({ length: 11 }, () => server.call('createNewsPost')));
    await renderApp(server, { path: 'news' });
    const [firstTitle] = await screen.findAllByText('Laptops reach Machias');

    fireEvent(firstTitle, 'endReached');

    await waitFor(() =>
      expect(queryClient.getQueryData(['news']).pages.map((page) => page.items.length)).toEqual([
        10, 1,
      ]),
    );
  });

  it('opens a cached story with no connection', async () => {
    await server.call('createNewsPost');
    const { setDeviceState, restartApp } = await renderApp(server, { path: 'news' });
    await screen.findByText('Laptops reach Machias');
    await setDeviceState({ isOnline: false });
    await restartApp('news');

    await pressButton(/Laptops reach Machias/);

    expect(await screen.findByText('120 laptops')).toBeOnTheScreen();
  });

  it('shows the chosen story beside the list on a tablet', async () => {
    await server.call('createNewsPost');
    await server.call('createNewsPost', {
      title: 'By ferry',
      body: 'Calm seas.',
      publishedAt: '2020-01-01T12:00:00Z',
    });
    await renderApp(server, { path: 'news', window: TABLET_WINDOW });

    await pressButton(/By ferry/);

    expect(screen.getByText('Calm seas.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Laptops reach Machias/ })).toBeOnTheScreen();
  });
});

describe('a story', () => {
  it('opens from Home', async () => {
    await server.call('createNewsPost');
    await renderApp(server);

    await pressButton(/Laptops reach Machias/);

    expect(await screen.findByText('120 laptops')).toBeOnTheScreen();
  });

  it('shares its title and web page', async () => {
    const { device, post } = await openPost();

    await pressButton('Share');

    expect(device.sharing.sharedItems).toEqual([
      { title: post.title, message: `${post.title}\n${server.url}/news/${post.id}/page` },
    ]);
  });

  it('opens http, https, mailto and tel links', async () => {
    const urls = [
      'http://example.org',
      'https://example.org',
      'mailto:a@example.org',
      'tel:5550100',
    ];
    const { user, device } = await openPost({
      body: urls.map((url) => `[Open](${url})`).join(' '),
    });

    for (const link of screen.getAllByRole('link')) await user.press(link);

    expect(device.linking.openedUrls).toEqual(urls);
  });

  it.each([
    '[Open](javascript:run())',
    '[Open](respruce://settings)',
    '<sms:5550100>',
    '[![Photo](file:///photo.jpg)](intent://open)',
  ])('makes no link from %s', async (body) => {
    await openPost({ body });

    expect(screen.queryByRole('link')).not.toBeOnTheScreen();
  });

  it('shows HTML as text', async () => {
    await openPost({ body: '<script>run()</script>' });

    expect(screen.getByText('<script>run()</script>')).toBeOnTheScreen();
  });

  it('says so when it has been unpublished', async () => {
    const { id } = await server.call('createNewsPost', { status: 'draft' });

    await renderApp(server, { path: `news/${id}` });

    expect(await screen.findByText(/It may have been removed/)).toBeOnTheScreen();
  });
});
