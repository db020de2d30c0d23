export function useClockSync() {}
