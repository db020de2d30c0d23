import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { addDaysToLocalDate, DAY_MS, getLocalDate } from '@respruce/rules';
import { uploadPhoto } from '../../src/features/photos/service.js';
import {
  completePickup,
  declinePickup,
  schedulePickup,
} from '../../src/features/pickups/decisions.js';
import { requestPickup } from '../../src/features/pickups/service.js';
import { generateToken, hashToken } from '../../src/secrets.js';
import { createPastContext } from './pastTime.js';

const PHOTOS_URL = new URL('../../../dev/samplePhotos.json', import.meta.url);
const LEAD_DAYS = 7;

// `account` is a key of dev/accounts.json; a pickup without one is a guest's.
const SAMPLE_PICKUPS = [
  {
    account: 'volunteer',
    ageDays: 75,
    photoNames: ['laptopAndPrinter'],
    description: 'One inkjet printer and a laptop',
    address: '88 Brighton Avenue Apt 2, Portland, ME 04102',
    declineReason:
      'We save the van for larger loads. Any of our Portland drop-off sites will gladly take both.',
  },
  {
    account: 'volunteer',
    ageDays: 34,
    photoNames: ['towers', 'monitors', 'laptopAndPrinter'],
    description: 'Our dental office is upgrading: about 8 towers, 10 monitors and a printer.',
    address: '100 Middle Street Ste 210, Portland, ME 04101',
    wantsCertificate: true,
    scheduleNote: 'Between 1 and 3 PM.',
    items: [
      { category: 'Desktops', qty: 8, condition: 'working', description: 'Dell OptiPlex' },
      { category: 'Monitors', qty: 9, condition: 'working', description: '22" and 24"' },
      { category: 'Printers', qty: 1, condition: 'not_working', description: 'Laser' },
    ],
  },
  {
    ageDays: 12,
    photoNames: ['towers'],
    description: "Dad's workshop: radios, two old computers and boxes of cables",
    address: '41 Elm Street, Camden, ME 04843',
    scheduleNote: 'Around 10 AM.',
    items: [
      { category: 'Desktops', qty: 2, condition: 'not_working', description: '' },
      { category: 'Cables and chargers', qty: 30, condition: 'working', description: '' },
    ],
  },
  {
    account: 'member',
    ageDays: 5,
    photoNames: ['laptopAndPrinter'],
    description: 'Classroom cart with 24 Chromebooks and chargers',
    address: '156 Lisbon Street, Lewiston, ME 04240',
    scheduleNote: "We'll come to the main office before noon.",
  },
  {
    account: 'volunteer',
    ageDays: 4,
    photoNames: ['monitors', 'laptopAndPrinter'],
    description: 'Six monitors and two boxes of keyboards from the library basement',
    address: '120 Congress Street, Portland, ME 04101',
    scheduleNote: "Between 9 AM and noon. We'll call when we're on our way.",
  },
  {
    ageDays: 2,
    photoNames: ['towers', 'monitors'],
    donorName: 'Ellen Pinkham',
    email: 'ellen.pinkham@example.org',
    description:
      'Closing an insurance office: 14 desktops and a server. Second floor, no elevator.',
    address: '75 State Street, Bangor, ME 04401',
    wantsCertificate: true,
  },
  {
    ageDays: 1,
    photoNames: ['monitors'],
    description: 'A barn shelf of TVs and stereo gear',
    address: '9 Tamarack Ledge Rd, Bethel',
  },
  {
    ageDays: 1,
    photoNames: ['laptopAndPrinter', 'towers', 'monitors'],
    donorName: 'Farah Osman',
    email: 'farah.osman@example.org',
    description: 'Three cash registers, a label printer and five tablets',
    address: '612 Western Avenue, Augusta, ME 04330',
  },
  {
    account: 'volunteer',
    ageDays: 0,
    photoNames: ['laptopAndPrinter'],
    description: "A neighbor's laptop, printer and a large box of chargers",
    address: '32 Cumberland Avenue, Portland, ME 04101',
    wantsCertificate: true,
  },
];

async function submitSamplePickup(context, sample, { index, user, photoFiles }) {
  const owner = { userId: user?.id ?? null, installationHash: hashToken(generateToken()) };
  const photos = [];
  for (const photoName of sample.photoNames) {
    const upload = { id: randomUUID(), bytes: Buffer.from(photoFiles[photoName], 'base64') };
    await uploadPhoto(context, owner, upload);
    photos.push(upload.id);
  }
  const { pickup } = await requestPickup(
    context,
    { owner, ipAddress: '127.0.0.1' },
    {
      id: randomUUID(),
      photos,
      preferredDate: addDaysToLocalDate(getLocalDate(context.clock.now()), LEAD_DAYS),
      contactPhone: `207-555-01${40 + index}`,
      donorName: user?.displayName,
      email: user?.email,
      ...sample,
    },
  );
  return pickup;
}

export async function loadSamplePickups(context, users) {
  const photoFiles = JSON.parse(await readFile(PHOTOS_URL, 'utf8'));

  for (const [index, sample] of SAMPLE_PICKUPS.entries()) {
    const { account, ageDays, scheduleNote, declineReason, items } = sample;
    const requestedAt = context.clock.now() - ageDays * DAY_MS;
    const getContextAfter = (dayCount) =>
      createPastContext(context, new Date(requestedAt + dayCount * DAY_MS));

    const pickup = await submitSamplePickup(getContextAfter(0), sample, {
      index,
      user: users[account],
      photoFiles,
    });
    const { id, preferredDate } = pickup;
    if (declineReason) await declinePickup(getContextAfter(1), id, declineReason);
    if (scheduleNote) {
      await schedulePickup(getContextAfter(1), id, { scheduledDate: preferredDate, scheduleNote });
    }
    if (items) {
      await completePickup(getContextAfter(LEAD_DAYS), id, {
        ...pickup,
        completedDate: preferredDate,
        items,
      });
    }
  }
}
