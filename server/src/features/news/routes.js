import { Router } from 'express';

export function createNewsRouter(_context) {
  return Router();
}
