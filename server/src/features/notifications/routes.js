import { Router } from 'express';

export function createNotificationRouter(_context) {
  return Router();
}
