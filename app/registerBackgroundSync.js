export function registerBackgroundSync(_device) {}
