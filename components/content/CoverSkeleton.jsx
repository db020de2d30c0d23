import { radii } from '../../styles/theme';
import { ListSkeleton } from '../common';
import { Card, Skeleton } from '../ui';

export default function CoverSkeleton({ rowCount = 0 }) {
  return (
    <>
      <Card>
        <Skeleton height={180} borderRadius={radii.input} />
        <Skeleton width="30%" height={10} />
        <Skeleton width="85%" height={18} />
        <Skeleton width="65%" height={10} />
      </Card>
      {rowCount > 0 && <ListSkeleton rowCount={rowCount} />}
    </>
  );
}
