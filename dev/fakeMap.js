export function createFakeMap(_deviceState) {
  return {};
}
