import { Problem } from '../../http/problems.js';
import { ORGANIZATION_INCOMPLETE } from './problems.js';
import { getOrganization } from './queries.js';

export function hasIssuerDetails({ legalName, address, ein }) {
  return Boolean(legalName && address && ein);
}

/** Returns the organization details that a receipt or document stores and prints. */
export async function getIssuer(context) {
  const organization = await getOrganization(context);
  if (!hasIssuerDetails(organization)) {
    throw new Problem(
      ORGANIZATION_INCOMPLETE,
      'organization legalName, address and ein must be set',
    );
  }
  const { legalName, address, ein, email, phone } = organization;
  return { legalName, address, ein, email, phone };
}
