import { DAY_MS } from '@respruce/rules';
import { listActiveLocations } from '../../src/features/locations/queries.js';
import { updateReceipt } from '../../src/features/receipts/queries.js';
import { issueReceipt } from '../../src/features/receipts/service.js';

const GUEST_RECEIPT_COUNT = 140;

const DONOR_NAMES = [
  'Alex Morin',
  'Bea Coombs',
  'Carl Dufresne',
  'Devi Shah',
  'Ellen Pinkham',
  'Farah Osman',
  'Gus Tibbetts',
  'Hana Sato',
  'Ira Goldman',
];

const ITEMS = [
  { category: 'Laptops', qty: 2, condition: 'working', description: 'ThinkPad T480' },
  { category: 'Cables and chargers', qty: 6, condition: 'working', description: '' },
  { category: 'Monitors', qty: 1, condition: 'working', description: '27" Dell' },
  { category: 'Phones', qty: 3, condition: 'not_working', description: 'Cracked screens' },
  { category: 'Printers', qty: 1, condition: 'not_working', description: 'Inkjet' },
  { category: 'Tablets and e-readers', qty: 1, condition: 'working', description: 'iPad Air' },
  { category: 'Desktops', qty: 4, condition: 'working', description: 'Office towers' },
  { category: 'Game consoles', qty: 1, condition: 'working', description: 'Xbox One' },
];

export async function loadSampleReceipts(context, users) {
  const locations = await listActiveLocations(context);

  function issueSampleReceipt(index, ageDays, donor) {
    const location = locations[(index * 7) % locations.length];
    const firstItemIndex = index % ITEMS.length;
    return issueReceipt(context, {
      source: 'site',
      site: { ...location, locationId: location.id },
      items: ITEMS.slice(firstItemIndex, firstItemIndex + 1 + ((index + 1) % 3)),
      donatedAt: new Date(context.clock.now() - ageDays * DAY_MS),
      ...donor,
    });
  }

  for (let index = GUEST_RECEIPT_COUNT; index > 0; index -= 1) {
    const donorName = DONOR_NAMES[index % DONOR_NAMES.length];
    const email = `${donorName.toLowerCase().replace(' ', '.')}@example.org`;
    await issueSampleReceipt(index, Math.round(index ** 1.19), { donorName, email });
  }

  const { id: userId, displayName: donorName, email } = users.volunteer;
  for (const [index, ageDays] of [3, 45, 160, 420].entries()) {
    await issueSampleReceipt(index, ageDays, { owner: { userId }, donorName, email });
  }

  const { id } = await issueSampleReceipt(5, 1, {
    donorName: 'June Hatch',
    email: 'jnue.hatch@example.org',
  });
  await updateReceipt(
    context,
    { id },
    { emailStatus: 'failed', emailError: '550 No such mailbox' },
  );
}
