export function usePickupPhotoCleanup() {}
