import { Router } from 'express';

export function createDocumentRouter(_context) {
  return Router();
}
