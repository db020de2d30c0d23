export function useShiftSurfaceSync() {}
