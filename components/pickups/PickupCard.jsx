import { StyleSheet } from 'react-native';
import { describePickupDate } from '../../utils/describePickupDate';
import { RequestCard } from '../common';
import PickupStatusPill from './PickupStatusPill';
import UploadedPhoto from './UploadedPhoto';

export default function PickupCard({ pickup, onPress }) {
  return (
    <RequestCard
      leading={<UploadedPhoto photoId={pickup.photos[0]} style={styles.photo} />}
      title={pickup.description}
      subtitle={pickup.address}
      statusPill={<PickupStatusPill status={pickup.status} />}
      dateText={describePickupDate(pickup)}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: 56 },
});
