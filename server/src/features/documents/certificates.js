import { Problem } from '../../http/problems.js';
import { hasResult, runWithDriveLock } from './drives.js';
import { enqueueCertificateEmail } from './jobs.js';
import { DRIVES_INCOMPLETE } from './problems.js';
import { findValidCertificate } from './queries.js';
import { issueDocument } from './service.js';

/** Issues a pickup's certificate in the name of `donorName`, and queues its e-mail. */
export function issueCertificate(context, pickupId, { donorName, email }) {
  return runWithDriveLock(context, pickupId, async (transaction, { pickup, drives }) => {
    if (drives.length === 0 || !drives.every(hasResult)) {
      throw new Problem(
        DRIVES_INCOMPLETE,
        `pickup ${pickupId} has no drives or a drive with no result`,
      );
    }
    const certificate = await issueDocument(transaction, {
      kind: 'destruction_certificate',
      userId: pickup.userId,
      pickupId,
      subjectName: donorName,
      content: { pickupNumber: pickup.number, collectionDate: pickup.completedDate, drives },
    });
    if (email) await enqueueCertificateEmail(transaction, certificate.id, email);
    return certificate;
  });
}

export async function getCertificateState(context, pickup) {
  const certificate = await findValidCertificate(context, pickup.id);
  if (certificate) {
    const { number, issueDate, content } = certificate;
    return { status: 'issued', number, issueDate, driveCount: content.drives.length };
  }
  return { status: pickup.wantsCertificate && pickup.status !== 'declined' ? 'pending' : 'none' };
}
