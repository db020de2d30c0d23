import { renderAsync, screen } from '@testing-library/react-native';
import { Dimensions, Keyboard, Platform, ScrollView, Text } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import DialogHost from '../../app/DialogHost';
import { Dialog } from '../../components/ui';

// The view that Paper centers in the window.
const SURFACE_TEST_ID = Platform.OS === 'ios' ? 'modal-surface-outer-layer' : 'modal-surface';

function renderDialog(width, height) {
  Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });
  return renderAsync(<Dialog />, { wrapper: PaperProvider });
}

describe('Dialog', () => {
  it.each([
    [320, 288],
    [1180, 440],
  ])('in a window of width %d has width %d', async (windowWidth, expectedWidth) => {
    await renderDialog(windowWidth, 820);

    expect(screen.getByTestId(SURFACE_TEST_ID)).toHaveStyle({ width: expectedWidth });
  });

  it('is shorter than a phone in landscape', async () => {
    await renderDialog(844, 390);

    expect(screen.UNSAFE_getByType(ScrollView).props.style.flat()).toContainEqual({
      maxHeight: 342,
    });
  });

  it('dismisses the keyboard, which would cover it', async () => {
    jest.spyOn(Keyboard, 'dismiss');

    await renderDialog(390, 844);

    expect(Keyboard.dismiss).toHaveBeenCalled();
  });
});

describe('the screen under a dialog', () => {
  function buildScreen({ hasDialog }) {
    return (
      <DialogHost>
        <Text>Screen content</Text>
        {hasDialog && <Dialog />}
      </DialogHost>
    );
  }

  beforeEach(() => renderAsync(buildScreen({ hasDialog: true }), { wrapper: PaperProvider }));

  it('is hidden from screen readers', () => {
    expect(screen.queryByText('Screen content')).not.toBeOnTheScreen();
  });

  it('is readable again once the dialog closes', async () => {
    await screen.rerenderAsync(buildScreen({ hasDialog: false }));

    expect(screen.getByText('Screen content')).toBeOnTheScreen();
  });
});
