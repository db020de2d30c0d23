import { render } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';
import { video } from '../../services/device/video';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

function renderPlayer() {
  const handlers = { onEvent: jest.fn(), onLinkPress: jest.fn() };
  render(<video.PlayerView video={{ videoId: 'boombox1985' }} {...handlers} />);
  return { ...handlers, webView: WebView.mock.lastCall[0] };
}

describe('the video adapter', () => {
  it("loads the player page under the app's origin", () => {
    expect(renderPlayer().webView.source).toEqual({
      html: expect.stringContaining("videoId: 'boombox1985'"),
      baseUrl: 'https://org.respruce.app',
    });
  });

  it.each([
    ['{"type":"error","code":150}', { type: 'error', code: 150 }],
    ['not JSON', { type: 'unknown' }],
    ['null', { type: 'unknown' }],
  ])('converts the message %s to an event', (data, expectedEvent) => {
    const { webView, onEvent } = renderPlayer();

    webView.onMessage({ nativeEvent: { data } });

    expect(onEvent).toHaveBeenCalledWith(expectedEvent);
  });

  it.each([
    { url: 'https://org.respruce.app/', isTopFrame: true },
    { url: 'https://www.youtube-nocookie.com/embed/boombox1985' },
    { url: 'https://example.org/frame', isTopFrame: false },
  ])('lets the player load $url', (request) => {
    expect(renderPlayer().webView.onShouldStartLoadWithRequest(request)).toBe(true);
  });

  it('hands any other page to onLinkPress instead of loading it', () => {
    const { webView, onLinkPress } = renderPlayer();
    const url = 'https://org.respruce.app.example.org/';

    expect(webView.onShouldStartLoadWithRequest({ url })).toBe(false);
    expect(onLinkPress).toHaveBeenCalledWith(url);
  });
});
