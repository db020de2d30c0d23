export const assistantRoutes = [];
