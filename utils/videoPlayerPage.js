import { isVideoId } from '@respruce/rules';

// YouTube identifies an app by this origin, and fails with error 152 or 153 without one.
export const PLAYER_ORIGIN = 'https://org.respruce.app';

/**
 * Returns a page that plays a video through YouTube's IFrame API. It posts `{ type }` messages:
 * 'play_requested', 'autoplay_blocked', 'playing', 'paused', and 'error' with the API's `code`.
 */
export function buildPlayerPage(videoId) {
  if (!isVideoId(videoId)) {
    throw new Error(`videoId must be 11 URL-safe characters; received ${JSON.stringify(videoId)}`);
  }
  return `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="referrer" content="strict-origin-when-cross-origin">
<style>html, body, #player { display: block; width: 100%; height: 100%; margin: 0; background: black }</style>
<div id="player"></div>
<script>
  function postEvent(type, code) {
    window.ReactNativeWebView.postMessage(JSON.stringify({ type: type, code: code }));
  }
  function onYouTubeIframeAPIReady() {
    new YT.Player('player', {
      host: 'https://www.youtube-nocookie.com',
      videoId: '${videoId}',
      playerVars: { playsinline: 1, rel: 0, origin: '${PLAYER_ORIGIN}' },
      events: {
        onReady: function (event) {
          postEvent('play_requested');
          event.target.playVideo();
        },
        onAutoplayBlocked: function () { postEvent('autoplay_blocked'); },
        onStateChange: function (event) {
          if (event.data === YT.PlayerState.BUFFERING) postEvent('play_requested');
          if (event.data === YT.PlayerState.PLAYING) postEvent('playing');
          if (event.data === YT.PlayerState.PAUSED) postEvent('paused');
        },
        onError: function (event) { postEvent('error', event.data); },
      },
    });
  }
</script>
<script src="https://www.youtube.com/iframe_api" onerror="postEvent('error')"></script>`;
}

/** Returns the event in a message. The player's own frames can post too, so it may be anything. */
export function parsePlayerMessage(message) {
  try {
    const { type, code } = JSON.parse(message);
    return { type, code };
  } catch {
    return { type: 'unknown' };
  }
}
