import { getOrganization } from '../features/organization/queries.js';

/**
 * Sends a message with the organization's current contact details, and directs replies to its
 * address, since nobody may read the mailbox of MAIL_FROM.
 *
 * @param {import('./createMailer.js').Message} message
 */
export async function deliverMessage(context, message) {
  const { email, phone } = await getOrganization(context);
  const contactText = [email, phone].filter(Boolean).join(' or ');
  await context.mailer.sendMessage({
    ...message,
    replyTo: email,
    footer: contactText && `Questions? Reach us at ${contactText}.`,
  });
}
