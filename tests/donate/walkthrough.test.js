import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { pressButton } from '../support/userActions';

const server = setUpTestServer();

describe('Walkthrough', () => {
  it('shows on a fresh install and not after a relaunch (acceptance check 1)', async () => {
    const { restartApp } = await renderApp(server, { onboardingDone: false });
    expect(await screen.findByText('Old tech, new start')).toBeOnTheScreen();
    await pressButton('Skip');

    await restartApp();

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
    expect(screen.queryByText('Old tech, new start')).not.toBeOnTheScreen();
  });

  it('leads to Home from Done on the third card', async () => {
    await renderApp(server, { onboardingDone: false });
    const contentOffset = { x: 2 * Dimensions.get('window').width };
    fireEvent.scroll(await screen.findByLabelText('Walkthrough'), {
      nativeEvent: { contentOffset },
    });

    await pressButton('Done');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });
});
