import { Router } from 'express';
import * as authController from '../controllers/authController.js';
import { limitAuthRequests } from '../middleware/rateLimitMiddleware.js';
import { requireSession } from '../middleware/sessionMiddleware.js';

export const authRouter = Router();

authRouter.post('/auth/code/request', limitAuthRequests, authController.requestCode);
authRouter.post('/auth/code/verify', limitAuthRequests, authController.verifyCode);
authRouter.post('/auth/password', limitAuthRequests, authController.verifyPassword);
authRouter.post('/auth/signout', requireSession, authController.signOut);
