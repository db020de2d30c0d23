import { useLayout } from '../../hooks/useLayout';
import { usePickupDraftStore } from '../../stores/pickupDraftStore';
import { Grid } from '../ui';
import DraftPhoto from './DraftPhoto';

// On a narrower screen, a photo's Remove target would cover the center of its Retry target.
const THREE_COLUMN_MIN_WIDTH = 375;

function getColumnCount({ isTablet, screenWidth }) {
  if (isTablet) return 4;
  return screenWidth < THREE_COLUMN_MIN_WIDTH ? 2 : 3;
}

export default function DraftPhotoGrid({ uploadsById = {}, ...photoProps }) {
  const photos = usePickupDraftStore((draft) => draft.photos);
  const columnCount = getColumnCount(useLayout());
  if (photos.length === 0) return null;
  return (
    <Grid columnCount={columnCount}>
      {photos.map((photo, index) => (
        <DraftPhoto
          key={photo.id}
          photo={photo}
          photoNumber={index + 1}
          upload={uploadsById[photo.id]}
          {...photoProps}
        />
      ))}
    </Grid>
  );
}
