import { enqueueMessage } from '../../mail/jobs.js';

export function enqueueVoidNotice(context, { email, number, donorName, voidReason }) {
  return enqueueMessage(context, {
    to: email,
    subject: `Donation receipt ${number} is void`,
    paragraphs: [
      `Hello, ${donorName}. We have voided receipt ${number}, so please don't use it for your taxes. If this is a surprise, reply to this e-mail.`,
    ],
    details: [{ label: 'Reason', value: voidReason }],
  });
}
