import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';
import { DEEP_LINKS } from '../../app/deepLinks';
import { darkTheme } from '../../styles/theme';
import { renderHoursWidget } from '../../widgets/renderHoursWidget';
import { buildSession, OPEN_SHIFT } from './buildSession';

const SMALLEST_SIZE = { width: 110, height: 110 };
const SQUARE_SIZE = { width: 170, height: 180 };
const WIDE_SIZE = { width: 350, height: 180 };

// buildWidgetTree produces the value that the library sends to Android.
function renderTree(session, size = SQUARE_SIZE, appearance = 'light') {
  return buildWidgetTree(renderHoursWidget(session, size)[appearance]);
}

function listTexts({ props, children }) {
  return props.text ? [props.text] : children.flatMap(listTexts);
}

describe.each([SMALLEST_SIZE, SQUARE_SIZE, WIDE_SIZE])(
  'Android widget at $width × $height dp',
  (size) => {
    const renderTexts = (session) => listTexts(renderTree(session, size));

    it('shows the week and month totals', () => {
      expect(renderTexts(buildSession()).join('|')).toContain(
        'This week|9 h 15 min|This month|21 h 40 min',
      );
    });

    it.each([
      ['Off shift', {}],
      ['On shift', { summary: { openShift: OPEN_SHIFT } }],
      ['Inactive', { summary: { accountStatus: 'closed' } }],
      ['Offline', { isOffline: true }],
      ['Waiting to sync', { isOffline: true, queuedActions: [{ type: 'clock_out' }] }],
    ])('shows "%s" beside the totals', (expectedText, overrides) => {
      expect(renderTexts(buildSession(overrides))).toEqual(
        expect.arrayContaining([expectedText, '9 h 15 min']),
      );
    });

    it('asks a guest to sign in', () => {
      expect(renderTexts(null)).toContain('Sign in to see this week and this month.');
    });

    it('explains why there are no hours when the first request failed', () => {
      expect(renderTexts(buildSession({ snapshot: null, isOffline: true }))).toContain(
        'Connect to see your hours.',
      );
    });
  },
);

describe('Android widget', () => {
  it('shows the start time and role of an open shift when it is wide', () => {
    const tree = renderTree(buildSession({ summary: { openShift: OPEN_SHIFT } }), WIDE_SIZE);

    expect(listTexts(tree)).toContain('Since 9:02 AM\nRefurbishing');
  });

  it('opens the time clock on a tap', () => {
    const expectedUri = DEEP_LINKS.prefixes[0] + DEEP_LINKS.config.screens.Tabs.screens.Volunteer;

    expect(renderTree(buildSession()).props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: expectedUri },
    });
  });

  it('gives a screen reader the totals', () => {
    expect(renderTree(buildSession()).props.accessibilityLabel).toContain(
      'This week: 9 h 15 min. This month: 21 h 40 min',
    );
  });

  it('uses the dark gradient in dark mode', () => {
    const { props } = renderTree(buildSession(), SQUARE_SIZE, 'dark');

    expect(props.backgroundGradient.from).toBe(darkTheme.colors.headerStart);
  });
});
