import { Router } from 'express';

export function createAccountRouter(_context) {
  return Router();
}
