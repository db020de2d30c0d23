export const pickupRoutes = [];
