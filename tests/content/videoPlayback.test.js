import { runInNewContext } from 'node:vm';
import { act, renderHook } from '@testing-library/react-native';
import { useVideoPlayback } from '../../hooks/videos/useVideoPlayback';
import { buildPlayerPage, parsePlayerMessage } from '../../utils/videoPlayerPage';

const PLAYER_STATES = { PLAYING: 1, PAUSED: 2, BUFFERING: 3 };

/** Runs the player page's script against a fake IFrame API, with its messages sent to the hook. */
function renderPlayback() {
  const { result } = renderHook(useVideoPlayback);
  const [, script] = /<script>(.*?)<\/script>/s.exec(buildPlayerPage('boombox1985'));
  const Player = jest.fn();
  const postMessage = (message) => result.current.handlePlayerEvent(parsePlayerMessage(message));
  runInNewContext(`${script}; onYouTubeIframeAPIReady();`, {
    YT: { Player, PlayerState: PLAYER_STATES },
    window: { ReactNativeWebView: { postMessage } },
  });
  const [, { events }] = Player.mock.lastCall;
  return {
    getStatus: () => result.current.status,
    emitEvent: (name, data) => act(() => events[name]({ data, target: { playVideo: jest.fn() } })),
  };
}

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('video playback', () => {
  it('needs a sign-in 10 seconds after a ready player fails to start', () => {
    const { emitEvent, getStatus } = renderPlayback();
    emitEvent('onReady');

    advanceTime(9999);
    expect(getStatus()).toBe('starting');
    advanceTime(1);
    expect(getStatus()).toBe('sign_in_required');
  });

  it('recovers when a slow video starts after the timeout', () => {
    const { emitEvent, getStatus } = renderPlayback();
    emitEvent('onReady');
    advanceTime(12_000);

    emitEvent('onStateChange', PLAYER_STATES.PLAYING);

    expect(getStatus()).toBe('started');
  });

  it('waits for the viewer when autoplay is blocked', () => {
    const { emitEvent, getStatus } = renderPlayback();
    emitEvent('onReady');
    emitEvent('onAutoplayBlocked');

    advanceTime(60_000);

    expect(getStatus()).toBe('idle');
  });

  it('ignores buffering after the video has started', () => {
    const { emitEvent, getStatus } = renderPlayback();
    emitEvent('onStateChange', PLAYER_STATES.PLAYING);
    emitEvent('onStateChange', PLAYER_STATES.BUFFERING);

    advanceTime(60_000);

    expect(getStatus()).toBe('started');
  });

  it('fails when the player is not ready within 20 seconds', () => {
    const { getStatus } = renderPlayback();

    advanceTime(20_000);

    expect(getStatus()).toBe('failed');
  });

  it.each([
    [101, 'sign_in_required'],
    [150, 'sign_in_required'],
    [100, 'unavailable'],
    [153, 'failed'],
  ])('maps error %i to %s', (code, expectedStatus) => {
    const { emitEvent, getStatus } = renderPlayback();

    emitEvent('onError', code);

    expect(getStatus()).toBe(expectedStatus);
  });
});

describe('buildPlayerPage', () => {
  it.each(["');run();('", '</script><b', 'boombox1985\n', '', null])(
    'refuses the videoId %j',
    (videoId) => {
      expect(() => buildPlayerPage(videoId)).toThrow('videoId must be 11 URL-safe characters');
    },
  );
});
