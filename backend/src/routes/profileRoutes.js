import { Router } from 'express';
import * as profileController from '../controllers/profileController.js';
import { requireRole, requireSession } from '../middleware/sessionMiddleware.js';

export const profileRouter = Router();

profileRouter.get('/me/profile', requireSession, profileController.getOwnProfile);
profileRouter.put('/me/profile', requireSession, requireRole('pro'), profileController.saveOwnProfile);
profileRouter.get('/profiles/:userId', requireSession, profileController.getProfile);
