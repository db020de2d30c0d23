import { Router } from 'express';

export function createCorrectionRouter(_context) {
  return Router();
}
