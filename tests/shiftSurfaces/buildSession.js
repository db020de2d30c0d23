export const OPEN_SHIFT = {
  id: 'shift-1',
  role: 'Refurbishing',
  clockIn: '2027-01-12T14:02:00.000Z',
};

/** Builds a result of buildSurfaceSession, with the summary fields that Android shows. */
export function buildSession({ summary, ...overrides } = {}) {
  return {
    credentials: { userId: 'user-1', token: 'session-token', apiUrl: 'https://api.example.org' },
    snapshot: {
      userId: 'user-1',
      updatedAt: '2027-01-12T17:00:00.000Z',
      summary: {
        accountStatus: 'active',
        openShift: null,
        week: { netMinutes: 555, endsAt: '2027-01-17T05:00:00.000Z' },
        month: { netMinutes: 1300, endsAt: '2027-02-01T05:00:00.000Z' },
        ...summary,
      },
    },
    queuedActions: [],
    isOffline: false,
    ...overrides,
  };
}
