import { Router } from 'express';

export function createBadgeRouter(_context) {
  return Router();
}
