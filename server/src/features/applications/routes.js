import { Router } from 'express';

export function createApplicationRouter(_context) {
  return Router();
}
