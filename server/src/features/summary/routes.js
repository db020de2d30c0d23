import { Router } from 'express';

export function createSummaryRouter(_context) {
  return Router();
}
