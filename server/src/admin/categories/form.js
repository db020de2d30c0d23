import { z } from 'zod';
import { fields } from '../forms/fields.js';

/** Material Design Icons names, which the app draws too. */
export const CATEGORY_ICONS = [
  'devices',
  'laptop',
  'desktop-tower-monitor',
  'cellphone',
  'tablet',
  'watch',
  'harddisk',
  'memory',
  'monitor',
  'television',
  'projector',
  'printer-outline',
  'keyboard-outline',
  'router-wireless',
  'gamepad-variant-outline',
  'speaker',
  'headphones',
  'camera-outline',
  'disc-player',
  'microwave',
  'power-plug-outline',
  'battery-outline',
  'lightbulb-outline',
  'water-outline',
];

export const CATEGORY_SCHEMA = z
  .object({
    name: fields.line(60),
    section: fields.line(60),
    icon: fields.choice(CATEGORY_ICONS),
    summary: fields.optional(fields.line(120), ''),
    note: fields.optional(fields.text(500), ''),
    keywords: fields.list(2000, /[,;\n]/),
  })
  .transform((category) => ({ ...category, status: category.note ? 'accepted_note' : 'accepted' }));

export function toCategoryFields(category) {
  return { ...category, keywords: category.keywords.join(', ') };
}
