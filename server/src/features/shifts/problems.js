import {
  AUTO_CLOSE_AFTER_HOURS,
  CLOCK_ACTION_MAX_AGE_HOURS,
  SHIFT_MAX_HOURS,
} from '@respruce/rules';

export const TOO_FAR_FROM_WAREHOUSE = {
  status: 422,
  code: 'too_far_from_warehouse',
  title: 'Clocking in works at the warehouse only.',
};
export const WAREHOUSE_NOT_SET = {
  status: 409,
  code: 'warehouse_not_set',
  title: 'The warehouse has no position yet.',
};
export const UNKNOWN_ROLE = {
  status: 422,
  code: 'unknown_role',
  title: 'That role is not in the list of shift roles.',
};
export const ACTION_TOO_OLD = {
  status: 422,
  code: 'action_too_old',
  title: `The clock action is more than ${CLOCK_ACTION_MAX_AGE_HOURS} hours old.`,
};
export const ACTION_IN_FUTURE = {
  status: 422,
  code: 'action_in_future',
  title: 'The clock action is in the future.',
};
export const ALREADY_CLOCKED_IN = {
  status: 409,
  code: 'already_clocked_in',
  title: 'Another shift is still open.',
};
export const SHIFT_OVERLAP = {
  status: 409,
  code: 'shift_overlap',
  title: "Those times overlap another of this person's shifts.",
};
export const SHIFT_CHANGED = {
  status: 409,
  code: 'shift_changed',
  title: 'This shift changed after you opened it. Check it and try again.',
};

const RULE_PROBLEM_TYPES = [
  { status: 409, code: 'shift_already_closed', title: 'This shift has already ended.' },
  {
    status: 409,
    code: 'shift_auto_closed',
    title: `This shift closed automatically after ${AUTO_CLOSE_AFTER_HOURS} hours.`,
  },
  { status: 422, code: 'shift_ends_before_start', title: 'A shift must end after it starts.' },
  {
    status: 422,
    code: 'shift_too_long',
    title: `A shift can be at most ${SHIFT_MAX_HOURS} hours long.`,
  },
  { status: 422, code: 'shift_in_future', title: 'A shift cannot end in the future.' },
];

/** Returns the problem type for a code from getClockOutRefusal or getShiftEntryRefusal. */
export function getRuleProblemType(refusalCode) {
  return RULE_PROBLEM_TYPES.find(({ code }) => code === refusalCode);
}
