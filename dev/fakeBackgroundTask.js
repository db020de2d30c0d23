export function createFakeBackgroundTask(_deviceState) {
  return {};
}
