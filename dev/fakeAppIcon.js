export function createFakeAppIcon(_deviceState) {
  return {};
}
