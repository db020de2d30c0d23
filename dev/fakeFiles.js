export function createFakeFiles(_deviceState) {
  return {};
}
