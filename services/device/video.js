import { WebView } from 'react-native-webview';
import { buildPlayerPage, parsePlayerMessage, PLAYER_ORIGIN } from '../../utils/videoPlayerPage';

const PLAYER_URL_PREFIXES = [`${PLAYER_ORIGIN}/`, 'https://www.youtube-nocookie.com/embed/'];

function isPlayerUrl(url) {
  return (
    url === 'about:blank' ||
    url === PLAYER_ORIGIN ||
    PLAYER_URL_PREFIXES.some((prefix) => url.startsWith(prefix))
  );
}

/** Plays `video.videoId`. `onEvent` receives the events listed in utils/videoPlayerPage.js. */
function PlayerView({ video: { videoId }, onEvent, onLinkPress, style }) {
  const reportFailure = () => onEvent({ type: 'error' });

  // Only iOS sets isTopFrame.
  function handleNavigation({ url, isTopFrame }) {
    if (isTopFrame === false || isPlayerUrl(url)) return true;
    onLinkPress(url);
    return false;
  }

  return (
    <WebView
      source={{ html: buildPlayerPage(videoId), baseUrl: PLAYER_ORIGIN }}
      // WebView hands a URL outside this list to the system without calling handleNavigation.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={handleNavigation}
      onOpenWindow={({ nativeEvent }) => onLinkPress(nativeEvent.targetUrl)}
      onMessage={({ nativeEvent }) => onEvent(parsePlayerMessage(nativeEvent.data))}
      onError={reportFailure}
      onContentProcessDidTerminate={reportFailure}
      onRenderProcessGone={reportFailure}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
      style={style}
    />
  );
}

export const video = { PlayerView };
