import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { FormLayout, Screen } from '../../components/common';
import DiscardDraftButton from '../../components/pickups/DiscardDraftButton';
import ItemsStep from '../../components/pickups/ItemsStep';
import PickupConfirmation from '../../components/pickups/PickupConfirmation';
import ReviewStep from '../../components/pickups/ReviewStep';
import StepFooter from '../../components/pickups/StepFooter';
import StepIndicator from '../../components/pickups/StepIndicator';
import WhereStep from '../../components/pickups/WhereStep';
import { usePickupForm } from '../../hooks/pickups/usePickupForm';
import { useSessionUser } from '../../hooks/useSession';
import { hasDraftContent, usePickupDraftStore } from '../../stores/pickupDraftStore';
import { showToast } from '../../stores/toastStore';
import { PICKUP_STEPS } from '../../utils/pickupForm';

const STEP_COMPONENTS = [ItemsStep, WhereStep, ReviewStep];
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

function PickupRequestFlow() {
  const navigation = useNavigation();
  const form = usePickupForm();
  const hasDraft = usePickupDraftStore(hasDraftContent);
  const { stepIndex, isBusy, submittedPickup } = form;
  const Step = STEP_COMPONENTS[stepIndex];

  // Going back returns to the previous step. Leaving needs no prompt, since the draft is saved.
  usePreventRemove(stepIndex > 0, ({ data: { action } }) => {
    if (isBusy) showToast("One moment, we're still sending.");
    else if (BACK_ACTION_TYPES.includes(action.type)) form.goToStep(stepIndex - 1);
    else navigation.dispatch(action);
  });

  if (submittedPickup) return <PickupConfirmation pickup={submittedPickup} />;
  return (
    <Screen
      title="Request a pickup"
      subtitle={hasDraft ? 'Draft saved on this device' : 'Free for large donations'}
      headerContent={<StepIndicator steps={PICKUP_STEPS} currentIndex={stepIndex} />}
    >
      <FormLayout key={stepIndex} footer={<StepFooter form={form} />}>
        <Step form={form} />
        <DiscardDraftButton disabled={isBusy} onDiscard={form.discardDraft} />
      </FormLayout>
    </Screen>
  );
}

export default function PickupRequestScreen() {
  // Sign-out clears the draft; the key also clears the copy of it that the form holds.
  return <PickupRequestFlow key={useSessionUser()?.id} />;
}
