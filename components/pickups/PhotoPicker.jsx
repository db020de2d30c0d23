import { PICKUP_MAX_PHOTO_COUNT } from '@respruce/rules';
import { View } from 'react-native';
import { usePendingPickRecovery } from '../../hooks/pickups/usePendingPickRecovery';
import { useStyles } from '../../hooks/useAppTheme';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { addDraftPhotos, usePickupDraftStore } from '../../stores/pickupDraftStore';
import { Button, ButtonRow, Card, FieldMessage, IconTile, Notice, Text } from '../ui';
import { spacing } from '../../styles/theme';
import DraftPhotoGrid from './DraftPhotoGrid';

const SOURCES = [
  { source: 'camera', label: 'Camera', icon: 'camera-outline' },
  { source: 'gallery', label: 'Gallery', icon: 'image-multiple-outline' },
];

export default function PhotoPicker({ error }) {
  const styles = useStyles(createStyles);
  const photos = usePickupDraftStore((draft) => draft.photos);
  const remainingCount = PICKUP_MAX_PHOTO_COUNT - photos.length;
  const { pickPhotos, pendingSource, notice } = usePhotoPicker({
    maxCount: remainingCount,
    onPick: addDraftPhotos,
  });
  const isEmpty = photos.length === 0;
  usePendingPickRecovery();

  return (
    <View style={styles.field}>
      <Card style={isEmpty && error && styles.invalidCard}>
        <View style={styles.header}>
          <IconTile icon="camera-plus-outline" tint="copper" />
          <View style={styles.headerText}>
            <Text role="heading" variant="label">
              Photos
            </Text>
            <Text aria-live="polite" variant="caption" color="secondaryText">
              {isEmpty
                ? `Add 1 to ${PICKUP_MAX_PHOTO_COUNT}. One of the whole pile helps most.`
                : `${photos.length} of ${PICKUP_MAX_PHOTO_COUNT} added`}
            </Text>
          </View>
        </View>
        <DraftPhotoGrid />
        {remainingCount > 0 && (
          <ButtonRow>
            {SOURCES.map(({ source, ...buttonProps }) => (
              <Button
                key={source}
                variant="secondary"
                isCompact
                isBusy={pendingSource === source}
                disabled={pendingSource !== null && pendingSource !== source}
                onPress={() => pickPhotos(source)}
                {...buttonProps}
              />
            ))}
          </ButtonRow>
        )}
        {notice && <Notice {...notice} />}
      </Card>
      {isEmpty && <FieldMessage error={error} />}
    </View>
  );
}

const createStyles = ({ colors }) => ({
  field: { gap: 6 },
  invalidCard: { borderColor: colors.error },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  headerText: { flex: 1 },
});
