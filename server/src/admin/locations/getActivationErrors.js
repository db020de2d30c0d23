import { hasIssuerDetails } from '../../features/organization/issuer.js';
import { ORGANIZATION_INCOMPLETE } from '../../features/organization/problems.js';
import { NO_EXACT_MATCH_MESSAGE } from '../forms/resolveCoordinates.js';

/** Returns a message, by field name, for each reason that a location cannot go live. */
export function getActivationErrors({ coordinates, donationHours }, organization) {
  const errors = {};
  if (!coordinates) errors.coordinates = NO_EXACT_MATCH_MESSAGE;
  if (donationHours.length === 0) errors.donationHours = 'A live site needs donation hours.';
  if (!hasIssuerDetails(organization)) errors.active = ORGANIZATION_INCOMPLETE.title;
  return errors;
}
