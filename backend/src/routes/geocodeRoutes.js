import { Router } from 'express';
import * as geocodeController from '../controllers/geocodeController.js';
import { requireSession } from '../middleware/sessionMiddleware.js';

export const geocodeRouter = Router();

geocodeRouter.post('/geocode', requireSession, geocodeController.findLocations);
