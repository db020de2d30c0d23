export const appIcon = {};
