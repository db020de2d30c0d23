export function createFakeVideo(_deviceState) {
  return {};
}
