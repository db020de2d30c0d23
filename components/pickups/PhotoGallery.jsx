import { useState } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useAppTheme';
import { radii, spacing } from '../../styles/theme';
import { SpringPressable } from '../ui';
import UploadedPhoto from './UploadedPhoto';

/** One large photo, above thumbnails that choose it. */
export default function PhotoGallery({ photoIds }) {
  const styles = useStyles(createStyles);
  const [selectedIndex, setSelectedIndex] = useState(0);
  return (
    <>
      <UploadedPhoto
        photoId={photoIds[selectedIndex]}
        label={`Photo ${selectedIndex + 1} of ${photoIds.length}`}
        contentFit="contain"
        style={styles.largePhoto}
      />
      {photoIds.length > 1 && (
        <View role="radiogroup" aria-label="Photos" style={styles.thumbnails}>
          {photoIds.map((photoId, index) => (
            <SpringPressable
              key={photoId}
              role="radio"
              aria-label={`Show photo ${index + 1}`}
              aria-checked={index === selectedIndex}
              onPress={() => setSelectedIndex(index)}
              style={[styles.thumbnail, index === selectedIndex && styles.selectedThumbnail]}
            >
              <UploadedPhoto photoId={photoId} />
            </SpringPressable>
          ))}
        </View>
      )}
    </>
  );
}

const createStyles = ({ colors }) => ({
  largePhoto: { aspectRatio: 4 / 3 },
  thumbnails: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  thumbnail: {
    width: 60,
    padding: 2,
    borderRadius: radii.input + 4,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedThumbnail: { borderColor: colors.primary },
});
