import { formatShiftEntry, getShiftEntryRefusal, parseShiftEntry } from '@respruce/rules';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { parseClockTime, toClockTime } from '../../utils/clockTime';
import { requireText } from '../../utils/formRules';
import { SHIFT_MESSAGES } from '../../utils/shiftMessages';
import { useRequestCorrection } from './useCorrections';
import { useRefusedShifts } from './useRefusedShifts';

function getDefaultValues(original) {
  const { date, startTime, endTime } = formatShiftEntry(original);
  return {
    date,
    start: toClockTime(startTime, 'AM'),
    end: toClockTime(endTime, 'PM'),
    role: original.role ?? '',
    reason: '',
  };
}

/** Returns `{ clockIn, clockOut }`, or null while the date or a time is incomplete. */
function parseTimes({ date, start, end }, original) {
  const startTime = parseClockTime(start);
  const endTime = parseClockTime(end);
  return date && startTime && endTime
    ? parseShiftEntry({ date, startTime, endTime }, original)
    : null;
}

function validateClockTime(clockTime) {
  return parseClockTime(clockTime) !== null || 'Enter a time like 9:30.';
}

function createRules(original) {
  function validateInterval(_end, values) {
    const times = parseTimes(values, original);
    const refusalCode = times && getShiftEntryRefusal(times, new Date());
    return refusalCode ? SHIFT_MESSAGES[refusalCode] : true;
  }
  return {
    date: { required: 'Choose the day you worked.', deps: 'end' },
    start: { validate: validateClockTime, deps: 'end' },
    end: { validate: { validateClockTime, validateInterval } },
    role: { required: 'Choose a role.' },
    reason: requireText('Tell our staff what happened.'),
  };
}

/** Starts from `recordedShift`, if any, with the times of the shift's refused actions over it. */
export function useCorrectionForm(shiftId, recordedShift) {
  const refusal = useRefusedShifts().find((entry) => entry.shiftId === shiftId);
  const [original] = useState({ ...recordedShift, ...refusal });
  const { control, handleSubmit, formState } = useForm({
    defaultValues: getDefaultValues(original),
  });
  const mutation = useRequestCorrection(shiftId);

  function sendValues(values) {
    const { clockIn, clockOut } = parseTimes(values, original);
    mutation.mutate({
      shiftId: recordedShift?.id,
      role: values.role,
      clockIn: clockIn.toISOString(),
      clockOut: clockOut.toISOString(),
      reason: values.reason.trim(),
    });
  }

  return {
    control,
    rules: createRules(original),
    proposedTimes: parseTimes(useWatch({ control }), original),
    hasChanges: formState.isDirty && !mutation.isSuccess,
    mutation,
    submitForm: handleSubmit(sendValues),
  };
}
