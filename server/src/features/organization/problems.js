export const ORGANIZATION_INCOMPLETE = {
  status: 409,
  code: 'organization_incomplete',
  title: "Fill in the organization's legal name, address and EIN in Settings first.",
};
