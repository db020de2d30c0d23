import { Router } from 'express';

export function createNewsletterRouter(_context) {
  return Router();
}
