import {
  AUTO_CLOSE_AFTER_HOURS,
  AUTO_CLOSE_CAP_HOURS,
  formatInstant,
  formatMinutes,
  formatShiftTimes,
} from '@respruce/rules';
import { listNewlyVoidedNumbers } from '../documents/queries.js';
import { notifyUser } from '../notifications/service.js';

const TITLES_BY_CHANGE_TYPE = {
  added: 'A shift was added to your hours',
  edited: 'Your shift was updated',
  confirmed: 'Your shift was reviewed',
  voided: 'A shift was removed from your hours',
};

function formatDay({ clockIn }) {
  return formatInstant(clockIn, 'EEEE, MMMM d');
}

function describeShift(shift) {
  const timesText = shift.grossMinutes > 0 ? `, ${formatShiftTimes(shift)},` : '';
  return `Your shift on ${formatDay(shift)}${timesText} counts as ${formatMinutes(shift.netMinutes)}.`;
}

/** Names the hours letters that the change voided, since a school or court may hold a copy. */
async function describeChangedShift(transaction, shift) {
  const letterNumbers = await listNewlyVoidedNumbers(transaction, shift.id);
  if (letterNumbers.length === 0) return describeShift(shift);
  return `${describeShift(shift)} This voids each hours letter that lists it (${letterNumbers.join(', ')}), so get a new one from Shift history.`;
}

function notifyOwner(context, { userId }, content) {
  return notifyUser(context, userId, {
    kind: 'shifts',
    path: 'shifts',
    sendEmail: true,
    ...content,
  });
}

export function notifyAutoClose(context, shift) {
  return notifyOwner(context, shift, {
    title: 'We closed your shift for you',
    body: `Your shift on ${formatDay(shift)} was still open after ${AUTO_CLOSE_AFTER_HOURS} hours, so we ended it at ${AUTO_CLOSE_CAP_HOURS} hours. If that isn't right, request a correction from Shift history.`,
  });
}

/** @param {'added' | 'edited' | 'confirmed' | 'voided'} changeType */
export async function notifyShiftChange(context, shift, changeType, reason) {
  return notifyOwner(context, shift, {
    title: TITLES_BY_CHANGE_TYPE[changeType],
    body: `${await describeChangedShift(context, shift)} Staff wrote: ${reason}`,
  });
}

/** `shift` is the corrected shift, and is omitted for a declined request. */
export async function notifyCorrectionDecision(context, correction, shift) {
  const outcomeText = shift
    ? await describeChangedShift(context, shift)
    : `Your hours for ${formatDay(correction)} stay as they are.`;
  return notifyOwner(context, correction, {
    title: `Your correction was ${correction.status}`,
    body: correction.decisionNote
      ? `${outcomeText} Staff wrote: ${correction.decisionNote}`
      : outcomeText,
    path: 'corrections',
  });
}
