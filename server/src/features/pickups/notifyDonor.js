import { BRAND_NAME } from '../../brand.js';
import { enqueueMessage } from '../../mail/jobs.js';
import { notifyUser } from '../notifications/service.js';

/**
 * Notifies the owner's account, if there is one. With `sendEmail` it also writes to the pickup's
 * address, or to the account's when the pickup has none.
 */
export async function notifyDonor(context, pickup, { title, body, sendEmail = true }) {
  if (pickup.userId) {
    await notifyUser(context, pickup.userId, {
      kind: 'pickups',
      title,
      body,
      path: `pickups/${pickup.id}`,
      sendEmail: sendEmail && !pickup.email,
    });
  }
  if (sendEmail && pickup.email) {
    await enqueueMessage(context, {
      to: pickup.email,
      subject: title,
      paragraphs: [body],
      details: [
        { label: 'Request', value: pickup.number },
        { label: 'Address', value: pickup.address },
      ],
      notes: [`You can follow this request under My pickups in the ${BRAND_NAME} app.`],
    });
  }
}
