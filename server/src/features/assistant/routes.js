import { Router } from 'express';

export function createAssistantRouter(_context) {
  return Router();
}
