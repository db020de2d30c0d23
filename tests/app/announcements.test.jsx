import { renderAsync } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import ToastHost from '../../app/ToastHost';
import { FieldMessage, Notice } from '../../components/ui';
import { showToast } from '../../stores/toastStore';

const MESSAGE = 'That did not work.';
// TalkBack reads the live region, so an announcement would repeat it.
const EXPECTED_ANNOUNCEMENTS = Platform.OS === 'ios' ? [MESSAGE] : [];

function listAnnouncements() {
  return AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe('only iOS announces', () => {
  it('a field error', async () => {
    await renderAsync(<FieldMessage error={MESSAGE} />);

    expect(listAnnouncements()).toEqual(EXPECTED_ANNOUNCEMENTS);
  });

  it('an error notice', async () => {
    await renderAsync(<Notice tint="error" message={MESSAGE} />);

    expect(listAnnouncements()).toEqual(EXPECTED_ANNOUNCEMENTS);
  });

  it('a toast', async () => {
    showToast(MESSAGE);

    await renderAsync(<ToastHost />);

    expect(listAnnouncements()).toEqual(EXPECTED_ANNOUNCEMENTS);
  });
});
