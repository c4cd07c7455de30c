import { Router } from 'express';
import * as tileController from '../controllers/tileController.js';
import { createRateLimiter } from '../middleware/rateLimitMiddleware.js';

const TILES_PER_MINUTE = 6000;

export const tileRouter = Router();

// Tiles need no session, because the iOS map cannot send headers.
tileRouter.get(
  '/tiles/:version/:theme/:z/:x/:y.png',
  createRateLimiter(TILES_PER_MINUTE),
  tileController.getTile,
);
