import { Router } from 'express';

export function createEquipmentRequestRouter(_context) {
  return Router();
}
