import express from 'express';
import sharp from 'sharp';
import { Problem } from '../../http/problems.js';
import { IMAGE_TOO_LARGE, INVALID_IMAGE } from './problems.js';

export const IMAGE_MAX_BYTES = 8 * 1024 * 1024;
const IMAGE_MAX_PIXELS = 40_000_000;
const IMAGE_FORMATS = ['jpeg', 'png', 'webp'];

// Each image is decoded once, so libvips's operation cache would only hold memory.
sharp.cache(false);

/** Route middleware that reads an image request body into `request.body` as a Buffer. */
export const parseImageBody = express.raw({ type: 'image/*', limit: IMAGE_MAX_BYTES });

function assertSupportedImage({ format, width, height }) {
  if (!IMAGE_FORMATS.includes(format)) {
    throw new Problem(INVALID_IMAGE, `format must be one of ${IMAGE_FORMATS}; received ${format}`);
  }
  if (width * height > IMAGE_MAX_PIXELS) {
    throw new Problem(
      IMAGE_TOO_LARGE,
      `the image must have at most ${IMAGE_MAX_PIXELS} pixels; received ${width}x${height}`,
    );
  }
}

/** Returns an upright JPEG file with no metadata and no side longer than `maxSidePixels`. */
export async function reencodeImage(input, maxSidePixels) {
  try {
    assertSupportedImage(await sharp(input, { limitInputPixels: false }).metadata());
    const content = await sharp(input)
      .autoOrient()
      .resize(maxSidePixels, maxSidePixels, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 82 })
      .toBuffer();
    return { contentType: 'image/jpeg', content };
  } catch (error) {
    if (error instanceof Problem) throw error;
    throw new Problem(INVALID_IMAGE, `the image could not be decoded: ${error.message}`);
  }
}
