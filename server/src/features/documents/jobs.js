import { deliverMessage } from '../../mail/deliverMessage.js';
import { enqueueAddressedJob } from '../../mail/jobs.js';
import { getVerificationUrl } from '../verification/url.js';
import { buildDocumentContent, renderDocumentFile } from './content/index.js';
import { findDocument } from './queries.js';

export function enqueueCertificateEmail(context, documentId, to) {
  return enqueueAddressedJob(context, 'send_certificate', { documentId, to });
}

async function sendCertificate(context, { documentId, to }) {
  const certificate = await findDocument(context, { id: documentId, voidedAt: null });
  if (!certificate) return;
  const { paragraphs, details } = buildDocumentContent(certificate);
  await deliverMessage(context, {
    to,
    subject: `Your data destruction certificate ${certificate.number}`,
    heading: 'Your data destruction certificate',
    paragraphs: [...paragraphs, 'The attached PDF lists each drive. Keep it with your records.'],
    details,
    action: {
      label: 'Verify this certificate',
      url: getVerificationUrl(context, certificate),
    },
    attachments: [await renderDocumentFile(context, certificate)],
  });
}

export const documentJobs = [{ name: 'send_certificate', run: sendCertificate }];
