import { randomBytes } from 'node:crypto';
import { selectUsers } from '../accounts/queries.js';

// 144 bits as 24 characters, which fit a coarse 25 × 25 QR code that scans from a watch.
const BADGE_CODE_BYTE_COUNT = 18;

export function generateBadgeCode() {
  return randomBytes(BADGE_CODE_BYTE_COUNT).toString('base64url');
}

/** Returns the text of the user's QR code, or null while the account is closed. */
export function getBadgeQrText(user) {
  return user.accountStatus === 'active' ? user.badgeCode : null;
}

/** Returns the active account whose QR code holds `qrText`, or undefined. */
export function findBadgeHolder(context, qrText) {
  return selectUsers(context).where({ badgeCode: qrText, accountStatus: 'active' }).first();
}
