import { getVideoUrl, isVideoId } from '@respruce/rules';
import { View } from 'react-native';
import { useOpenContentLink } from '../../hooks/content/useOpenContentLink';
import { useStyles } from '../../hooks/useAppTheme';
import { useDevice } from '../../hooks/useDevice';
import { useVideoPlayback } from '../../hooks/videos/useVideoPlayback';
import { radii } from '../../styles/theme';
import { Button, Notice } from '../ui';

const NOTICES_BY_STATUS = {
  sign_in_required: {
    icon: 'account-lock-outline',
    title: 'This video needs a sign-in',
    message:
      "YouTube asks viewers to sign in before it plays some videos, and you can't do that inside Respruce. Open it in the video app to watch.",
  },
  unavailable: {
    icon: 'video-off-outline',
    title: "This video isn't available",
    message: 'It may have been removed or made private.',
  },
  failed: {
    icon: 'cloud-off-outline',
    title: "We couldn't play this video",
    message: 'Check your connection and try again.',
  },
};

/** The embedded player, the reason if it cannot play, and a link to the video app. */
export default function VideoPlayer({ video, onRetry, children }) {
  const styles = useStyles(createStyles);
  const { PlayerView } = useDevice().video;
  const openLink = useOpenContentLink();
  const playback = useVideoPlayback();
  const hasValidId = isVideoId(video.videoId);
  const status = hasValidId ? playback.status : 'unavailable';
  const notice = NOTICES_BY_STATUS[status];

  const openButton = status !== 'unavailable' && (
    <Button
      variant={notice ? 'primary' : 'secondary'}
      icon="open-in-new"
      label="Open in video app"
      onPress={() => openLink(getVideoUrl(video.videoId))}
    />
  );

  return (
    <>
      <View style={styles.frame}>
        {hasValidId && (
          <PlayerView
            video={video}
            onEvent={playback.handlePlayerEvent}
            onLinkPress={openLink}
            style={styles.player}
          />
        )}
      </View>
      {notice && (
        <Notice
          tint="warning"
          {...notice}
          action={status === 'failed' ? { label: 'Retry', onPress: onRetry } : null}
        />
      )}
      {notice && openButton}
      {children}
      {!notice && openButton}
    </>
  );
}

const createStyles = ({ colors }) => ({
  frame: {
    width: '100%',
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.black,
  },
  player: { flex: 1, backgroundColor: colors.black },
});
