export const WAREHOUSE_POSITION = { lat: 43.677, lng: -70.3712 };

/** Fills in the details that staff enter during set-up. */
export async function completeOrganization({ database }, overrides = {}) {
  const { impact = [{ label: 'Computers given to students', value: 1200 }], ...columns } =
    overrides;
  const [organization] = await database('organization')
    .update({
      legalName: 'Respruce Maine, Inc.',
      address: '12 Millrace Way, Westbrook, ME 04092',
      ein: '00-1234567',
      email: 'hello@example.org',
      phone: '(207) 555-0100',
      story: 'We give old electronics a second life.',
      impact: JSON.stringify(impact),
      volunteerContactName: 'Dana Thibodeau',
      volunteerContactTitle: 'Volunteer Coordinator',
      warehouseName: 'Westbrook warehouse',
      warehouseAddress: '12 Millrace Way, Westbrook, ME 04092',
      warehouseLat: WAREHOUSE_POSITION.lat,
      warehouseLng: WAREHOUSE_POSITION.lng,
      ...columns,
    })
    .returning('*');
  return organization;
}
