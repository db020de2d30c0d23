// The fields that the forms for adding and editing a shift share.
import {
  calculateShiftMinutes,
  formatMinutes,
  getAutoCloseTime,
  SHIFT_REASON_MAX_LENGTH,
} from '@respruce/rules';
import { z } from 'zod';
import { getOrganization } from '../../features/organization/queries.js';
import { fields } from '../forms/fields.js';
import { FormError } from '../forms/submitForm.js';

export const REASON_FIELD = fields.text(SHIFT_REASON_MAX_LENGTH);
export const REVISION_FIELD = fields.integer(1, 1_000_000);

export const ENTRY_PROBLEM_FIELDS = {
  shift_ends_before_start: 'endTime',
  shift_in_future: 'endTime',
  shift_too_long: 'endTime',
};

/** Lists the current shift roles, plus the role of `shift` if that has been retired. */
export async function listRoleOptions(context, shift) {
  const { shiftRoles } = await getOrganization(context);
  return [...new Set(shiftRoles.concat(shift?.role ?? []))];
}

export function createEntrySchema(roles) {
  return z.object({
    date: fields.localDate(),
    startTime: fields.time(),
    endTime: fields.time(),
    role: fields.choice(roles),
    reason: REASON_FIELD,
  });
}

/**
 * Refuses a form once when its new times are longer than any shift from the time clock, which
 * usually means AM for PM. The `entryFields` macro sends the times that the page showed.
 */
export function assertLongShiftReviewed(
  times,
  { startTime, endTime, shownStartTime, shownEndTime },
) {
  if (times.clockOut < getAutoCloseTime(times)) return;
  if (startTime === shownStartTime && endTime === shownEndTime) return;
  const { grossMinutes } = calculateShiftMinutes(times.clockIn, times.clockOut);
  throw new FormError({
    endTime: `That is ${formatMinutes(grossMinutes)}. Check AM and PM, or save again to keep it.`,
  });
}
