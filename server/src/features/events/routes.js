import { Router } from 'express';

export function createEventRouter(_context) {
  return Router();
}
