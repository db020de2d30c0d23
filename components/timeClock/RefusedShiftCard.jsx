import { useNavigation } from '@react-navigation/native';
import { formatInstant, formatShiftTimes } from '@respruce/rules';
import { useState } from 'react';
import { useIsAccountActive } from '../../hooks/useSession';
import { dismissRefusedActions } from '../../services/clockQueue';
import { SHIFT_MESSAGES } from '../../utils/shiftMessages';
import { Button, ButtonRow, Card, ConfirmDialog, Notice } from '../ui';

function describeRefusal({ clockIn, clockOut, code }) {
  const instant = clockIn ?? clockOut;
  const isWholeShift = Boolean(clockIn && clockOut);
  const actionName = clockIn ? 'clock-in' : 'clock-out';
  const timeText = isWholeShift
    ? formatShiftTimes({ clockIn, clockOut })
    : formatInstant(instant, 'h:mm a');
  return {
    title: `Your ${isWholeShift ? 'shift' : actionName} wasn't recorded`,
    message: `${formatInstant(instant, 'EEE, MMM d')}, ${timeText}. ${SHIFT_MESSAGES[code] ?? "We couldn't accept it."}`,
  };
}

/** `refusal` is an entry of useRefusedShifts. */
export default function RefusedShiftCard({ refusal }) {
  const navigation = useNavigation();
  const canRequestCorrection = useIsAccountActive();
  const [isConfirming, setIsConfirming] = useState(false);
  const { shiftId } = refusal;

  return (
    <Card>
      <Notice tint="error" {...describeRefusal(refusal)} />
      <ButtonRow>
        {canRequestCorrection && (
          <Button
            isCompact
            label="Request a correction"
            onPress={() => navigation.navigate('CorrectionRequest', { shiftId })}
          />
        )}
        <Button
          isCompact
          variant="secondary"
          label="Dismiss"
          onPress={() => setIsConfirming(true)}
        />
      </ButtonRow>
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title="Dismiss without a correction?"
        message="This time will be removed from your phone, and your hours will stay as they are."
        cancelLabel="Keep it"
        confirmLabel="Remove"
        onCancel={() => setIsConfirming(false)}
        onConfirm={() => dismissRefusedActions(shiftId)}
      />
    </Card>
  );
}
