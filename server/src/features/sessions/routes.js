import { Router } from 'express';

export function createSessionRouter(_context) {
  return Router();
}
