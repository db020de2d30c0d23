import { DOCUMENT_TITLES } from '@respruce/rules';
import { enqueueMessage } from '../../mail/jobs.js';
import { findUser } from '../accounts/queries.js';
import { findPickup } from '../pickups/queries.js';
import { listDocumentDetails } from './content/index.js';

async function findHolderEmail(context, { pickupId, userId }) {
  const pickup = pickupId && (await findPickup(context, pickupId));
  const user = userId && (await findUser(context, userId));
  return pickup?.email ?? user?.email;
}

/** Queues nothing for a guest's statement or a deleted account, which have no address. */
export async function enqueueVoidNotice(context, document) {
  const to = await findHolderEmail(context, document);
  if (!to) return;
  await enqueueMessage(context, {
    to,
    subject: `${DOCUMENT_TITLES[document.kind]} ${document.number} is void`,
    heading: 'Your document is void',
    paragraphs: [
      'Our staff voided this document, so anyone who checks its code now sees that it is void. If you gave someone a copy, please get in touch with us about a replacement.',
    ],
    details: listDocumentDetails(document),
  });
}
