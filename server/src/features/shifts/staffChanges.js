// Each function records who changed a shift, when and why. `author` is `{ staffId, reason }`.
import { buildShiftTimes } from '@respruce/rules';
import { runInTransaction } from '../../context.js';
import { splitIntoBatches } from '../../database/splitIntoBatches.js';
import { Problem, requireRecord, STATUS_CONFLICT } from '../../http/problems.js';
import { SHIFT_CHANGED } from './problems.js';
import { findShift, insertShiftChanges, insertShifts, updateShift } from './queries.js';
import { autoCloseOverdueShift, runWithShiftLock } from './service.js';
import { assertValidShiftEntry } from './validation.js';

function pickTrackedValues({ role, clockIn, clockOut, netMinutes, status }) {
  return { role, clockIn, clockOut, netMinutes, status };
}

function buildChange({ clock }, { type, oldShift, newShift, author }) {
  return {
    shiftId: newShift.id,
    staffId: author.staffId,
    reason: author.reason,
    type,
    oldValues: oldShift ? pickTrackedValues(oldShift) : null,
    newValues: pickTrackedValues(newShift),
    createdAt: clock.now(),
  };
}

/**
 * Adds closed shifts, all or none, and returns their rows. Throws shift_overlap if an entry
 * overlaps another entry or a stored shift.
 *
 * @param {{ userId: string, role: string, clockIn: Date, clockOut: Date }[]} entries
 * @param {{ staffId: string, reason: string, source?: 'staff' | 'correction' | 'import' }} author
 */
export function addShifts(context, entries, { source = 'staff', ...author }) {
  return runInTransaction(context, async (transaction) => {
    for (const entry of entries) assertValidShiftEntry(context, entry);
    // A fixed lock order prevents a deadlock between two imports.
    const userIds = [...new Set(entries.map((entry) => entry.userId))].sort();
    for (const userId of userIds) await autoCloseOverdueShift(transaction, userId);

    const addedShifts = [];
    for (const batch of splitIntoBatches(entries)) {
      const rows = batch.map((entry) => ({
        userId: entry.userId,
        role: entry.role,
        status: 'closed',
        source,
        reviewedAt: context.clock.now(),
        ...buildShiftTimes(entry.clockIn, entry.clockOut),
      }));
      const newShifts = await insertShifts(transaction, rows);
      await insertShiftChanges(
        transaction,
        newShifts.map((newShift) => buildChange(context, { type: 'added', newShift, author })),
      );
      addedShifts.push(...newShifts);
    }
    return addedShifts;
  });
}

export async function addShift(context, entry, author) {
  const [shift] = await addShifts(context, [entry], author);
  return shift;
}

/** `revision` is the one that staff saw; a shift that has changed since is left as it is. */
async function changeShift(context, { id, revision }, { type, author, getChanges }) {
  const { userId } = requireRecord(await findShift(context, { id }), `shift ${id}`);
  return runWithShiftLock(context, userId, async (transaction) => {
    const oldShift = await findShift(transaction, { id });
    if (oldShift.revision !== revision) {
      throw new Problem(
        SHIFT_CHANGED,
        `revision must be ${oldShift.revision}; received ${revision}`,
      );
    }
    const newShift = await updateShift(transaction, oldShift, {
      ...getChanges(oldShift),
      reviewedAt: context.clock.now(),
    });
    await insertShiftChanges(transaction, [
      buildChange(context, { type, oldShift, newShift, author }),
    ]);
    return newShift;
  });
}

/** Sets a shift's role and times, which also ends an open shift. */
export function editShift(context, { id, revision, role, clockIn, clockOut }, author) {
  function getChanges() {
    assertValidShiftEntry(context, { clockIn, clockOut });
    return { role, status: 'closed', ...buildShiftTimes(clockIn, clockOut) };
  }
  return changeShift(context, { id, revision }, { type: 'edited', author, getChanges });
}

/** Accepts the capped hours of an auto-closed shift. */
export function confirmShift(context, { id, revision }, author) {
  function getChanges(shift) {
    if (!shift.needsReview) throw new Problem(STATUS_CONFLICT, `shift ${id} needs no review`);
    return {};
  }
  return changeShift(context, { id, revision }, { type: 'confirmed', author, getChanges });
}

/** Shortens a shift that was never worked to 0 minutes. The row stays, with its history. */
export function voidShift(context, { id, revision }, author) {
  const getChanges = ({ clockIn }) => ({ status: 'closed', ...buildShiftTimes(clockIn, clockIn) });
  return changeShift(context, { id, revision }, { type: 'voided', author, getChanges });
}
