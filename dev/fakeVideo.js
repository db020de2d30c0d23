import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, Text } from '../components/ui';

const DURATION_SECONDS = 48;
// The sample video with this id stands for one that YouTube restricts.
const RESTRICTED_VIDEO_ID = 'signInFirst';

const SCENARIOS = {
  plays: { events: [{ type: 'play_requested' }, { type: 'playing' }] },
  restricted: { events: [{ type: 'error', code: 150 }], message: 'Sign in to watch this video' },
  never_starts: {
    events: [{ type: 'play_requested' }],
    message: "Sign in to confirm you're not a bot",
  },
  removed: { events: [{ type: 'error', code: 100 }], message: 'Video unavailable' },
  offline: { events: [{ type: 'error' }], message: 'No connection' },
};

function formatSeconds(seconds) {
  return `0:${String(seconds).padStart(2, '0')}`;
}

/** Imitates playback: a slow zoom into the thumbnail, under working controls. */
function FakePlayback({ thumbnail }) {
  const [isPaused, setIsPaused] = useState(false);
  const [tickCount, setTickCount] = useState(0);
  const elapsedSeconds = tickCount % DURATION_SECONDS;
  const progress = elapsedSeconds / DURATION_SECONDS;

  useEffect(() => {
    if (isPaused) return undefined;
    const timer = setInterval(() => setTickCount((count) => count + 1), 1000);
    return () => clearInterval(timer);
  }, [isPaused]);

  return (
    <Pressable
      role="button"
      aria-label={isPaused ? 'Play' : 'Pause'}
      onPress={() => setIsPaused(!isPaused)}
      style={styles.playback}
    >
      <View style={[styles.picture, { transform: [{ scale: 1 + progress * 0.6 }] }]}>
        <Image alt="" source={{ uri: thumbnail }} style={StyleSheet.absoluteFill} />
      </View>
      <View style={styles.controls}>
        <Icon name={isPaused ? 'play' : 'pause'} color="white" />
        <Text variant="captionBold" color="white" style={styles.time}>
          {formatSeconds(elapsedSeconds)} / {formatSeconds(DURATION_SECONDS)}
        </Text>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${progress * 100}%` }]} />
          <View style={styles.thumb} />
        </View>
        <Icon name="volume-high" size={20} color="white" />
        <Icon name="fullscreen" size={22} color="white" />
      </View>
    </Pressable>
  );
}

/** `deviceState.videoScenario`, a key of SCENARIOS, overrides what the video host does. */
export function createFakeVideo(deviceState) {
  function PlayerView({ video, onEvent, style }) {
    const [defaultScenarioName] = useState(() => {
      if (!deviceState.getState().isOnline) return 'offline';
      return video.videoId === RESTRICTED_VIDEO_ID ? 'restricted' : 'plays';
    });
    const scenarioName = useStore(deviceState, (state) => state.videoScenario);
    const { events, message } = SCENARIOS[scenarioName ?? defaultScenarioName];

    useEffect(() => events.forEach((event) => onEvent(event)), [events, onEvent]);

    if (!message) return <FakePlayback thumbnail={video.thumbnail} />;
    return (
      <View style={[style, styles.refusal]}>
        <Image alt="" source={{ uri: video.thumbnail }} blurRadius={8} style={styles.backdrop} />
        <Icon name="alert-circle-outline" size={40} color="white" />
        <Text variant="label" color="white">
          {message}
        </Text>
      </View>
    );
  }

  return { PlayerView };
}

const styles = StyleSheet.create({
  playback: { flex: 1, justifyContent: 'flex-end' },
  picture: {
    position: 'absolute',
    inset: 0,
    transitionDuration: '1s',
    transitionTimingFunction: 'linear',
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 6,
    paddingHorizontal: 12,
    backgroundColor: 'rgba(0, 0, 0, 0.65)',
  },
  time: { fontVariant: ['tabular-nums'] },
  track: {
    flex: 1,
    height: 3,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: 'rgba(255, 255, 255, 0.4)',
  },
  bar: { height: 3, backgroundColor: '#FF3B30' },
  thumb: { width: 11, height: 11, marginLeft: -5, borderRadius: 6, backgroundColor: '#FF3B30' },
  refusal: { alignItems: 'center', justifyContent: 'center', gap: 8 },
  backdrop: { position: 'absolute', inset: 0, opacity: 0.25 },
});
