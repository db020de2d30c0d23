import { Router } from 'express';

export function createVideoRouter(_context) {
  return Router();
}
