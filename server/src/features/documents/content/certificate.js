import { formatCount, formatLocalDate } from '@respruce/rules';
import { METHOD_LABELS, VERIFICATION_LABELS } from '../drives.js';

const METHOD_NOTES = [
  'Clear: the storage that a user can reach was overwritten or reset, which defeats ordinary recovery software.',
  'Purge: the drive was erased in a way that defeats laboratory recovery, and can still be used.',
  'Destroy: the drive was physically destroyed, and can no longer store data.',
];

export function listCertificateTotals({ pickupNumber, collectionDate, drives }) {
  const methodCounts = Object.entries(METHOD_LABELS).flatMap(([method, label]) => {
    const driveCount = drives.filter((drive) => drive.method === method).length;
    return driveCount > 0 ? `${label} ${driveCount}` : [];
  });
  return [
    { label: 'Pickup', value: `${pickupNumber}, ${formatLocalDate(collectionDate)}` },
    { label: 'Drives', value: String(drives.length) },
    { label: 'Methods', value: methodCounts.join(' · ') },
  ];
}

export function buildCertificateContent({ subjectName, issuer, content: { drives } }) {
  return {
    paragraphs: [
      `${issuer.legalName} certifies that it sanitized ${formatCount(drives.length, 'drive')} received from ${subjectName}, and verified each result. Methods are named as in NIST SP 800-88, Guidelines for Media Sanitization.`,
    ],
    tables: [
      {
        columns: [
          { label: 'No.', widthRatio: 0.7, align: 'right' },
          { label: 'Serial number and drive', widthRatio: 3.4 },
          { label: 'Media', widthRatio: 1.2 },
          { label: 'Method and tool', widthRatio: 2.2 },
          { label: 'Verification', widthRatio: 1.45 },
          { label: 'Technician', widthRatio: 1.8 },
        ],
        rows: drives.map((drive, index) => [
          String(index + 1),
          [drive.serialNumber, `${drive.make} ${drive.model}`],
          drive.mediaType,
          [METHOD_LABELS[drive.method], drive.tool],
          VERIFICATION_LABELS[drive.verification],
          [drive.technician, formatLocalDate(drive.sanitizedOn, 'MMM d, yyyy')],
        ]),
      },
    ],
    notes: METHOD_NOTES,
  };
}
