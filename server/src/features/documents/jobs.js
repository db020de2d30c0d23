import { enqueueJob } from '../../jobs/enqueueJob.js';
import { buildDocumentContent, renderDocumentFile } from './content/index.js';
import { findDocument } from './queries.js';

export function enqueueCertificateEmail(context, documentId, to) {
  return enqueueJob(context, 'send_certificate', { documentId, to });
}

async function sendCertificate(context, { documentId, to }) {
  const certificate = await findDocument(context, { id: documentId, voidedAt: null });
  if (!certificate) return;
  const { paragraphs, details } = buildDocumentContent(certificate);
  await context.mailer.sendMessage({
    to,
    subject: `Your data destruction certificate ${certificate.number}`,
    heading: 'Your data destruction certificate',
    paragraphs: [...paragraphs, 'The attached PDF lists each drive. Keep it with your records.'],
    details,
    action: {
      label: 'Verify this certificate',
      url: `${context.config.publicBaseUrl}/verify/${certificate.verificationCode}`,
    },
    attachments: [await renderDocumentFile(context, certificate)],
  });
}

export const documentJobs = [{ name: 'send_certificate', run: sendCertificate }];
