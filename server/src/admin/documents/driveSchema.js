import { getLocalDate } from '@respruce/rules';
import { z } from 'zod';
import { METHOD_LABELS, VERIFICATION_LABELS } from '../../features/documents/drives.js';
import { fields } from '../forms/fields.js';

export const DRIVE_LABELS = { method: METHOD_LABELS, verification: VERIFICATION_LABELS };

/** The result fields are optional, since a drive is listed before it is sanitized. */
export function createDriveSchema(now) {
  return z.object({
    serialNumber: fields.line(60),
    make: fields.line(60),
    model: fields.line(80),
    mediaType: fields.line(40),
    method: fields.optional(fields.choice(METHOD_LABELS)),
    tool: fields.optional(fields.line(80)),
    verification: fields.optional(fields.choice(VERIFICATION_LABELS)),
    technician: fields.optional(fields.line(120)),
    sanitizedOn: fields.optional(
      fields.localDate().refine((date) => date <= getLocalDate(now), 'That date is in the future.'),
    ),
  });
}
