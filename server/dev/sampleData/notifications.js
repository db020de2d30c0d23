export async function loadSampleNotifications(_context) {}
