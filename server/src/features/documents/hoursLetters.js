import {
  ALL_TIME_START_DATE,
  getLocalDate,
  sumNetMinutes,
  sumNetMinutesByRole,
} from '@respruce/rules';
import { Problem } from '../../http/problems.js';
import { findUser } from '../accounts/queries.js';
import { runWithRequesterLock } from '../accounts/runWithRequesterLock.js';
import { getOrganization } from '../organization/queries.js';
import { autoCloseOverdueShift, runWithShiftLock } from '../shifts/service.js';
import { INVALID_DATE_RANGE, NO_ELIGIBLE_SHIFTS } from './problems.js';
import { listShiftsInRange } from './queries.js';
import { issueDocument } from './service.js';

function getExclusionReason({ status, needsReview, hasPendingCorrection }) {
  if (status === 'open') return 'open';
  if (hasPendingCorrection) return 'correction_pending';
  return needsReview ? 'unreviewed' : null;
}

async function partitionShifts(transaction, userId, { from, to }) {
  if (from > to) {
    throw new Problem(INVALID_DATE_RANGE, `from must not be after to; received ${from} and ${to}`);
  }
  const shifts = await listShiftsInRange(transaction, userId, { from, to });
  return {
    // A shift that staff voided has zero minutes.
    includedShifts: shifts.filter((shift) => !getExclusionReason(shift) && shift.netMinutes > 0),
    excludedShifts: shifts.filter(getExclusionReason).map((shift) => ({
      id: shift.id,
      clockIn: shift.clockIn,
      reason: getExclusionReason(shift),
    })),
  };
}

export function summarizeShifts(shifts) {
  return {
    shiftCount: shifts.length,
    netMinutes: sumNetMinutes(shifts),
    roleTotals: sumNetMinutesByRole(shifts).map((total) => ({
      ...total,
      shiftCount: shifts.filter(({ role }) => role === total.role).length,
    })),
  };
}

export function previewHoursLetter(context, userId, range) {
  return runWithShiftLock(context, userId, async (transaction) => {
    const { includedShifts, excludedShifts } = await partitionShifts(transaction, userId, range);
    return { ...summarizeShifts(includedShifts), excludedShifts };
  });
}

export function issueHoursLetter(context, userId, { from, to }) {
  return runWithRequesterLock(context, userId, async (transaction) => {
    await autoCloseOverdueShift(transaction, userId);
    const { includedShifts } = await partitionShifts(transaction, userId, { from, to });
    if (includedShifts.length === 0) {
      throw new Problem(NO_ELIGIBLE_SHIFTS, `no confirmed shift began from ${from} through ${to}`);
    }
    const user = await findUser(transaction, userId);
    const organization = await getOrganization(transaction);
    const today = getLocalDate(context.clock.now());
    return issueDocument(transaction, {
      kind: 'hours_letter',
      userId,
      subjectName: user.displayName,
      recordIds: includedShifts.map(({ id }) => id),
      content: {
        from: from === ALL_TIME_START_DATE ? includedShifts[0].localDate : from,
        to: to < today ? to : today,
        contactName: organization.volunteerContactName,
        contactTitle: organization.volunteerContactTitle,
        shifts: includedShifts.map(
          ({ localDate, role, clockIn, clockOut, lunchMinutes, netMinutes }) => ({
            localDate,
            role,
            clockIn,
            clockOut,
            lunchMinutes,
            netMinutes,
          }),
        ),
      },
    });
  });
}
