import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['ClockAction']} action
 * @returns {Promise<Schemas['Shift']>}
 */
export function createClockAction(action) {
  return apiClient.post('/clock-actions', action);
}

/** @returns {Promise<Schemas['Timesheet']>} */
export function getTimesheet() {
  return apiClient.get('/timesheet');
}

/**
 * @param {string} month YYYY-MM
 * @returns {Promise<Schemas['Shift'][]>}
 */
export async function listShifts(month) {
  const { items } = await apiClient.get('/shifts', { params: { month } });
  return items;
}

/** @returns {Promise<Schemas['Shift'] | null>} Null if the server has no such shift. */
export async function findShift(id) {
  try {
    return await apiClient.get(`/shifts/${encodeURIComponent(id)}`);
  } catch (error) {
    if (error.code === 'not_found') return null;
    throw error;
  }
}
