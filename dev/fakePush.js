export function createFakePush(_deviceState) {
  return {};
}
