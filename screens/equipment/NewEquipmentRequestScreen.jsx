import { formatEquipmentItems } from '@respruce/rules';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  DiscardPrompt,
  FormLayout,
  Screen,
  ScreenScrollView,
  StateMessage,
  SuccessMark,
} from '../../components/common';
import EquipmentRequestFields from '../../components/equipment/EquipmentRequestFields';
import { Button, Notice } from '../../components/ui';
import { useCreateEquipmentRequest } from '../../hooks/equipment/useEquipmentRequests';
import { getErrorMessage } from '../../utils/errorMessages';

const EMPTY_FORM = { org: '', itemType: '', qty: '', purpose: '' };
const ERROR_MESSAGES = {
  id_conflict:
    'This request reached us before your last changes. You can cancel it and start over.',
};

export default function NewEquipmentRequestScreen({ navigation }) {
  // Every attempt has the same id, so a retry after a lost response creates no second request.
  const [id] = useState(() => randomUUID());
  const { control, handleSubmit, formState } = useForm({ defaultValues: EMPTY_FORM });
  const {
    mutate: createRequest,
    data: sentRequest,
    error,
    isPending,
  } = useCreateEquipmentRequest();
  const submitForm = handleSubmit((values) =>
    createRequest({ ...values, id, qty: Number(values.qty) }),
  );

  if (sentRequest) {
    return (
      <Screen title="New request">
        <ScreenScrollView>
          <StateMessage
            illustration={<SuccessMark />}
            title="Request sent"
            message={`You asked for ${formatEquipmentItems(sentRequest)}. We'll check our stock and e-mail you our decision.`}
            action={{
              label: 'View request',
              onPress: () => navigation.replace('EquipmentRequestDetail', { id }),
            }}
            secondaryAction={{ label: 'Done', onPress: navigation.goBack }}
          />
        </ScreenScrollView>
      </Screen>
    );
  }

  const viewEarlierRequestAction = {
    label: 'View what we received',
    onPress: () => navigation.navigate('EquipmentRequestDetail', { id }),
  };
  const footer = (
    <>
      {error && (
        <Notice
          tint="error"
          message={getErrorMessage(error, ERROR_MESSAGES)}
          action={error.code === 'id_conflict' ? viewEarlierRequestAction : undefined}
        />
      )}
      <Button label="Send request" isBusy={isPending} onPress={submitForm} />
    </>
  );

  return (
    <Screen title="New request" subtitle="One kind of equipment per request">
      <FormLayout footer={footer}>
        <EquipmentRequestFields control={control} />
      </FormLayout>
      <DiscardPrompt hasChanges={formState.isDirty} />
    </Screen>
  );
}
