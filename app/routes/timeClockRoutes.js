export const timeClockRoutes = [];
