export function createFakePdf(_deviceState) {
  return {};
}
