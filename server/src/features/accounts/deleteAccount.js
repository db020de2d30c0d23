import { cancelQueuedMessages } from '../../mail/jobs.js';
import { deleteApplications } from '../applications/queries.js';
import { deleteUserDownloads } from '../downloads/service.js';
import { detachEquipmentRequestsFromAccount } from '../equipment-requests/service.js';
import { deleteFile } from '../files/queries.js';
import { deleteNotificationData } from '../notifications/service.js';
import { deletePickupData } from '../pickups/service.js';
import { deleteSignInCode } from '../sessions/codes.js';
import { revokeUserSessions } from '../sessions/tokens.js';
import { detachShiftsFromAccount } from '../shifts/service.js';
import { clearAuditNotes } from './auditNotes.js';
import { updateUser } from './queries.js';
import { assertNotLastStaff, runWithLockedUser } from './service.js';

const CLEARED_PROFILE = {
  email: null,
  role: null,
  accountStatus: null,
  badgeCode: null,
  passwordHash: null,
  photoFileId: null,
  createdAt: null,
};

/**
 * Removes a person's data in one transaction. The user row keeps its id and name for the shifts,
 * which stay without coordinates. Issued receipts and documents stay, so that a copy that was given
 * to a tax office, court or auditor still verifies.
 */
export function deleteAccount(context, id) {
  return runWithLockedUser(context, id, async (transaction, user) => {
    await assertNotLastStaff(transaction, id);

    // This comes first, because it finds the user's records by links that the next steps remove.
    await clearAuditNotes(transaction, user);

    await detachShiftsFromAccount(transaction, id);
    await detachEquipmentRequestsFromAccount(transaction, id);
    await deletePickupData(transaction, id);
    await deleteApplications(transaction, user.email);
    await deleteUserDownloads(transaction, id);
    await deleteSignInCode(transaction, id);
    await revokeUserSessions(transaction, id);
    if (user.photoFileId) await deleteFile(transaction, user.photoFileId);

    // These come last, because an earlier step may notify the user.
    await deleteNotificationData(transaction, id);
    await cancelQueuedMessages(transaction, user.email);
    await updateUser(transaction, { id }, { ...CLEARED_PROFILE, deletedAt: context.clock.now() });
  });
}
