import sharp from 'sharp';

/** Returns a sharp pipeline that outputs a JPEG of one color. */
export function buildPhoto({ width = 80, height = 60, background = 'teal' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } }).jpeg();
}
