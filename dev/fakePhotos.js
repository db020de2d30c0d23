export function createFakePhotos(_deviceState) {
  return {};
}
