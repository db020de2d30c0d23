import { Router } from 'express';

export function createShiftRouter(_context) {
  return Router();
}
