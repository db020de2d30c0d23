import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { getStepIndex } from '../../utils/pickupForm';
import { Button, Card, Notice, SectionTitle, Text } from '../ui';
import DraftPhotoGrid from './DraftPhotoGrid';
import PickupDetailRows from './PickupDetailRows';

function SectionHeader({ title, fieldName, form }) {
  return (
    <View style={styles.sectionHeader}>
      <SectionTitle>{title}</SectionTitle>
      <Button
        variant="text"
        isCompact
        label="Edit"
        aria-label={`Edit ${title.toLowerCase()}`}
        disabled={form.isBusy}
        onPress={() => form.goToStep(getStepIndex(fieldName))}
      />
    </View>
  );
}

export default function ReviewStep({ form }) {
  const values = useWatch({ control: form.control });
  return (
    <>
      <SectionHeader title="Items" fieldName="photos" form={form} />
      <Card>
        <DraftPhotoGrid
          uploadsById={form.uploadsById}
          isLocked={form.isBusy}
          onRetry={form.completeStep}
        />
        <Text>{values.description.trim()}</Text>
        {values.wantsCertificate && (
          <Notice icon="shield-check-outline" message="With a data destruction certificate" />
        )}
      </Card>
      <SectionHeader title="Where and when" fieldName="address" form={form} />
      <PickupDetailRows pickup={values} />
      {!(values.donorName.trim() && values.email.trim()) && (
        <Notice
          tint="neutral"
          message="A tax receipt needs your name and e-mail. Add them now, or give them to our crew."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sectionHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -spacing.sm,
    marginRight: -spacing.md,
  },
});
