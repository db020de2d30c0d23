import express from 'express';
import multer from 'multer';
import { INVALID_REQUEST, PAYLOAD_TOO_LARGE, Problem } from '../../http/problems.js';

export const MEGABYTE = 1024 * 1024;
export const IMPORT_FILE_MAX_BYTES = 10 * MEGABYTE;

// Above the largest limit of any field, so that a file near a limit gets that field's message.
const UPLOAD_MAX_BYTES = 32 * MEGABYTE;

const readMultipartBody = multer({
  defParamCharset: 'utf8',
  limits: { fileSize: UPLOAD_MAX_BYTES, files: 3, fields: 1000 },
}).any();

export const parseUrlEncodedForm = express.urlencoded({ extended: true, limit: '1mb' });

/**
 * Reads uploads into `request.files`. When a file exceeds UPLOAD_MAX_BYTES, the fields before it are
 * kept and `request.oversizedFieldName` is set, so that the form can be shown again.
 */
export function parseMultipartForm(request, response, next) {
  readMultipartBody(request, response, (error) => {
    if (!error) {
      next();
    } else if (error.code === 'LIMIT_FILE_SIZE') {
      request.oversizedFieldName = error.field;
      next();
    } else {
      const isTooLarge = error.code?.startsWith('LIMIT_');
      next(new Problem(isTooLarge ? PAYLOAD_TOO_LARGE : INVALID_REQUEST, error.message));
    }
  });
}

function containsNul(value) {
  if (typeof value === 'string') return value.includes('\0');
  return Object.values(value ?? {}).some(containsNul);
}

/** PostgreSQL cannot store or compare text that holds a NUL character. */
export function rejectNulCharacters(request, _response, next) {
  const fileNames = request.files?.map(({ originalname }) => originalname);
  if (request.url.includes('%00') || containsNul([request.body, fileNames])) {
    throw new Problem(INVALID_REQUEST, 'the URL and form must not contain a NUL character');
  }
  next();
}
