import { buildSummaryHours } from '@respruce/rules';
import { useSessionStore } from '../stores/sessionStore';
import { getVolunteerSummary } from './api/summary';
import { getClockState, getTimesheetQueryOptions } from './clockState';
import { getPrivateQueryKey, queryClient } from './queryCache';

export function getSummaryQueryOptions(userId) {
  return {
    queryKey: getPrivateQueryKey(userId, 'summary'),
    queryFn: getVolunteerSummary,
    meta: { persist: true },
  };
}

/**
 * Returns what the shift surfaces show, from local state alone, or null for a guest. Swift decodes
 * it as SurfaceSession, in targets/_shared/SharedModels.swift.
 */
export function buildSurfaceSession(apiUrl) {
  const { user, token } = useSessionStore.getState();
  if (!user) return null;

  const now = new Date();
  const summary = queryClient.getQueryData(getSummaryQueryOptions(user.id).queryKey);
  const timesheetQuery = queryClient.getQueryState(getTimesheetQueryOptions(user.id).queryKey);
  const clockState = getClockState(user.id);
  const session = {
    credentials: { userId: user.id, token, apiUrl },
    snapshot: null,
    queuedActions: clockState?.pendingActions ?? [],
    isOffline: Boolean(timesheetQuery?.error),
  };
  if (!summary || !clockState) return session;

  const snapshot = {
    userId: user.id,
    // The clock state includes queued actions, so every surface agrees with the time clock screen.
    summary: { ...summary, ...buildSummaryHours(clockState, now) },
    updatedAt: new Date(timesheetQuery.dataUpdatedAt).toISOString(),
  };
  return { ...session, snapshot };
}
