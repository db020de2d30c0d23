import { useNavigation } from '@react-navigation/native';
import { formatLocalDate, getDonationStatus, getLocalDate, getOpenStatus } from '@respruce/rules';
import { StyleSheet, View } from 'react-native';
import { useSiteProximity } from '../../hooks/receipts/useSiteProximity';
import { useNow } from '../../hooks/useNow';
import { useOpenDirections } from '../../hooks/useOpenUrl';
import { useRequestPosition } from '../../hooks/usePosition';
import { spacing } from '../../styles/theme';
import { describeOpenStatus } from '../../utils/locationText';
import { TwoColumns } from '../common';
import SiteProximityNotice from '../receipts/SiteProximityNotice';
import { Button, ButtonRow, ListRow, RowGroup, StatusPill } from '../ui';
import HoursCard from './HoursCard';
import ReviewsCard from './ReviewsCard';

const MAX_CLOSURE_COUNT = 5;

function describeClosures({ closedDates, timezone }, now) {
  const today = getLocalDate(now, timezone);
  return closedDates
    .filter((date) => date >= today)
    .sort()
    .slice(0, MAX_CLOSURE_COUNT)
    .map((date) => formatLocalDate(date, 'EEEE, MMMM d, yyyy'))
    .join('\n');
}

export default function LocationDetails({ location }) {
  const navigation = useNavigation();
  const now = useNow();
  const openDirections = useOpenDirections();
  const requestPosition = useRequestPosition();
  const proximity = useSiteProximity(location);
  const donationBadge = describeOpenStatus(
    getDonationStatus(location, now),
    location.timezone,
    now,
  );
  const storeStatus =
    location.storeHours && getOpenStatus({ ...location, hours: location.storeHours }, now);
  const closures = describeClosures(location, now);

  const visitColumn = (
    <>
      <View style={styles.badges}>
        <StatusPill tint={donationBadge.tint} label={`Donations: ${donationBadge.label}`} />
        {storeStatus && (
          <StatusPill
            tint={storeStatus.isOpen ? 'blue' : 'neutral'}
            label={`Store: ${describeOpenStatus(storeStatus, location.timezone, now).label}`}
          />
        )}
      </View>
      <ButtonRow>
        <Button
          icon="navigation-variant"
          label="Directions"
          variant={proximity.outcome === 'within' ? 'secondary' : 'primary'}
          onPress={() => openDirections(location)}
        />
        <Button
          icon="receipt-text-outline"
          label="Get receipt"
          disabled={proximity.outcome !== 'within'}
          onPress={() => navigation.navigate('ReceiptForm', { locationId: location.id })}
        />
      </ButtonRow>
      <SiteProximityNotice proximity={proximity} onRetry={requestPosition} />
      <HoursCard location={location} now={now} />
    </>
  );
  const informationColumn = (
    <RowGroup>
      <ListRow icon="map-marker-outline" title="Address" subtitle={location.address} />
      {Boolean(location.notes) && (
        <ListRow
          icon="package-variant"
          tint="copper"
          title="Before you come"
          subtitle={location.notes}
        />
      )}
      {Boolean(closures) && (
        <ListRow
          icon="calendar-remove-outline"
          tint="violet"
          title="Holiday closures"
          subtitle={closures}
        />
      )}
      <ListRow
        icon="devices"
        tint="blue"
        title="Accepted items"
        subtitle="Check what you can bring"
        onPress={() => navigation.navigate('AcceptedItems')}
      />
    </RowGroup>
  );

  return (
    <>
      <TwoColumns primary={visitColumn} secondary={informationColumn} />
      {Boolean(location.rating) && <ReviewsCard location={location} />}
    </>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
