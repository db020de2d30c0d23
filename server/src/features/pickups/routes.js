import { Router } from 'express';

export function createPickupRouter(_context) {
  return Router();
}
