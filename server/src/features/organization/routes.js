import { Router } from 'express';
import { getOrganization, getWarehouse } from './queries.js';

export function createOrganizationRouter(context) {
  const router = Router();

  router.get('/organization', async (_request, response) => {
    const organization = await getOrganization(context);
    response.json({
      name: organization.name,
      legalName: organization.legalName,
      ein: organization.ein,
      address: organization.address,
      email: organization.email,
      phone: organization.phone,
      website: organization.website,
      story: organization.story,
      impact: organization.impact,
      warehouse: getWarehouse(organization),
      shiftRoles: organization.shiftRoles,
    });
  });

  return router;
}
