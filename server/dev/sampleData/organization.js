const STORY = `Respruce began in 2014, when two teachers carried a carload of retired office laptops into a Westbrook classroom.

Today volunteers sort, wipe and repair electronics from every corner of Maine. What works goes to students, schools and nonprofits, free of charge. What doesn't is taken apart and recycled, so that nothing ends up in a landfill.`;

export async function loadSampleOrganization({ database }) {
  await database('organization').update({
    legalName: 'Respruce Maine, Inc.',
    address: '12 Millrace Way, Westbrook, ME 04092',
    ein: '00-1234567',
    email: 'hello@example.org',
    phone: '(207) 555-0100',
    website: 'https://example.org',
    story: STORY,
    impact: JSON.stringify([
      { label: 'Computers given', value: 8640 },
      { label: 'Tons kept from landfill', value: 412 },
      { label: 'Schools and nonprofits', value: 186 },
      { label: 'Volunteer hours', value: 52300 },
    ]),
    volunteerContactName: 'Dana Thibodeau',
    volunteerContactTitle: 'Operations Manager',
    warehouseName: 'Westbrook warehouse',
    warehouseAddress: '12 Millrace Way, Westbrook, ME 04092',
    warehouseLat: 43.677,
    warehouseLng: -70.3712,
  });
}
