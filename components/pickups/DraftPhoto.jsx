import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useAppTheme';
import { useDevice } from '../../hooks/useDevice';
import { removeDraftPhoto } from '../../stores/pickupDraftStore';
import { radii, sizes, spacing } from '../../styles/theme';
import { Icon, SpringPressable, Text } from '../ui';
import PhotoFrame from './PhotoFrame';

function UploadOverlay({ upload, photoNumber, onRetry }) {
  const styles = useStyles(createStyles);

  if (upload.status === 'failed') {
    return (
      <SpringPressable
        aria-label={`Retry photo ${photoNumber}`}
        onPress={() => onRetry()}
        style={[StyleSheet.absoluteFill, styles.overlay]}
      >
        <Icon name="refresh" color="white" />
        <Text variant="captionBold" color="white">
          Retry
        </Text>
      </SpringPressable>
    );
  }
  if (upload.status === 'uploaded') {
    return (
      <View
        accessible
        role="img"
        aria-label={`Photo ${photoNumber} sent`}
        style={[styles.badge, styles.sentBadge]}
      >
        <Icon name="check" size={16} color="onPrimary" />
      </View>
    );
  }
  const percent = Math.round(upload.progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Sending photo ${photoNumber}`}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <Text variant="captionBold" color="white">
        {percent}%
      </Text>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

/** A photo of the draft. `upload` is its entry in `usePhotoUploads`, once sending has started. */
export default function DraftPhoto({ photo, photoNumber, upload, isLocked = false, onRetry }) {
  const styles = useStyles(createStyles);
  const { photos } = useDevice();
  return (
    <PhotoFrame source={photos.getUri(photo.fileName)} label={`Photo ${photoNumber}`}>
      {upload?.status && (
        <UploadOverlay upload={upload} photoNumber={photoNumber} onRetry={onRetry} />
      )}
      {!isLocked && (
        <SpringPressable
          aria-label={`Remove photo ${photoNumber}`}
          onPress={() => removeDraftPhoto(photo.id)}
          style={styles.removeButton}
        >
          <View style={styles.badge}>
            <Icon name="close" size={16} color="white" />
          </View>
        </SpringPressable>
      )}
    </PhotoFrame>
  );
}

const createStyles = ({ colors }) => ({
  overlay: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    padding: spacing.md,
    backgroundColor: colors.scrim,
  },
  track: {
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.headerControl,
  },
  bar: { height: 5, backgroundColor: colors.white },
  badge: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  sentBadge: { position: 'absolute', bottom: 6, left: 6, backgroundColor: colors.primary },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: 6,
  },
});
