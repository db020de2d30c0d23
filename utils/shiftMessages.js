import {
  AUTO_CLOSE_AFTER_HOURS,
  CLOCK_ACTION_MAX_AGE_HOURS,
  SHIFT_MAX_HOURS,
} from '@respruce/rules';

/** The user's wording for the problem codes of clock actions and correction requests. */
export const SHIFT_MESSAGES = {
  account_closed: 'Your account is inactive. Contact our staff about these hours.',
  action_in_future: "Your phone's clock was ahead. Set its date and time to automatic.",
  action_too_old: `It couldn't reach us within ${CLOCK_ACTION_MAX_AGE_HOURS} hours.`,
  already_clocked_in: 'You were already clocked in on another device.',
  not_found: 'We have no clock-in for this shift.',
  shift_already_closed: 'This shift had already been ended on another device or by our staff.',
  shift_auto_closed: `This shift closed automatically after ${AUTO_CLOSE_AFTER_HOURS} hours.`,
  shift_ends_before_start: 'A shift has to end after it starts.',
  shift_in_future: "That time hasn't come yet. Check the date and AM or PM.",
  shift_overlap: 'It conflicts with another shift in your history.',
  shift_too_long: `A shift can be at most ${SHIFT_MAX_HOURS} hours long.`,
  too_far_from_warehouse: 'Your phone was too far from the warehouse.',
  unknown_role: 'That role is no longer on our list.',
  warehouse_not_set: "Our staff haven't set up the time clock yet.",
};
