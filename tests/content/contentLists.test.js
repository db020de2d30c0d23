import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

const FAILURES = {
  'a timeout': new Error('timeout of 10000ms exceeded'),
  'a 500 response': { response: { status: 500, data: { status: 500, code: 'internal_error' } } },
};

describe.each([
  ['news', 'createNewsPost'],
  ['newsletters', 'createNewsletter'],
  ['fun-finds', 'createVideo'],
  ['events', 'createEvent'],
])('the %s list', (path, factoryName) => {
  it('says "Nothing yet" when it is empty', async () => {
    await renderApp(server, { path });

    expect(await screen.findByText('Nothing yet')).toBeOnTheScreen();
  });

  it.each(Object.entries(FAILURES))(
    'shows its cache under "Offline" after %s',
    async (_description, error) => {
      const { title } = await server.call(factoryName);
      const { setDeviceState, restartApp } = await renderApp(server, { path });
      await screen.findByText(title);
      await setDeviceState({ interceptRequest: () => Promise.reject(error) });

      await restartApp(path);

      expect(await screen.findByText('Offline')).toBeOnTheScreen();
      expect(screen.getByText(title)).toBeOnTheScreen();
    },
  );
});
