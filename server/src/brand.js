import { readFileSync } from 'node:fs';
import sharp from 'sharp';

export const BRAND_NAME = 'Respruce';

export const BRAND_COLORS = {
  primary: '#047857',
  primaryDark: '#134E4A',
  accent: '#A84F1F',
  background: '#F2FAF5',
  surface: '#FFFFFF',
  tint: '#DDF3E8',
  onTint: '#065F46',
  border: '#DFEAE4',
  text: '#10231C',
  secondaryText: '#52665E',
};

export const LOGO_SVG = readFileSync(new URL('../assets/logo.svg', import.meta.url));

export const LOGO_PNG = await sharp(LOGO_SVG).resize(192, 192).png().toBuffer();
