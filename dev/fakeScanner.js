export function createFakeScanner(_deviceState) {
  return {};
}
