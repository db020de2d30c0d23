import { issueCertificate } from '../../src/features/documents/certificates.js';
import { importDrives } from '../../src/features/documents/drives.js';
import { buildDrives } from '../support/documents.js';
import { createPickup } from './pickups.js';

export function createCertificatePickup(context, overrides) {
  return createPickup(context, {
    status: 'completed',
    completedDate: '2026-12-01',
    wantsCertificate: true,
    donorName: 'Harbor Dental',
    email: 'office@example.org',
    ...overrides,
  });
}

/** Adds finished drives to a completed pickup and issues its certificate. */
export async function createCertificate(context, pickup, drives = buildDrives(2)) {
  await importDrives(context, pickup.id, drives);
  return issueCertificate(context, pickup.id, pickup);
}
