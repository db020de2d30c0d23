import { formatInstant } from './calendar.js';

export const USER_ROLE_LABELS = { volunteer: 'Volunteer', member: 'Member', staff: 'Staff' };

export const DISPLAY_NAME_MAX_LENGTH = 120;
export const APPLICATION_MESSAGE_MAX_LENGTH = 2000;
export const PASSWORD_MIN_LENGTH = 10;
export const PASSWORD_MAX_LENGTH = 200;
export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

/** Trims `displayName` and reduces each run of whitespace, line breaks included, to one space. */
export function normalizeDisplayName(displayName) {
  return displayName.trim().replace(/\s+/g, ' ');
}

export function getJoinYear({ createdAt }) {
  return formatInstant(createdAt, 'yyyy');
}

/** Returns text such as "Volunteer since 2024". */
export function formatMembership(user) {
  return `${USER_ROLE_LABELS[user.role]} since ${getJoinYear(user)}`;
}
