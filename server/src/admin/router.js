import { Router } from 'express';

export function createAdminRouter(_context) {
  return Router();
}
