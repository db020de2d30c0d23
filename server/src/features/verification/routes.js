import { Router } from 'express';

export function createVerificationPageRouter(_context) {
  return Router();
}
