export function createFakeShiftSurfaces(_deviceState) {
  return {};
}
