import { getShiftEntryRefusal } from '@respruce/rules';
import { Problem } from '../../http/problems.js';
import { getRuleProblemType, UNKNOWN_ROLE } from './problems.js';

export function assertKnownRole(role, allowedRoles) {
  if (!allowedRoles.includes(role)) {
    throw new Problem(UNKNOWN_ROLE, `role must be one of shiftRoles; received "${role}"`);
  }
}

export function assertValidShiftEntry({ clock }, { clockIn, clockOut }) {
  const refusalCode = getShiftEntryRefusal({ clockIn, clockOut }, clock.now());
  if (refusalCode) {
    throw new Problem(
      getRuleProblemType(refusalCode),
      `clockIn ${clockIn.toISOString()} and clockOut ${clockOut.toISOString()} are not a valid shift`,
    );
  }
}
