import { selectUsers } from '../../features/accounts/queries.js';
import { hasIssuerDetails } from '../../features/organization/issuer.js';
import { getOrganization, getWarehouse } from '../../features/organization/queries.js';

/** Lists the set-up steps, each with `isDone`. */
export async function listSetupSteps(context) {
  const organization = await getOrganization(context);
  const activeLocation = await context.database('locations').where({ active: true }).first('id');
  const firstUserIds = await selectUsers(context).limit(2).pluck('id');
  return [
    {
      label: 'Enter your receipt details',
      description: 'Every tax receipt shows your legal name, address and EIN.',
      href: '/admin/settings',
      isDone: hasIssuerDetails(organization),
    },
    {
      label: 'Place the warehouse',
      description: 'Volunteers can clock in only when they are there.',
      href: '/admin/settings/warehouse',
      isDone: getWarehouse(organization) !== null,
    },
    {
      label: 'Tell your story',
      description: "It appears on the app's About page, with your impact numbers.",
      href: '/admin/settings/story',
      isDone: organization.story !== '',
    },
    {
      label: 'Put a drop-off site on the map',
      description: 'Add one, or import a spreadsheet of them.',
      href: '/admin/locations',
      isDone: Boolean(activeLocation),
    },
    {
      label: 'Invite your people',
      description: 'Volunteers, members and other staff each get a badge.',
      href: '/admin/people',
      isDone: firstUserIds.length > 1,
    },
  ];
}
