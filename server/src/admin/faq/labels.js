export const TOPIC_LABELS = {
  accepted_item: 'Accepted items',
  nearest_site: 'Nearest site',
  site_hours: 'Site hours',
  cost: 'Cost',
  events: 'Events',
  data_security: 'Data security',
  tax_receipt: 'Tax receipts',
  pickup: 'Pickups',
  volunteering: 'Volunteering',
  time_clock: 'Time clock',
  equipment_request: 'Equipment requests',
  about: 'About us',
  out_of_scope: 'Not about us',
};

export const KIND_LABELS = {
  answer: 'When it is the best match',
  unlisted_item: "Its keywords are items that we don't take",
  safety: 'Always, if a keyword appears with an item',
  emergency: 'Always, if a keyword appears',
};
