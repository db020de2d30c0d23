import { DAY_MS, formatCount, getLocalDate } from '@respruce/rules';
import { listPickupsAwaitingCertificate } from '../documents/queries.js';
import { NEEDS_RECEIPT_CONDITIONS } from '../pickups/queries.js';

// Counting stops here, so that a long backlog does not slow every page.
const MAX_SHOWN_COUNT = 99;

// Some donors never give an address, so the reminder to issue their receipt ends.
const RECEIPT_REMINDER_DAYS = 30;

/** The records that wait for staff. `selectRecords` must be answerable from an index. */
const QUEUES = [
  {
    section: 'pickups',
    noun: 'pickup',
    predicate: 'to schedule',
    icon: 'truck-outline',
    tone: 'copper',
    action: { label: 'Schedule', href: '/admin/pickups?status=submitted' },
    selectRecords: ({ database }) => database('pickups').where({ status: 'submitted' }),
  },
  {
    section: 'pickups',
    noun: 'pickup',
    predicate: 'due for collection',
    icon: 'truck-check-outline',
    tone: 'green',
    action: { label: 'Complete', href: '/admin/pickups?status=scheduled' },
    sinceColumn: 'scheduledDate',
    selectRecords: ({ database, clock }) =>
      database('pickups')
        .where({ status: 'scheduled' })
        .where('scheduledDate', '<=', getLocalDate(clock.now())),
  },
  {
    section: 'pickups',
    noun: 'pickup',
    predicate: 'without a receipt',
    icon: 'receipt-text-outline',
    tone: 'copper',
    action: { label: 'Issue', href: '/admin/pickups?status=needs_receipt' },
    sinceColumn: 'completedDate',
    selectRecords: ({ database, clock }) =>
      database('pickups')
        .where(NEEDS_RECEIPT_CONDITIONS)
        .where('completedDate', '>', getLocalDate(clock.now() - RECEIPT_REMINDER_DAYS * DAY_MS)),
  },
  {
    section: 'shifts',
    noun: 'auto-closed shift',
    predicate: 'to review',
    icon: 'clock-alert-outline',
    tone: 'warning',
    action: { label: 'Review', href: '/admin/shifts?status=needs_review' },
    sinceColumn: 'clockIn',
    selectRecords: ({ database }) => database('shifts').whereRaw('needs_review'),
  },
  {
    section: 'shifts',
    noun: 'shift correction',
    predicate: 'to decide',
    icon: 'clock-edit-outline',
    tone: 'warning',
    action: { label: 'Decide', href: '/admin/shifts/corrections' },
    selectRecords: ({ database }) => database('correctionRequests').where({ status: 'pending' }),
  },
  {
    section: 'equipment',
    noun: 'equipment request',
    predicate: 'to decide',
    icon: 'laptop',
    tone: 'blue',
    action: { label: 'Decide', href: '/admin/equipment?status=submitted' },
    selectRecords: ({ database }) => database('equipmentRequests').where({ status: 'submitted' }),
  },
  {
    section: 'people',
    noun: 'application',
    predicate: 'to read',
    icon: 'account-plus-outline',
    tone: 'green',
    action: { label: 'Read', href: '/admin/people/applications' },
    selectRecords: ({ database }) => database('applications').where({ status: 'submitted' }),
  },
  {
    section: 'documents',
    noun: 'certificate',
    predicate: 'to issue',
    icon: 'file-certificate-outline',
    tone: 'blue',
    action: { label: 'Issue', href: '/admin/documents' },
    sinceColumn: 'completedDate',
    selectRecords: listPickupsAwaitingCertificate,
  },
  {
    section: 'receipts',
    noun: 'receipt',
    predicate: 'not delivered',
    icon: 'email-alert-outline',
    tone: 'violet',
    action: { label: 'Fix', href: '/admin/receipts?status=failed' },
    selectRecords: ({ database }) =>
      database('receipts').where({ emailStatus: 'failed', voidedAt: null }),
  },
];

function selectOldestFirst(context, { selectRecords, sinceColumn = 'createdAt' }) {
  return selectRecords(context).select({ since: sinceColumn }).orderBy(sinceColumn);
}

/** Returns each queue that has records, with a `count` of at most MAX_SHOWN_COUNT + 1. */
export async function listWaitingQueues(context) {
  const { database } = context;
  const countQueries = QUEUES.map((queue, index) => {
    const records = selectOldestFirst(context, queue).limit(MAX_SHOWN_COUNT + 1);
    return database.count().from(records.as('records')).as(`count${index}`);
  });
  const counts = await database.first(countQueries);
  return QUEUES.map((queue, index) => ({ ...queue, count: counts[`count${index}`] })).filter(
    ({ count }) => count > 0,
  );
}

export function capCount(count) {
  return count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count;
}

/** Adds a heading, and the local date since which the oldest record has waited. */
export async function describeQueue(context, queue) {
  const { count, noun, predicate } = queue;
  const { since } = (await selectOldestFirst(context, queue).first()) ?? {};
  const amount = count > MAX_SHOWN_COUNT ? `${capCount(count)} ${noun}s` : formatCount(count, noun);
  return {
    ...queue,
    heading: `${amount} ${predicate}`,
    oldestDate: since instanceof Date ? getLocalDate(since) : since,
  };
}
