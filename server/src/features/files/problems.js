export const INVALID_IMAGE = {
  status: 422,
  code: 'invalid_image',
  title: 'That file is not a complete JPEG, PNG or WebP image.',
};
export const IMAGE_TOO_LARGE = {
  status: 413,
  code: 'image_too_large',
  title: 'That image has more than 40 megapixels.',
};
