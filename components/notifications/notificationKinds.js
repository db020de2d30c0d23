/** The IconTile props of each kind of notification. */
export const NOTIFICATION_KIND_TILES = {
  events: { icon: 'calendar-heart', tint: 'violet' },
  news: { icon: 'newspaper-variant-outline', tint: 'green' },
  shifts: { icon: 'clock-outline', tint: 'warning' },
  equipment: { icon: 'laptop', tint: 'blue' },
  pickups: { icon: 'truck-outline', tint: 'copper' },
};
