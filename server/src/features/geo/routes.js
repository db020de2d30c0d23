import { Router } from 'express';

export function createGeoRouter(_context) {
  return Router();
}
