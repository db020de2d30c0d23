export function registerShiftSurfaceHandlers(_device) {}
