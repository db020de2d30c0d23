export const shiftSurfaces = {};
