import { randomUUID } from 'node:crypto';
import { runInTransaction } from '../../context.js';
import { Problem, requireRecord } from '../../http/problems.js';
import { lockPickup } from '../pickups/queries.js';
import {
  CERTIFICATE_ISSUED,
  DUPLICATE_SERIAL_NUMBER,
  PICKUP_NOT_COMPLETED,
  TOO_MANY_DRIVES,
} from './problems.js';
import { deleteDrive, findValidCertificate, listDrives, upsertDrives } from './queries.js';

export const MAX_DRIVE_COUNT = 1000;
export const METHOD_LABELS = { clear: 'Clear', purge: 'Purge', destroy: 'Destroy' };
export const VERIFICATION_LABELS = { passed: 'Passed', failed: 'Failed' };

export function hasResult({ method, tool, verification, technician, sanitizedOn }) {
  return Boolean(method && tool && technician && sanitizedOn) && verification === 'passed';
}

export function hasSameSerialNumber(first, second) {
  return first.serialNumber.toUpperCase() === second.serialNumber.toUpperCase();
}

/**
 * Calls `callback(transaction, { pickup, drives })` with exclusive access to the drives of a
 * completed pickup that has no valid certificate.
 */
export function runWithDriveLock(context, pickupId, callback) {
  return runInTransaction(context, async (transaction) => {
    const pickup = requireRecord(await lockPickup(transaction, pickupId), `pickup ${pickupId}`);
    if (pickup.status !== 'completed') {
      throw new Problem(PICKUP_NOT_COMPLETED, `pickup ${pickupId} has status ${pickup.status}`);
    }
    if (await findValidCertificate(transaction, pickupId)) {
      throw new Problem(CERTIFICATE_ISSUED, `pickup ${pickupId} has a valid certificate`);
    }
    return callback(transaction, { pickup, drives: await listDrives(transaction, pickupId) });
  });
}

/** Adds a drive, or replaces the one with `drive.id`. */
export function saveDrive(context, pickupId, { id = randomUUID(), ...drive }) {
  return runWithDriveLock(context, pickupId, async (transaction, { drives }) => {
    const otherDrives = drives.filter((other) => other.id !== id);
    if (otherDrives.some((other) => hasSameSerialNumber(other, drive))) {
      throw new Problem(DUPLICATE_SERIAL_NUMBER);
    }
    if (otherDrives.length >= MAX_DRIVE_COUNT) throw new Problem(TOO_MANY_DRIVES);
    await upsertDrives(transaction, [{ ...drive, id, pickupId }]);
  });
}

/**
 * Adds drives, and updates those whose serial number is stored. A result is replaced as a whole, so
 * that two attempts are never mixed; a drive that comes with no result keeps its stored one.
 */
export function importDrives(context, pickupId, importedDrives) {
  return runWithDriveLock(context, pickupId, async (transaction, { drives }) => {
    const newDrives = [];
    const updatedDrives = [];
    for (const drive of importedDrives) {
      const storedDrive = drives.find((other) => hasSameSerialNumber(other, drive));
      const { serialNumber, make, model, mediaType, ...result } = drive;
      const changes = Object.values(result).some(Boolean)
        ? drive
        : { serialNumber, make, model, mediaType };
      if (storedDrive) updatedDrives.push({ ...storedDrive, ...changes });
      else newDrives.push({ ...drive, id: randomUUID(), pickupId });
    }
    if (drives.length + newDrives.length > MAX_DRIVE_COUNT) throw new Problem(TOO_MANY_DRIVES);
    if (newDrives.length > 0) await upsertDrives(transaction, newDrives);
    if (updatedDrives.length > 0) await upsertDrives(transaction, updatedDrives);
    return { addedCount: newDrives.length, updatedCount: updatedDrives.length };
  });
}

export function removeDrive(context, pickupId, id) {
  return runWithDriveLock(context, pickupId, (transaction) =>
    deleteDrive(transaction, pickupId, id),
  );
}
