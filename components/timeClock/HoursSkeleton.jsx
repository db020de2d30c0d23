import { radii } from '../../styles/theme';
import { ListSkeleton, TwoColumns } from '../common';
import { Card, Skeleton } from '../ui';

/** The shape that the time clock and the shift history share: one large card, then rows. */
export default function HoursSkeleton() {
  return (
    <TwoColumns
      primary={
        <Card>
          <Skeleton width="45%" height={26} />
          <Skeleton width="30%" />
          <Skeleton height={140} borderRadius={radii.card} />
        </Card>
      }
      secondary={<ListSkeleton rowCount={3} />}
    />
  );
}
