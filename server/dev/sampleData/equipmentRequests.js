import { randomUUID } from 'node:crypto';
import {
  cancelEquipmentRequest,
  decideEquipmentRequest,
  submitEquipmentRequest,
} from '../../src/features/equipment-requests/service.js';
import { createPastContext, getPastInstant } from './pastTime.js';

const APPROVAL = {
  status: 'approved',
  staffNote: 'They will be ready at the Westbrook warehouse next week. Ask for Dana.',
};
const HANDOVER = { status: 'fulfilled' };

// `requester` is a test login, or an index into the other sample users.
const REQUESTS = [
  {
    requester: 'member',
    ageDays: 2,
    org: 'Harborview Middle School',
    itemType: 'Laptops',
    qty: 24,
    purpose:
      'Our after-school coding club has 24 students and six working computers. We would like each student to have one before the spring robotics meet.',
  },
  {
    requester: 'member',
    ageDays: 6,
    org: 'Alder Brook Public Library',
    itemType: 'Tablets',
    qty: 8,
    purpose: 'A lending shelf for older patrons who attend our telehealth workshops.',
    decisions: [APPROVAL],
  },
  {
    requester: 'member',
    ageDays: 38,
    org: 'Harborview Middle School',
    itemType: 'Projectors',
    qty: 3,
    purpose: 'To replace failed projectors in the science rooms.',
    decisions: [
      {
        status: 'declined',
        staffNote: 'We have no working projectors. Please ask again in a few months.',
      },
    ],
  },
  {
    requester: 'member',
    ageDays: 74,
    org: 'Millbank Food Pantry',
    itemType: 'Desktops',
    qty: 2,
    purpose: 'Intake and inventory at the front desk.',
    decisions: [APPROVAL, HANDOVER],
  },
  {
    requester: 'volunteer',
    ageDays: 4,
    org: 'New Neighbors Tutoring',
    itemType: 'Laptops',
    qty: 5,
    purpose: 'Evening English classes for adults.',
    decisions: [APPROVAL],
  },
  {
    requester: 'volunteer',
    ageDays: 52,
    org: 'New Neighbors Tutoring',
    itemType: 'Printers',
    qty: 1,
    purpose: 'Worksheets for our classes.',
    isCancelled: true,
  },
  {
    requester: 3,
    ageDays: 1,
    org: 'Pine Hollow Adult Education',
    itemType: 'Laptops',
    qty: 14,
    purpose: 'Loaner laptops for students who are finishing a high school diploma online.',
  },
  {
    requester: 7,
    ageDays: 21,
    org: 'Tidewater Youth Center',
    itemType: 'Monitors',
    qty: 10,
    purpose: 'A homework room for teenagers.',
    decisions: [APPROVAL, HANDOVER],
  },
];

const DAYS_BETWEEN_DECISIONS = 3;

function createContextDaysAgo(context, ageDays, time) {
  return createPastContext(context, getPastInstant(context, ageDays, time));
}

export async function loadSampleEquipmentRequests(context, users) {
  for (const { requester, ageDays, decisions = [], isCancelled, ...fields } of REQUESTS) {
    const { id: userId } = users[requester] ?? users.others[requester];
    const id = randomUUID();
    await submitEquipmentRequest(createContextDaysAgo(context, ageDays, '15:20'), userId, {
      id,
      ...fields,
    });
    if (isCancelled) {
      await cancelEquipmentRequest(createContextDaysAgo(context, ageDays, '18:05'), userId, id);
    }
    for (const [index, decision] of decisions.entries()) {
      const decisionAgeDays = ageDays - DAYS_BETWEEN_DECISIONS * (index + 1);
      await decideEquipmentRequest(
        createContextDaysAgo(context, decisionAgeDays, '10:45'),
        id,
        decision,
      );
    }
  }
}
