import { randomUUID } from 'node:crypto';
import { getLocalDate } from '@respruce/rules';
import { issueCertificate } from '../../../src/features/documents/certificates.js';
import { importDrives } from '../../../src/features/documents/drives.js';
import { listActiveLocations } from '../../../src/features/locations/queries.js';
import { uploadPhoto } from '../../../src/features/photos/service.js';
import { createLocation } from '../../factories/locations.js';
import { createPickup } from '../../factories/pickups.js';
import { createReceipt } from '../../factories/receipts.js';
import { buildPhoto } from '../buildPhoto.js';
import { buildDrives } from '../documents.js';
import { buildPickupRequest } from '../pickupRequests.js';
import { buildReceiptRequest } from '../receiptRequests.js';
import { buildEmptyRequest, buildPageRequest, createIdRequestBuilder } from './requestParts.js';

async function findOrCreateLocation(context) {
  const [location] = await listActiveLocations(context);
  return location ?? createLocation(context);
}

function createOwnReceipt(context, { email }) {
  return createReceipt(context, { email });
}

function createOwnPickup(context, user) {
  return createPickup(context, { userId: user.id });
}

async function createOwnPhoto(context, user) {
  const upload = { id: randomUUID(), bytes: await buildPhoto().toBuffer() };
  const { photo } = await uploadPhoto(context, { userId: user.id, installationHash: null }, upload);
  return photo;
}

async function createCertifiedPickup(context, user) {
  const today = getLocalDate(context.clock.now());
  const pickup = await createPickup(context, {
    userId: user.id,
    status: 'completed',
    completedDate: today,
  });
  await importDrives(context, pickup.id, buildDrives(1, { sanitizedOn: today }));
  await issueCertificate(context, pickup.id, { donorName: user.displayName });
  return pickup;
}

export const DONATION_REQUESTS = {
  listLocations: buildEmptyRequest,
  getLocationRating: createIdRequestBuilder(findOrCreateLocation),
  listAcceptedCategories: buildEmptyRequest,
  createReceipt: async (context, { email }) => ({
    body: buildReceiptRequest(await findOrCreateLocation(context), {
      email,
      donatedAt: context.clock.now().toISOString(),
    }),
  }),
  listReceipts: buildPageRequest,
  listReceiptTotals: buildEmptyRequest,
  getReceipt: createIdRequestBuilder(createOwnReceipt),
  retryReceiptEmail: createIdRequestBuilder(createOwnReceipt),
  createReceiptPdfLink: createIdRequestBuilder(createOwnReceipt),
  async createGivingStatement(context, user) {
    const { donationDate } = await createOwnReceipt(context, user);
    return { body: { taxYear: Number(donationDate.slice(0, 4)) } };
  },
  suggestAddresses: () => ({ query: { q: '12 Main St, Ban' } }),
  checkAddress: () => ({ body: { address: '12 Main St, Bangor, ME' } }),
  uploadPhoto: async () => ({ params: { id: randomUUID() }, body: await buildPhoto().toBuffer() }),
  getPhoto: createIdRequestBuilder(createOwnPhoto),
  async createPickup(context, user) {
    const { id: photoId } = await createOwnPhoto(context, user);
    return {
      body: buildPickupRequest(context, {
        photos: [photoId],
        donorName: user.displayName,
        email: user.email,
        wantsCertificate: true,
      }),
    };
  },
  listPickups: buildPageRequest,
  getPickup: createIdRequestBuilder(createOwnPickup),
  getPickupCertificate: createIdRequestBuilder(createCertifiedPickup),
  createCertificatePdfLink: createIdRequestBuilder(createCertifiedPickup),
};
