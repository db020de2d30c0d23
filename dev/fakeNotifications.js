export function createFakeNotifications(_deviceState) {
  return {};
}
