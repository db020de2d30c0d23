import { Router } from 'express';

export function createPhotoRouter(_context) {
  return Router();
}
