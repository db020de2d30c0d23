import {
  calculateShiftMinutes,
  doShiftsOverlap,
  formatInstant,
  formatLocalDate,
  formatMinutes,
  formatShiftTimes,
  formatTimeOfDay,
  getShiftEntryRefusal,
  MINUTE_MS,
  parseShiftEntry,
} from '@respruce/rules';
import { z } from 'zod';
import { DATE_MESSAGE, parseDateCell } from '../../csv/dateCells.js';
import { getOrganization } from '../../features/organization/queries.js';
import { getRuleProblemType } from '../../features/shifts/problems.js';
import { addShifts } from '../../features/shifts/staffChanges.js';
import { fields } from '../forms/fields.js';
import { FormError, parseFields } from '../forms/submitForm.js';
import { createDuplicateDetector } from './createDuplicateDetector.js';
import { EMAIL_COLUMN, loadUsersByEmail } from './emailColumn.js';
import { isAmbiguousTimeRange, parseTimeCell } from './timeCells.js';

const COLUMNS = [
  { ...EMAIL_COLUMN, hint: 'The person needs an account, so import people first.' },
  {
    key: 'date',
    label: 'Date',
    aliases: ['Shift date'],
    example: '3/14/2026',
    hint: 'Month first, or 2026-03-14.',
  },
  {
    key: 'start',
    label: 'Start',
    aliases: ['Start time', 'Clock in', 'Time in'],
    example: '9:00 AM',
    hint: 'With AM or PM, or on the 24-hour clock.',
  },
  {
    key: 'end',
    label: 'End',
    aliases: ['End time', 'Clock out', 'Time out'],
    example: '3:10 PM',
    hint: 'Lunch is deducted as on the time clock.',
  },
  {
    key: 'role',
    label: 'Role',
    aliases: ['Shift role'],
    example: 'Sorting',
    hint: 'One of the shift roles in Settings.',
  },
];

function createRowSchema({ usersByEmail, shiftRoles, now }) {
  const findRole = (text) => shiftRoles.find((role) => role.toLowerCase() === text.toLowerCase());
  const timeSchema = fields.parsed(parseTimeCell, 'Write a time like 9:00 AM.');
  return z.object({
    email: fields
      .email()
      .pipe(
        fields.parsed(
          (email) => usersByEmail.get(email),
          'No account has this address. Invite or import the person first.',
        ),
      ),
    date: fields.parsed((text) => parseDateCell(text, now), DATE_MESSAGE),
    start: timeSchema,
    end: timeSchema,
    role: fields.parsed(findRole, `Write one of: ${shiftRoles.join(', ')}.`),
  });
}

function parseShiftTimes({ date, start, end }, now) {
  if (isAmbiguousTimeRange(start, end)) {
    throw new FormError({ [start.isExplicit ? 'end' : 'start']: 'Add AM or PM to both times.' });
  }
  const times = parseShiftEntry({ date, startTime: start.time, endTime: end.time });
  const refusalCode = getShiftEntryRefusal(times, now);
  if (refusalCode) throw new FormError({ '': getRuleProblemType(refusalCode).title });
  return times;
}

function getShiftKey(userId, { clockIn, clockOut }) {
  const toMinute = (instant) => Math.floor(new Date(instant) / MINUTE_MS);
  return `${userId} ${toMinute(clockIn)} ${toMinute(clockOut)}`;
}

/** The keys include the times that each shift was added with, in case staff have since edited it. */
async function loadStoredShifts({ database }, userIds) {
  const shifts = await database('shifts')
    .leftJoin('shiftChanges', (join) => join.on('shiftId', 'shifts.id').onVal('type', 'added'))
    .whereRaw('user_id = any(?)', [userIds])
    .select('userId', 'clockIn', 'clockOut', 'newValues as originalTimes');
  const shiftsByUserId = new Map(userIds.map((userId) => [userId, []]));
  const storedKeys = new Set();
  for (const shift of shifts) {
    shiftsByUserId.get(shift.userId).push(shift);
    storedKeys.add(getShiftKey(shift.userId, shift));
    storedKeys.add(getShiftKey(shift.userId, shift.originalTimes ?? shift));
  }
  return { shiftsByUserId, storedKeys };
}

function assertNoOverlap(times, otherShifts) {
  const other = otherShifts.find((shift) => doShiftsOverlap(shift, times));
  if (!other) return;
  const description = other.rowNumber
    ? `in row ${other.rowNumber}`
    : `on ${formatInstant(other.clockIn, 'MMM d, yyyy')}, ${formatShiftTimes(other)}`;
  throw new FormError({ '': `This overlaps the same person's shift ${description}.` });
}

async function createRowPlanner(context, rows) {
  const now = context.clock.now();
  const { shiftRoles } = await getOrganization(context);
  const usersByEmail = await loadUsersByEmail(context, rows);
  const userIds = [...usersByEmail.values()].map(({ id }) => id);
  const { shiftsByUserId, storedKeys } = await loadStoredShifts(context, userIds);
  const rowSchema = createRowSchema({ usersByEmail, shiftRoles, now });
  const detectDuplicate = createDuplicateDetector('person and times');

  return function planRow(values, rowNumber) {
    const { email: user, role, date, start, end } = parseFields(rowSchema, values);
    const times = parseShiftTimes({ date, start, end }, now);
    const record = { userId: user.id, role, ...times };
    const cells = [
      user.displayName,
      formatLocalDate(date, 'MMM d, yyyy'),
      `${formatTimeOfDay(start.time)} – ${formatTimeOfDay(end.time)}`,
      role,
      formatMinutes(calculateShiftMinutes(times.clockIn, times.clockOut).netMinutes),
    ];
    const key = getShiftKey(user.id, times);
    const skipReason = storedKeys.has(key)
      ? 'Already recorded'
      : detectDuplicate(key, rowNumber, record);
    if (skipReason) return { status: 'skipped', cells, note: skipReason };

    const userShifts = shiftsByUserId.get(user.id);
    assertNoOverlap(times, userShifts);
    userShifts.push({ ...times, rowNumber });
    return { status: 'new', cells, record, note: end.time < start.time ? 'Ends the next day' : '' };
  };
}

export const hoursImporter = {
  key: 'hours',
  label: 'Past hours',
  description: 'Shifts from before the time clock',
  icon: 'clock-outline',
  nouns: ['shift', 'shifts'],
  format: 'CSV',
  columns: COLUMNS,
  previewHeaders: ['Person', 'Date', 'Time', 'Role', 'Net hours'],
  previewHint: 'Dates are read month first: 3/4/2026 is March 4.',
  listPath: '/admin/shifts',
  createRowPlanner,
  saveRecords: (transaction, entries, { staffId, fileName }) =>
    addShifts(transaction, entries, {
      staffId,
      source: 'import',
      reason: `Imported from ${fileName}`,
    }),
};
