import {
  EQUIPMENT_STATUS_LABELS,
  formatInstant,
  getLocalDate,
  ITEM_CONDITION_LABELS,
  PICKUP_STATUS_LABELS,
} from '@respruce/rules';
import { RECEIPT_SOURCE_LABELS } from '../receipts/labels.js';
import {
  selectEquipmentRows,
  selectHoursByPerson,
  selectItemRows,
  selectPickupRows,
  selectShiftRows,
} from './queries.js';
import { sumByLabel } from './totals.js';

// Hours are not rounded, so that three rows of 20 minutes add up to 1 in a spreadsheet.
function toHours(minutes) {
  return minutes / 60;
}

async function exportHoursByPerson(context, range) {
  const { groups } = await sumByLabel(context, 'minutes_by_role', range);
  const roleColumns = groups.map(({ label }) => [
    `Hours: ${label}`,
    (person) => toHours(new Map(person.roleMinutes).get(label) ?? 0),
  ]);
  return {
    columns: {
      Name: (person) => person.displayName,
      'E-mail': (person) => person.email,
      Shifts: (person) => person.shiftCount,
      'Net minutes': (person) => person.netMinutes,
      Hours: (person) => toHours(person.netMinutes),
      ...Object.fromEntries(roleColumns),
    },
    records: selectHoursByPerson(context, range).stream(),
  };
}

async function exportHoursByRole(context, range) {
  return {
    columns: {
      Role: (group) => group.label,
      Shifts: (group) => group.recordCount,
      'Net minutes': (group) => group.amount,
      Hours: (group) => toHours(group.amount),
    },
    records: (await sumByLabel(context, 'minutes_by_role', range)).groups,
  };
}

function exportShifts(context, range) {
  return {
    columns: {
      Name: (shift) => shift.displayName,
      'E-mail': (shift) => shift.email,
      Date: (shift) => shift.localDate,
      Start: (shift) => formatInstant(shift.clockIn, 'h:mm a'),
      End: (shift) => formatInstant(shift.clockOut, 'h:mm a'),
      Role: (shift) => shift.role,
      'Gross minutes': (shift) => shift.grossMinutes,
      'Lunch minutes': (shift) => shift.lunchMinutes,
      'Net minutes': (shift) => shift.netMinutes,
      Hours: (shift) => toHours(shift.netMinutes),
      'Needs review': (shift) => (shift.needsReview ? 'Yes' : 'No'),
    },
    records: selectShiftRows(context, range).stream(),
  };
}

async function exportItemsByCategory(context, range) {
  return {
    columns: {
      Category: (group) => group.label,
      Receipts: (group) => group.recordCount,
      Items: (group) => group.amount,
    },
    records: (await sumByLabel(context, 'items_by_category', range)).groups,
  };
}

async function exportItemsBySite(context, range) {
  return {
    columns: {
      Site: (group) => group.label,
      Address: (group) => group.detail,
      Receipts: (group) => group.recordCount,
      Items: (group) => group.amount,
    },
    records: (await sumByLabel(context, 'items_by_site', range)).groups,
  };
}

function exportItems(context, range) {
  return {
    columns: {
      Receipt: (line) => line.number,
      'Donation date': (line) => line.donationDate,
      Kind: (line) => RECEIPT_SOURCE_LABELS[line.source],
      Site: (line) => line.siteName,
      Donor: (line) => line.donorName,
      'E-mail': (line) => line.email,
      Category: ({ item }) => item.category,
      Quantity: ({ item }) => item.qty,
      Condition: ({ item }) => ITEM_CONDITION_LABELS[item.condition],
      Description: ({ item }) => item.description,
    },
    records: selectItemRows(context, range).stream(),
  };
}

function exportPickups(context, range) {
  return {
    columns: {
      Pickup: (pickup) => pickup.number,
      Requested: (pickup) => getLocalDate(pickup.createdAt),
      Status: (pickup) => PICKUP_STATUS_LABELS[pickup.status],
      'Preferred date': (pickup) => pickup.preferredDate,
      'Scheduled date': (pickup) => pickup.scheduledDate,
      'Completed date': (pickup) => pickup.completedDate,
      Donor: (pickup) => pickup.donorName,
      'E-mail': (pickup) => pickup.email,
      Phone: (pickup) => pickup.contactPhone,
      Address: (pickup) => pickup.address,
      Description: (pickup) => pickup.description,
      'Items on receipt': (pickup) => pickup.itemCount,
      'Reason declined': (pickup) => pickup.declineReason,
    },
    records: selectPickupRows(context, range).stream(),
  };
}

function exportEquipmentRequests(context, range) {
  return {
    columns: {
      Requested: (request) => getLocalDate(request.createdAt),
      Status: (request) => EQUIPMENT_STATUS_LABELS[request.status],
      Closed: (request) => request.closedAt && getLocalDate(request.closedAt),
      'Requested by': (request) => request.requesterName,
      Organization: (request) => request.org,
      Item: (request) => request.itemType,
      Quantity: (request) => request.qty,
      Purpose: (request) => request.purpose,
      'Staff note': (request) => request.staffNote,
    },
    records: selectEquipmentRows(context, range).stream(),
  };
}

/** For each file name, a function that gives the `{ columns, records }` of a date range. */
export const CSV_EXPORTS = {
  'hours-by-person': exportHoursByPerson,
  'hours-by-role': exportHoursByRole,
  shifts: exportShifts,
  'items-by-category': exportItemsByCategory,
  'items-by-site': exportItemsBySite,
  items: exportItems,
  pickups: exportPickups,
  equipment: exportEquipmentRequests,
};
